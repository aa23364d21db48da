import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../hooks/useIsCompact';
import { spacing } from '../utils/theme';
import { AppText } from './AppText';

/**
 * The title block at the top of a tab.
 *
 * @param {object} props
 * @param {string} props.eyebrow
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.trailing] e.g. a small `Button`
 */
export function PageTitle({ eyebrow, title, trailing, style }) {
  const titleVariant = useIsCompact() ? 'title' : 'display';
  return (
    <View style={[styles.row, style]}>
      <View style={styles.text}>
        <AppText variant='eyebrow'>{eyebrow}</AppText>
        <AppText role='heading' variant={titleVariant}>
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  text: { flex: 1, paddingStart: spacing.xs },
});
