import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { ArchEmblem } from './brand/ArchEmblem';
import { Button } from './Button';

/**
 * Art, a heading, an explanation and the next step, centred in the free space.
 *
 * @param {object} props
 * @param {string} props.icon Ionicons name
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {{ label: string, onPress: () => void }} [props.action] `Button` props
 * @param {{ label: string, onPress: () => void }} [props.secondaryAction]
 */
export function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  style,
}) {
  return (
    <View style={[styles.state, style]}>
      <ArchEmblem icon={icon} />
      <View style={styles.text}>
        <AppText role='heading' variant='title' align='center'>
          {title}
        </AppText>
        {message && (
          <AppText align='center' color={colors.secondary}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <View style={styles.actions}>
          <Button {...action} />
          {secondaryAction && <Button variant='text' {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.lg,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 320 },
  actions: { gap: spacing.xs, minWidth: 220, maxWidth: '100%' },
});
