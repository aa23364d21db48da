import { StyleSheet, View } from 'react-native';

import { useIsCompact } from '../../hooks/useIsCompact';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { ArchEmblem } from '../brand/ArchEmblem';

/**
 * An emblem, a heading and an explanation above a step's controls. A small
 * phone omits the emblem, to keep the controls in view.
 *
 * @param {{ icon: string, title: string, message?: string }} props
 */
export function StepLayout({ icon, title, message, children }) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.step}>
      <View style={[styles.intro, !isCompact && styles.spaciousIntro]}>
        {!isCompact && <ArchEmblem icon={icon} />}
        <AppText
          role='heading'
          variant={isCompact ? 'title' : 'display'}
          align='center'
        >
          {title}
        </AppText>
        {message && (
          <AppText
            align='center'
            color={colors.secondary}
            style={styles.message}
          >
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: spacing.md },
  intro: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  spaciousIntro: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
  message: { alignSelf: 'stretch' },
});
