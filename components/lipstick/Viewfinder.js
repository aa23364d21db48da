import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getShadeName } from '../../utils/lipstick/lipLook';
import { colors, radii, shadows, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { LeftToRightView } from '../LeftToRightView';

/**
 * The rounded frame around the camera or the photo, with the shade's name.
 *
 * @param {object} props
 * @param {import('../../utils/lipstick/lipLook').LipLook | null} props.look
 *   Null while the original shows.
 * @param {(size: {width: number, height: number}) => import('react').ReactNode} props.renderContent
 * @param {() => void} [props.onRetake]
 */
export function Viewfinder({ look, renderContent, onRetake }) {
  const { t } = useTranslation();
  const [size, setSize] = useState(null);

  function measureContent({ nativeEvent: { layout } }) {
    setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={styles.frame}>
      <LeftToRightView onLayout={measureContent} style={styles.content}>
        {size && renderContent(size)}
      </LeftToRightView>
      <View style={styles.shade}>
        {look && (
          <View style={[styles.swatch, { backgroundColor: look.hexColor }]} />
        )}
        <AppText variant='captionStrong'>
          {look
            ? t(`lipstick.shades.${getShadeName(look.hexColor)}`)
            : t('lipstick.original')}
        </AppText>
      </View>
      {onRetake && (
        <Button
          isSmall
          variant='outlined'
          icon='camera-outline'
          label={t('common.retake')}
          onPress={onRetake}
          style={styles.retake}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: spacing.md,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.darkSurface,
  },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  shade: {
    position: 'absolute',
    start: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  swatch: { width: 14, height: 14, borderRadius: radii.pill },
  retake: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
