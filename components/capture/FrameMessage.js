import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';

/**
 * Fills the camera frame with what went wrong and what to do next.
 *
 * @param {object} props
 * @param {string} props.icon Ionicons name.
 * @param {string} props.title
 * @param {string} props.message
 * @param {{ label: string, onPress: () => void }} [props.action] `Button` props.
 */
export function FrameMessage({ icon, title, message, action }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <View style={styles.oval}>
        <Icon name={icon} size={36} color={colors.decorationSoft} />
      </View>
      <View role='alert' style={styles.text}>
        <AppText
          role='heading'
          variant='title'
          align='center'
          color={colors.onDark}
        >
          {title}
        </AppText>
        <AppText align='center' color={colors.onDarkSecondary}>
          {message}
        </AppText>
      </View>
      {action && <Button isSmall {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  oval: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 80,
    height: 104,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.decoration,
    borderRadius: radii.pill,
  },
  text: { gap: spacing.sm, width: '100%', maxWidth: 300 },
});
