import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompact } from '../../hooks/useIsCompact';
import { LANDMARKS } from '../../utils/face/faceMesh';
import {
  createLinePath,
  createLoopPath,
  FACE_CONTOUR,
} from '../../utils/faceOverlay';
import { METRICS } from '../../utils/metrics';
import { colors, radii, shadows, spacing } from '../../utils/theme';
import { AppText } from '../AppText';

const CALLOUT_HEIGHT = 44;
/** On a narrow photo, moves the right callouts clear of the eye and mouth. */
const COMPACT_CALLOUT_OFFSET = 36;
const CALLOUT_MARGIN = spacing.sm;
const MIDLINE = [LANDMARKS.foreheadTop, LANDMARKS.noseBridge, LANDMARKS.chin];
const SPANS = [
  LANDMARKS.rightEyeCorners,
  LANDMARKS.leftEyeCorners,
  LANDMARKS.mouthCorners,
];
const MARKED_INDICES = [
  LANDMARKS.foreheadTop,
  LANDMARKS.noseTip,
  LANDMARKS.chin,
  ...LANDMARKS.cheekbones,
  ...LANDMARKS.outerEyeCorners,
  ...LANDMARKS.mouthCorners,
];

function Callout({ name, proportions, style }) {
  const { t } = useTranslation();
  const { formatMetric } = useFormatters();
  return (
    <View style={[styles.callout, style]}>
      <AppText variant='micro' allowFontScaling={false}>
        {t(`metrics.${name}`)}
      </AppText>
      <AppText variant='label' allowFontScaling={false}>
        {formatMetric(METRICS[name], proportions[name])}
      </AppText>
    </View>
  );
}

/**
 * The outline, midline and measured points of a face, with three proportions.
 * The proportions card gives screen readers the same values.
 *
 * @param {object} props
 * @param {number[][]} props.landmarks
 * @param {Record<string, number>} props.proportions
 * @param {import('../FacePhoto').PhotoMapping} props.mapping
 */
export function MeasurementOverlay({ landmarks, proportions, mapping }) {
  const { width, height, mapPoint } = mapping;
  const getPoint = index => mapPoint(landmarks[index]);
  const [leftCheek, rightCheek] = LANDMARKS.cheekbones.map(getPoint);
  const eyeCorner = getPoint(LANDMARKS.outerEyeCorners[1]);
  const mouthCorner = getPoint(LANDMARKS.mouthCorners[1]);
  const calloutOffset = useIsCompact() ? COMPACT_CALLOUT_OFFSET : 0;
  const eyeCalloutY = eyeCorner[1] - calloutOffset;
  const mouthCalloutY = Math.min(
    mouthCorner[1] + calloutOffset,
    height - CALLOUT_MARGIN - CALLOUT_HEIGHT / 2
  );
  // Each leader ends underneath its callout.
  const leaderInset = 2 * CALLOUT_MARGIN;
  const leaders = [
    [leftCheek, [leaderInset, leftCheek[1]]],
    [eyeCorner, [Math.max(rightCheek[0], width - leaderInset), eyeCalloutY]],
    [mouthCorner, [width - leaderInset, mouthCalloutY]],
  ];
  const getCalloutTop = centerY => centerY - CALLOUT_HEIGHT / 2;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <G fill='none' stroke={colors.onDark} strokeWidth={1.25}>
          <Path d={createLoopPath(FACE_CONTOUR.map(getPoint))} />
          <Path
            d={createLinePath([MIDLINE.map(getPoint)])}
            strokeDasharray={[4, 4]}
          />
          <Path
            d={createLinePath(SPANS.map(span => span.map(getPoint)))}
            strokeOpacity={0.5}
          />
          <Path d={createLinePath(leaders)} strokeDasharray={[2, 3]} />
        </G>
        {MARKED_INDICES.map(index => {
          const [x, y] = getPoint(index);
          return (
            <Circle key={index} cx={x} cy={y} r={2.25} fill={colors.onDark} />
          );
        })}
      </Svg>
      <Callout
        name='lengthWidth'
        proportions={proportions}
        style={[styles.leftCallout, { top: getCalloutTop(leftCheek[1]) }]}
      />
      <View
        style={[
          styles.rightCallouts,
          {
            top: getCalloutTop(eyeCalloutY),
            minHeight: mouthCalloutY - eyeCalloutY + CALLOUT_HEIGHT,
          },
        ]}
      >
        <Callout name='eyeSpacing' proportions={proportions} />
        <Callout name='noseLip' proportions={proportions} />
      </View>
    </View>
  );
}

// The overlay is never mirrored, so its styles name physical sides.
const styles = StyleSheet.create({
  callout: {
    justifyContent: 'center',
    minHeight: CALLOUT_HEIGHT,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.notice,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  leftCallout: { position: 'absolute', left: CALLOUT_MARGIN, maxWidth: 76 },
  rightCallouts: {
    position: 'absolute',
    right: CALLOUT_MARGIN,
    justifyContent: 'space-between',
    gap: spacing.xs,
    maxWidth: 100,
  },
});
