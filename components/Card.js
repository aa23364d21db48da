import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { gradients, radii, spacing, surface } from '../utils/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/**
 * A white hairline card. Other props go to the root view.
 *
 * @param {object} props
 * @param {string} [props.title] serif heading
 * @param {import('react').ReactNode} [props.trailing] shown beside `title`
 * @param {boolean} [props.isBlush] gradient background
 * @param {boolean} [props.isFlush] no padding; clips children to the corners
 * @param {() => void} [props.onPress] makes the whole card a button
 */
export function Card({
  title,
  trailing,
  isBlush = false,
  isFlush = false,
  style,
  children,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isFlush ? styles.flush : styles.padded, style]}
      {...props}
    >
      {isBlush && (
        <LinearGradient
          colors={gradients.blush}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={[StyleSheet.absoluteFill, styles.gradient]}
        />
      )}
      {title && (
        <View style={styles.titleRow}>
          <AppText role='heading' variant='subtitle' style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </View>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { ...surface, borderRadius: radii.card },
  padded: { gap: spacing.md, padding: spacing.lg },
  flush: { overflow: 'hidden' },
  gradient: { borderRadius: radii.card - surface.borderWidth },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: { flexShrink: 1 },
});
