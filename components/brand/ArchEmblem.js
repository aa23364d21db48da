import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../utils/theme';
import { Icon } from '../Icon';
import { Sparkle } from './Sparkle';

/**
 * An icon in an arched mirror: the art of empty and error states.
 *
 * @param {{ icon: string }} props Ionicons name
 */
export function ArchEmblem({ icon }) {
  return (
    <View aria-hidden style={styles.emblem}>
      <Svg width={140} height={128} style={StyleSheet.absoluteFill}>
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
      <Icon name={icon} size={38} />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 140,
    height: 128,
    paddingTop: 6,
  },
});
