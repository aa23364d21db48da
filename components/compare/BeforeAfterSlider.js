import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLandmarks, usePhotoUri } from '../../hooks/useCaptureFiles';
import { clamp } from '../../utils/numbers';
import { computeAlignedFrame } from '../../utils/photoAlignment';
import { colors, radii, shadows, sizes, spacing } from '../../utils/theme';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { LeftToRightView } from '../LeftToRightView';

const STEP_PERCENT = 10;
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A drag must move this far sideways, so that vertical drags still scroll. */
const HORIZONTAL_ACTIVATION = [-6, 6];

function AlignedPhoto({ scan, viewSize }) {
  const uri = usePhotoUri(scan);
  const landmarks = useLandmarks(scan);
  if (!landmarks || viewSize === 0) return null;
  const { x, y, rotation, ...size } = computeAlignedFrame({
    landmarks,
    photo: scan.photo,
    viewSize,
  });
  const transform = [{ rotate: `${rotation}rad` }];
  return (
    <Image
      source={uri}
      cachePolicy='memory'
      accessibilityLabel=''
      style={{ position: 'absolute', left: x, top: y, ...size, transform }}
    />
  );
}

/**
 * The two photos aligned by their eyes, under a divider that can be dragged.
 *
 * @param {object} props
 * @param {import('../../hooks/useComparison').Comparison} props.comparison
 */
export function BeforeAfterSlider({ comparison }) {
  const { oldScan, newScan, oldDate, newDate } = comparison;
  const { t } = useTranslation();
  const [viewSize, setViewSize] = useState(0);
  const [percent, setPercent] = useState(50);

  const moveDivider = value => setPercent(clamp(value, 0, 100));
  const followTouch = ({ x }) => moveDivider((100 * x) / viewSize);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(HORIZONTAL_ACTIVATION)
      .onUpdate(followTouch),
    Gesture.Tap().runOnJS(true).onEnd(followTouch)
  );
  const stepDivider = ({ nativeEvent: { actionName } }) =>
    moveDivider(
      percent + (actionName === 'increment' ? STEP_PERCENT : -STEP_PERCENT)
    );

  return (
    <GestureDetector gesture={gesture} touchAction='pan-y'>
      <View
        accessible
        role='slider'
        aria-label={t('compare.sliderLabel')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(percent)}
        accessibilityActions={STEP_ACTIONS}
        onAccessibilityAction={stepDivider}
        onLayout={event => setViewSize(event.nativeEvent.layout.width)}
        style={styles.slider}
      >
        <LeftToRightView style={styles.layers}>
          <AlignedPhoto scan={newScan} viewSize={viewSize} />
          <View style={[styles.oldLayer, { width: `${percent}%` }]}>
            <AlignedPhoto scan={oldScan} viewSize={viewSize} />
          </View>
          <View style={styles.divider}>
            <View style={styles.handle}>
              <Icon name='code-outline' />
            </View>
          </View>
          <View style={styles.dates}>
            <Chip variant='floating' label={oldDate} />
            <Chip variant='floating' label={newDate} />
          </View>
        </LeftToRightView>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  slider: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  layers: { flex: 1, flexDirection: 'row', pointerEvents: 'none' },
  oldLayer: { overflow: 'hidden', backgroundColor: colors.tint },
  divider: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 2,
    marginHorizontal: -1,
    backgroundColor: colors.card,
  },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginTop: 96,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  dates: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    padding: spacing.md,
  },
});
