import Svg from 'react-native-svg';

import { MirroredPath } from './MirroredPath';

/** The left half of a triangulated subset of the canonical face mesh. */
const HALF_MESH_PATH = [
  'M0 21 0 3-10 6 0 21 0 34-14 27 0 21',
  'M0 3-10-16-25-17-27 4-14 27-10 6-27 4-41 18-33 39-23 50',
  'M0 3 0-21-8-32-20-50 0-52 0-41-20-50-35-42-32-27-25-17',
  'M0 34-7 59-23 50 0 34 0 59-7 59',
  'M-25-17-22-32-35-42-42-26-25-17-43-4-27 4-10-16-22-32-20-50',
  'M-27 4-26 30-14 27-23 50-26 30-41 18-43-4-42-26-32-27-22-32',
  'M-22-32-8-32-10-16-10 6M-8-32 0-41M-10-16 0-21M-33 39-26 30',
].join('');

/** @param {{ height: number, color: string }} props */
export function FaceMesh({ height, color }) {
  return (
    <Svg width={height * 0.78} height={height} viewBox='-45 -54 90 116'>
      <MirroredPath
        d={HALF_MESH_PATH}
        fill='none'
        stroke={color}
        strokeWidth={0.9}
        strokeLinejoin='round'
      />
    </Svg>
  );
}
