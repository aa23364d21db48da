import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLandmarks } from '../../hooks/useCaptureFiles';
import { playHaptic } from '../../services/haptics';
import {
  createLinePath,
  createLoopPath,
  mapPointToPreview,
  OUTLINE_CONTOURS,
} from '../../utils/faceOverlay';
import { colors, radii, sizes, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { Touchable } from '../Touchable';

const OVAL_ASPECT_RATIO = 0.74;
const TICK_OFFSETS = [10, 20];

function OvalGuide({ view: { width, height } }) {
  const radiusY = Math.min(height * 0.37, (width * 0.39) / OVAL_ASPECT_RATIO);
  const radiusX = radiusY * OVAL_ASPECT_RATIO;
  const [x, y] = [width / 2, height * 0.46];
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  const oval = `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
  const ticks = [-1, 1].map(sign =>
    TICK_OFFSETS.map(offset => [x + sign * (radiusX + offset), y])
  );
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={`M0 0H${width}V${height}H0Z${oval}`}
        fill={colors.scrim}
        fillRule='evenodd'
      />
      <Path d={oval + createLinePath(ticks)} {...GUIDE_STROKE} />
    </Svg>
  );
}

function PreviousOutline({ scan, view, isMirrored }) {
  const landmarks = useLandmarks(scan);
  if (!landmarks) return null;
  const preview = { photo: scan.photo, view, isMirrored };
  const paths = OUTLINE_CONTOURS.map(contour =>
    createLoopPath(
      contour.map(index => mapPointToPreview(landmarks[index], preview))
    )
  );
  return (
    <Svg aria-hidden width={view.width} height={view.height}>
      <Path
        d={`M0 0H${view.width}V${view.height}H0Z${paths[0]}`}
        fill={colors.scrim}
        fillRule='evenodd'
      />
      <Path testID='previous-outline' d={paths.join('')} {...GUIDE_STROKE} />
    </Svg>
  );
}

/** The oval or the previous scan's outline, its switch, and the instruction. */
export function CameraGuide({
  instruction,
  previousScan,
  options,
  onOptionsChange,
}) {
  const { t } = useTranslation();
  const [view, setView] = useState(null);
  const hasOutline = options.hasOutline && Boolean(previousScan);

  function toggleOutline() {
    playHaptic('toggle');
    onOptionsChange({ hasOutline: !hasOutline });
  }

  return (
    <>
      <View
        style={StyleSheet.absoluteFill}
        onLayout={event => setView(event.nativeEvent.layout)}
      >
        {view && !hasOutline && <OvalGuide view={view} />}
        {view && hasOutline && (
          <PreviousOutline
            scan={previousScan}
            view={view}
            isMirrored={options.facing === 'front'}
          />
        )}
      </View>
      <View style={styles.labels}>
        <View>
          {previousScan && (
            <Touchable
              role='switch'
              aria-checked={hasOutline}
              onPress={toggleOutline}
              style={styles.outlineSwitch}
            >
              <Chip
                variant={hasOutline ? 'filled' : 'dark'}
                icon={hasOutline ? 'checkmark-circle' : 'scan-outline'}
                label={t('capture.matchLastPhoto')}
              />
            </Touchable>
          )}
        </View>
        <View aria-live='polite' style={styles.instruction}>
          <AppText variant='label' align='center' maxFontSizeMultiplier={1.3}>
            {hasOutline ? t('capture.outlineInstruction') : instruction}
          </AppText>
        </View>
      </View>
    </>
  );
}

const GUIDE_STROKE = {
  fill: 'none',
  stroke: colors.onDark,
  strokeWidth: 2.5,
  strokeLinecap: 'round',
};

const styles = StyleSheet.create({
  labels: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  outlineSwitch: { justifyContent: 'center', minHeight: sizes.touchTarget },
  instruction: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
});
