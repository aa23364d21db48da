import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '../hooks/useGoBack';
import { colors, radii, sizes, spacing, surface } from '../utils/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * The floating pill header of a stack screen.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {() => void} [props.onBack] defaults to `useGoBack`
 * @param {boolean} [props.hasCloseButton] a cross in place of the chevron
 * @param {{ icon: string, label: string, onPress: () => void }} [props.action]
 * @param {boolean} [props.isDark]
 */
export function ScreenHeader({
  title,
  onBack,
  hasCloseButton = false,
  action,
  isDark = false,
}) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const color = isDark ? colors.onDark : colors.heading;
  return (
    <View style={[styles.header, isDark && styles.darkHeader]}>
      <IconButton
        icon={hasCloseButton ? 'close' : 'chevron-back'}
        label={hasCloseButton ? t('common.close') : t('common.back')}
        color={color}
        onPress={onBack ?? goBack}
      />
      <AppText
        role='heading'
        variant='header'
        align='center'
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.action}>
        {action && <IconButton color={color} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...surface,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.pill,
  },
  darkHeader: {
    backgroundColor: colors.darkSurface,
    borderColor: colors.darkSurface,
  },
  title: { flex: 1 },
  action: { width: sizes.touchTarget },
});
