import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

function SideControl({ icon, label, ...props }) {
  return (
    <Touchable style={styles.sideControl} {...props}>
      <View style={styles.sideIcon}>
        <Icon name={icon} size={22} color={colors.onDark} />
      </View>
      <AppText
        variant='footnote'
        align='center'
        color={colors.onDark}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

/** Choose photo, the shutter and Flip. */
export function CameraControls({
  canTakePhoto,
  canFlip,
  onTakePhoto,
  onFlip,
  onChoosePhoto,
}) {
  const { t } = useTranslation();
  return (
    <View style={styles.controls}>
      <SideControl
        icon='images-outline'
        label={t('capture.choosePhoto')}
        onPress={onChoosePhoto}
      />
      <Touchable
        aria-label={t('capture.takePhoto')}
        disabled={!canTakePhoto}
        onPress={onTakePhoto}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
      <SideControl
        icon='camera-reverse-outline'
        label={t('capture.flip')}
        disabled={!canFlip}
        onPress={onFlip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'flex-start' },
  sideControl: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
  },
  sideIcon: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.darkSurface,
  },
  shutter: {
    width: 72,
    height: 72,
    padding: 3,
    borderWidth: 4,
    borderColor: colors.decoration,
    borderRadius: radii.pill,
  },
  shutterCenter: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.onDark,
  },
});
