import { radii } from '../../utils/theme';
import { Skeleton } from '../Skeleton';

/** @param {{ height: number, count?: number }} props */
export function RowSkeletons({ height, count = 3 }) {
  return Array.from({ length: count }, (_, index) => (
    <Skeleton key={index} height={height} radius={radii.card} />
  ));
}
