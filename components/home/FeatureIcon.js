import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../utils/theme';

const DRAWINGS = {
  lipstick: (
    <>
      <Path d='M12.5 14V7.5L19.5 3v11Z' fill={colors.primary} />
      <Rect x={11} y={14} width={10} height={5} fill={colors.card} />
      <Rect
        x={9}
        y={19}
        width={14}
        height={10}
        rx={2}
        fill={colors.tintStrong}
      />
    </>
  ),
  duel: (
    <>
      <Path d='M14 4C7 4 3 9 3 16s5 12 11 12Z' fill={colors.card} />
      <Path d='M18 4c7 0 11 5 11 12s-5 12-11 12Z' fill={colors.tintStrong} />
      <Path d='M7.5 14h3M21.5 14h3M10 21q2 1.5 4 1.5M22 21q-2 1.5-4 1.5' />
    </>
  ),
  twins: (
    <>
      <Ellipse cx={11} cy={14} rx={8.5} ry={10.5} fill={colors.tintStrong} />
      <Path d='M7.5 12v1M13 11v1M7.5 18q2 2 4 1.7' />
      <Ellipse cx={21} cy={18} rx={8.5} ry={10.5} fill={colors.card} />
      <Path d='M18 16v1M24 16v1M18 22q3 2.5 6 0' />
    </>
  ),
  mood: (
    <>
      <Circle cx={16} cy={16} r={12.5} fill={colors.card} />
      <Path d='M9 14.5q2.2-3 4.5 0M18.5 14.5q2.3-3 4.5 0M11 20q5 5 10 0' />
    </>
  ),
};

/** @param {{ name: keyof typeof DRAWINGS }} props */
export function FeatureIcon({ name }) {
  return (
    <Svg width={32} height={32} viewBox='0 0 32 32'>
      <G
        fill='none'
        stroke={colors.accent}
        strokeWidth={1.4}
        strokeLinecap='round'
        strokeLinejoin='round'
      >
        {DRAWINGS[name]}
      </G>
    </Svg>
  );
}
