import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, radii, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const TONES = {
  info: { fill: colors.tint, icon: colors.accent },
  warning: { fill: colors.warningPanel, icon: colors.warning },
  error: { fill: colors.errorPanel, icon: colors.error },
};

/**
 * A tinted panel. The `warning` and `error` tones have the `alert` role.
 *
 * @param {object} props
 * @param {string} props.message
 * @param {string} [props.title]
 * @param {string} [props.icon] Ionicons name
 * @param {keyof typeof TONES} [props.tone]
 * @param {{ label: string, onPress: () => void }} [props.action] `Button` props
 */
export function Notice({
  message,
  title,
  tone = 'info',
  icon = tone === 'info'
    ? 'information-circle-outline'
    : 'alert-circle-outline',
  action,
  style,
}) {
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      role={tone === 'info' ? undefined : 'alert'}
      style={[styles.notice, { backgroundColor: TONES[tone].fill }, style]}
    >
      <Icon name={icon} size={18} color={TONES[tone].icon} />
      <View style={styles.content}>
        {title && <AppText variant='captionStrong'>{title}</AppText>}
        <AppText variant='caption' color={colors.body}>
          {message}
        </AppText>
        {action && (
          <Button
            isSmall
            variant='outlined'
            style={styles.action}
            {...action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.notice,
  },
  content: { flex: 1, gap: spacing.xxs },
  action: { alignSelf: 'flex-start', marginTop: spacing.sm },
});
