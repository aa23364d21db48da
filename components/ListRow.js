import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../utils/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';

/**
 * One row of a `ListGroup`. Other props go to the root view.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.value] secondary text at the end
 * @param {string} [props.icon] Ionicons name
 * @param {import('react').ReactNode} [props.leading] in place of `icon`
 * @param {import('react').ReactNode} [props.trailing] in place of the chevron
 *   that a row with `onPress` has; null shows nothing
 * @param {boolean} [props.isDestructive]
 * @param {() => void} [props.onPress]
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const color = isDestructive ? colors.error : undefined;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon ? <IconBadge name={icon} color={color} /> : leading}
      <View style={styles.content}>
        <View style={styles.titles}>
          <AppText variant='bodyStrong' color={color}>
            {title}
          </AppText>
          {subtitle ? <AppText variant='caption'>{subtitle}</AppText> : null}
        </View>
        {value ? (
          <AppText variant='caption' style={styles.value}>
            {value}
          </AppText>
        ) : null}
      </View>
      {props.onPress && trailing === undefined ? (
        <Icon name='chevron-forward' size={16} color={colors.chevron} />
      ) : (
        trailing
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // The value wraps below the title when the two do not fit on one line.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titles: { maxWidth: '100%' },
  value: { maxWidth: '100%' },
});
