import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useIsCompact } from '../../hooks/useIsCompact';
import { colors } from '../../utils/theme';
import { Icon } from '../Icon';
import { Sparkle } from './Sparkle';

const WIDTH = 140;
const HEIGHT = 128;
/** Keeps the action below the emblem on a small phone's screen. */
const COMPACT_SCALE = 0.7;

/**
 * An icon in an arched mirror: the art of empty and error states.
 *
 * @param {{ icon: string }} props Ionicons name
 */
export function ArchEmblem({ icon }) {
  const scale = useIsCompact() ? COMPACT_SCALE : 1;
  const size = { width: WIDTH * scale, height: HEIGHT * scale };
  return (
    <View aria-hidden style={[styles.emblem, size]}>
      <Svg
        {...size}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        style={StyleSheet.absoluteFill}
      >
        <Path
          d='M20 52a50 50 0 0 1 100 0v56a18 18 0 0 1-18 18H38a18 18 0 0 1-18-18Z'
          fill='none'
          stroke={colors.tintStrong}
        />
        <Path
          d='M27 52a43 43 0 0 1 86 0v55a12 12 0 0 1-12 12H39a12 12 0 0 1-12-12Z'
          fill={colors.tint}
        />
        <Sparkle x={115} y={24} radius={12} fill={colors.decoration} />
        <Sparkle x={132} y={44} radius={5} fill={colors.decorationSoft} />
        <Sparkle x={9} y={94} radius={6} fill={colors.decorationSoft} />
      </Svg>
      <Icon name={icon} size={38 * scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 6,
  },
});
