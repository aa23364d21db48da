import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs } from 'react-native-svg';

import { useFormatters } from '../hooks/useFormatters';
import { MAX_SCORE } from '../utils/metrics';
import { colors } from '../utils/theme';
import { AppText } from './AppText';
import { RoseGradient } from './RoseGradient';

const STROKE_WIDTH = 6;
const FILL_TIMING = { duration: 800, easing: Easing.out(Easing.cubic) };

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/**
 * A 0-100 value inside a proportional ring. Its accessible name is
 * "LABEL: 86 of 100", or "LABEL: pending analysis".
 *
 * @param {object} props
 * @param {number | null} props.value null while the analysis is pending
 * @param {string} props.label name of the metric, for screen readers
 * @param {number} [props.size]
 * @param {string} [props.trackColor]
 */
export function ScoreRing({
  value,
  label,
  size = 96,
  trackColor = colors.inset,
}) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const gradientId = useId();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none' };

  const fraction = useSharedValue(0);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));
  useEffect(() => {
    fraction.set(withTiming((value ?? 0) / MAX_SCORE, FILL_TIMING));
  }, [fraction, value]);

  const text = { label, value: formatNumber(value), max: MAX_SCORE };
  return (
    <View
      accessible
      role='img'
      aria-label={
        value === null
          ? t('common.pendingScoreLabel', text)
          : t('common.scoreLabel', text)
      }
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <RoseGradient id={gradientId} x1='1' y1='0' x2='0' y2='0' />
        </Defs>
        <Circle {...circle} stroke={trackColor} strokeWidth={STROKE_WIDTH} />
        {value !== null && (
          <AnimatedCircle
            {...circle}
            stroke={`url(#${gradientId})`}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap='round'
            strokeDasharray={[circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      <AppText
        variant='scoreLarge'
        allowFontScaling={false}
        style={{ fontSize: size * 0.44, lineHeight: size * 0.46 }}
      >
        {text.value}
      </AppText>
      <AppText variant='micro' allowFontScaling={false}>
        {t('common.outOf', text)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
