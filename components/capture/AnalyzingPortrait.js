import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useLandmarks, usePhotoUri } from '../../hooks/useCaptureFiles';
import {
  createLinePath,
  MESH_EDGES,
  MESH_VERTICES,
} from '../../utils/faceOverlay';
import { colors, radii, spacing } from '../../utils/theme';
import { FacePhoto } from '../FacePhoto';

const ASPECT_RATIO = 0.79;
const MAX_HEIGHT = 364;
const RING_WIDTH = 4;
const PHOTO_INSET = 13;
const SWEEP_HEIGHT = 44;
const SWEEP_COLORS = ['rgba(255, 255, 255, 0)', 'rgba(255, 255, 255, 0.35)'];

const AnimatedPath = Animated.createAnimatedComponent(Path);

function ProgressRing({ width, height, progress }) {
  const radius = (width - RING_WIDTH) / 2;
  const sideLength = height - width;
  const length = 2 * (Math.PI * radius + sideLength);
  const arc = `a${radius} ${radius} 0 0 1`;
  const ring = {
    d: `M${width / 2} ${RING_WIDTH / 2}${arc} ${radius} ${radius}v${sideLength}${arc} ${-2 * radius} 0v${-sideLength}${arc} ${radius} ${-radius}`,
    fill: 'none',
    strokeWidth: RING_WIDTH,
  };

  const fraction = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - fraction.get()),
  }));
  useEffect(() => {
    fraction.set(withTiming(progress, { duration: 500 }));
  }, [fraction, progress]);

  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path {...ring} stroke={colors.tintStrong} />
      <AnimatedPath
        {...ring}
        stroke={colors.primary}
        strokeLinecap='round'
        strokeDasharray={[length, length]}
        animatedProps={animatedProps}
      />
    </Svg>
  );
}

function SweepLine({ distance }) {
  const fraction = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: fraction.get() * distance - SWEEP_HEIGHT }],
  }));
  useEffect(() => {
    fraction.set(withRepeat(withTiming(1, { duration: 1800 }), -1));
  }, [fraction]);
  return (
    <Animated.View style={style}>
      <LinearGradient colors={SWEEP_COLORS} style={styles.sweep} />
    </Animated.View>
  );
}

function MeshOverlay({ landmarks, mapping: { width, height, mapPoint } }) {
  const getPoint = index => mapPoint(landmarks[index]);
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Path
        d={createLinePath(MESH_EDGES.map(edge => edge.map(getPoint)))}
        stroke={colors.onDark}
        strokeOpacity={0.75}
        strokeWidth={0.75}
      />
      {MESH_VERTICES.map(index => {
        const [x, y] = getPoint(index);
        return (
          <Circle key={index} cx={x} cy={y} r={1.5} fill={colors.onDark} />
        );
      })}
    </Svg>
  );
}

/**
 * The submitted photo in a progress ring, with its mesh once it is measured.
 * It takes the height that the rest of the screen leaves.
 *
 * @param {object} props
 * @param {string} props.uri Shown until the draft's photo loads.
 * @param {object | null} props.draft
 * @param {number} props.progress From 0 to 1.
 * @param {boolean} props.isScanning
 */
export function AnalyzingPortrait({ uri, draft, progress, isScanning }) {
  const [availableHeight, setAvailableHeight] = useState(0);
  const photoUri = usePhotoUri(draft);
  const landmarks = useLandmarks(draft);
  const hasSweep = !useReducedMotion() && isScanning;
  const height = Math.min(MAX_HEIGHT, availableHeight);
  const width = height * ASPECT_RATIO;

  return (
    <View
      aria-hidden
      style={styles.area}
      onLayout={event => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      {height > 0 && (
        <View style={[styles.portrait, { width, height }]}>
          <ProgressRing width={width} height={height} progress={progress} />
          <View style={styles.window}>
            <FacePhoto
              source={photoUri ?? uri}
              photo={draft?.photo}
              faceBox={draft?.faceBox}
              zoom={0.72}
              style={StyleSheet.absoluteFill}
            >
              {mapping =>
                landmarks && (
                  <MeshOverlay landmarks={landmarks} mapping={mapping} />
                )
              }
            </FacePhoto>
            {hasSweep && <SweepLine distance={height} />}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 150,
    marginTop: spacing.sm,
  },
  portrait: { position: 'absolute', padding: PHOTO_INSET },
  window: { flex: 1, overflow: 'hidden', borderRadius: radii.pill },
  sweep: {
    height: SWEEP_HEIGHT,
    borderBottomWidth: 2,
    borderBottomColor: colors.onDark,
  },
});
