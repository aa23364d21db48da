import { useId } from 'react';
import Svg, {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import { colors } from '../../utils/theme';
import { MirroredPath } from './MirroredPath';
import { PORTRAIT_STYLES } from './portraitStyles';
import { Sparkle } from './Sparkle';

export const PORTRAIT_ASPECT_RATIO = 240 / 292;

const INK = '#2A1B17';
const GOLD = '#D9AE62';
const PATHS = {
  frame:
    'M-119 120a119 119 0 0 1 238 0v145a26 26 0 0 1-26 26H-93a26 26 0 0 1-26-26Z',
  arch: 'M-112 120a112 112 0 0 1 224 0v144a20 20 0 0 1-20 20H-92a20 20 0 0 1-20-20Z',
  neck: 'M-21 185V218C-21 236-40 241-64 248C-86 254-96 268-99 290H99C96 268 86 254 64 248C40 241 21 236 21 218V185Z',
  neckShadow: 'M-21 190H21V203C14 218-6 226-21 212Z',
  collarbone: 'M9 254C17 249 28 249 38 250',
  garment:
    'M-57 245C-46 280 46 280 57 245L65 247C87 253 97 268 100 290H-100C-97 268-87 253-65 247Z',
  ear: 'M47 136C52 128 59 131 58 142C57 151 53 160 45 161Z',
  face: 'M0 62C30 62 50 86 50 126C50 150 46 169 34 185C24 198 12 207 0 207C-12 207-24 198-34 185C-46 169-50 150-50 126C-50 86-30 62 0 62Z',
  brow: 'M10 122C18 116 32 112 42 122C32 116.5 21 120 10.5 125Z',
  eyelid: 'M11 137C15 126 33 124 40 135C32 144 18 144 11 137Z',
  lashLine: 'M11 137C18 143 31 143 42 133.5C34 147 18 147.5 11 137Z',
  lashes: 'M27 143l1.4 4M32 141.6l2.4 3.6M36.5 138.8l3.2 3',
  nose: 'M6 138C5 148 7 155 9 160C10 164 6 165 4.5 165.5C2 168-2 168-4.5 165.5C-6 165-8 165-8.5 163',
  upperLip:
    'M-16 182C-11 180-7 175.5-3.5 176C-2 176.2-1 177.5 0 177.5C1 177.5 2 176.2 3.5 176C7 175.5 11 180 16 182C8 185.5-8 185.5-16 182Z',
  lowerLip:
    'M-16 182C-8 183 8 183 16 182C11 189.5 6 192 0 192C-6 192-11 189.5-16 182Z',
  lipHighlight: 'M-4 187.5Q0 188.5 4 187.5',
  earring: 'M52 158a7 9 0 1 0 .1 0',
};

const getLineProps = (stroke, strokeWidth) => ({
  stroke,
  strokeWidth,
  fill: 'none',
  strokeLinecap: 'round',
});

function Face({ look, blushFill }) {
  return (
    <>
      <MirroredPath d={PATHS.ear} fill={look.shade} />
      <Path d={PATHS.face} fill={look.skin} />
      <Ellipse cx={-29} cy={161} rx={18} ry={15} fill={blushFill} />
      <Ellipse cx={29} cy={161} rx={18} ry={15} fill={blushFill} />
      <MirroredPath d={PATHS.brow} fill={look.hair} />
      <MirroredPath d={PATHS.eyelid} fill={look.shade} opacity={0.55} />
      <MirroredPath d={PATHS.lashLine} fill={INK} />
      <MirroredPath d={PATHS.lashes} {...getLineProps(INK, 1)} />
      <Path d={PATHS.nose} {...getLineProps(look.shade, 1.6)} />
      <Path d={PATHS.lowerLip} fill={look.lips[1]} />
      <Path d={PATHS.upperLip} fill={look.lips[0]} />
      <Path
        d={PATHS.lipHighlight}
        {...getLineProps(colors.card, 1.4)}
        opacity={0.35}
      />
    </>
  );
}

/**
 * An illustrated person in an arched mirror, which fills its parent.
 *
 * @param {object} props
 * @param {keyof typeof PORTRAIT_STYLES} props.styleName
 * @param {import('react').ReactNode} [props.children] SVG drawn over the face
 */
export function Portrait({ styleName, children }) {
  const look = PORTRAIT_STYLES[styleName];
  const id = useId();
  return (
    <Svg width='100%' height='100%' viewBox='-120 0 240 292'>
      <Defs>
        <ClipPath id={`${id}arch`}>
          <Path d={PATHS.arch} />
        </ClipPath>
        <LinearGradient id={`${id}background`} x1='0' y1='0' x2='0' y2='1'>
          <Stop offset='0' stopColor={look.background[0]} />
          <Stop offset='1' stopColor={look.background[1]} />
        </LinearGradient>
        <RadialGradient id={`${id}blush`}>
          <Stop offset='0' stopColor={look.blush} stopOpacity={0.55} />
          <Stop offset='1' stopColor={look.blush} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={PATHS.frame} {...getLineProps(colors.tintStrong, 1)} />
      <Path d={PATHS.arch} fill={`url(#${id}background)`} />
      <G clipPath={`url(#${id}arch)`}>
        <Circle cy={132} r={94} fill={colors.card} opacity={0.35} />
        <Path d={look.backHair} fill={look.hair} />
        <Path d={PATHS.neck} fill={look.skin} />
        <Path d={PATHS.neckShadow} fill={look.shade} />
        <MirroredPath d={PATHS.collarbone} {...getLineProps(look.shade, 1.4)} />
        <Path d={PATHS.garment} fill={look.garment} />
        <Face look={look} blushFill={`url(#${id}blush)`} />
        <Path d={look.frontHair} fill={look.hair} />
        <Path d={look.strands} {...getLineProps(look.hairHighlight, 1.2)} />
        <MirroredPath d={PATHS.earring} {...getLineProps(GOLD, 2)} />
        {children}
      </G>
      <Sparkle x={88} y={38} radius={15} fill={colors.decoration} />
      <Sparkle x={108} y={18} radius={6} fill={colors.decorationSoft} />
    </Svg>
  );
}
