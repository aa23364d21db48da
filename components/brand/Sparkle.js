import { Path } from 'react-native-svg';

/** A four-pointed star of radius 1 around the origin. */
const UNIT_PATH =
  'M0-1C.1-.35.35-.1 1 0 .35.1.1.35 0 1-.1.35-.35.1-1 0-.35-.1-.1-.35 0-1Z';

/**
 * The brand's star, as an SVG element.
 *
 * @param {{ x: number, y: number, radius: number, fill: string }} props
 */
export function Sparkle({ x, y, radius, fill }) {
  return (
    <Path
      d={UNIT_PATH}
      transform={`translate(${x} ${y}) scale(${radius})`}
      fill={fill}
    />
  );
}
