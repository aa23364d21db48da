import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing } from '../../utils/theme';
import { AppText } from '../AppText';

/** The "vs" medallion, centred over its parent. */
export function VersusBadge() {
  const { t } = useTranslation();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <View style={styles.badge}>
        <AppText variant='subtitle' allowFontScaling={false}>
          {t('duel.versus')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 46,
    height: 46,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
