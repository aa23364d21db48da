import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { colors, spacing } from '../../utils/theme';
import { Portrait, PORTRAIT_ASPECT_RATIO } from '../brand/Portrait';
import { Chip } from '../Chip';

/** Below this portrait height the chips would cover the face. */
const MIN_HEIGHT_FOR_CHIPS = 230;
const CHIP_POSITIONS = [
  { top: '21%', start: 0 },
  { top: '66%', end: 0 },
  { top: '80%', start: spacing.sm },
];

/**
 * A portrait with three floating chips, sized to the slide's free space.
 *
 * @param {object} props
 * @param {string} props.styleName see `Portrait`
 * @param {string} [props.guidePath] dashed SVG path over the face
 * @param {{ icon: string, label: string }[]} props.chips
 */
export function SlideArt({ styleName, guidePath, chips }) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const height = Math.min(
    area.height,
    (area.width * 0.9) / PORTRAIT_ASPECT_RATIO
  );
  return (
    <View
      aria-hidden
      style={styles.area}
      onLayout={event => setArea(event.nativeEvent.layout)}
    >
      <View style={[styles.stage, { height }]}>
        <View style={{ width: height * PORTRAIT_ASPECT_RATIO, height }}>
          <Portrait styleName={styleName}>
            {guidePath && (
              <Path
                d={guidePath}
                fill='none'
                stroke={colors.card}
                strokeOpacity={0.85}
                strokeWidth={1}
                strokeDasharray='2 3'
                strokeLinecap='round'
              />
            )}
          </Portrait>
        </View>
        {height >= MIN_HEIGHT_FOR_CHIPS &&
          chips.map((chip, index) => (
            <Chip
              key={chip.icon}
              variant='floating'
              style={[styles.chip, CHIP_POSITIONS[index]]}
              {...chip}
            />
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 72,
    maxHeight: 420,
  },
  stage: {
    position: 'absolute',
    alignItems: 'center',
    width: '100%',
    maxWidth: 400,
  },
  chip: { position: 'absolute' },
});
