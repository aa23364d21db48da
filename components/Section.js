import { StyleSheet, View } from 'react-native';

import { spacing } from '../utils/theme';
import { AppText } from './AppText';

/**
 * Content under an eyebrow heading.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {import('react').ReactNode} [props.trailing] shown beside `title`
 */
export function Section({ title, trailing, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.titleRow}>
        <AppText role='heading' variant='eyebrow' style={styles.title}>
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flexShrink: 1 },
});
