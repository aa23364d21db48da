import { LinearGradient, Stop } from 'react-native-svg';

import { gradients } from '../utils/theme';

/** The SVG gradient of score arcs. Props (`id`, `x1`) go to `LinearGradient`. */
export function RoseGradient(props) {
  return (
    <LinearGradient {...props}>
      <Stop offset='0' stopColor={gradients.rose[0]} />
      <Stop offset='1' stopColor={gradients.rose[1]} />
    </LinearGradient>
  );
}
