import {
  Circle,
  Defs,
  G,
  Line,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { colors } from '../../utils/theme';

// `LineChart` passes each child its scales `x` and `y`, `width`, `height` and `path`.

/** More points than this overlap, so only the selected one is drawn. */
const MAX_DRAWN_POINTS = 40;

/** Grid lines, the tolerance band, the fill under the line, and note markers. */
export function ChartBackground({ layout, markerTimes, x, y, width, path }) {
  const { band, points, ticks, getXFraction } = layout;
  const top = y(ticks.at(-1));
  const bottom = y(ticks[0]);
  const getX = time => x(getXFraction(time));
  return (
    <G>
      <Defs>
        <LinearGradient id='trendFill' x1='0' y1='0' x2='0' y2='1'>
          <Stop offset='0' stopColor={colors.decoration} stopOpacity={0.2} />
          <Stop offset='1' stopColor={colors.decoration} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect
        x={0}
        y={y(band.max)}
        width={width}
        height={y(band.min) - y(band.max)}
        rx={6}
        fill={colors.inset}
      />
      {ticks.map(tick => (
        <Line
          key={tick}
          x1={0}
          x2={width}
          y1={y(tick)}
          y2={y(tick)}
          stroke={colors.inputBorder}
          strokeDasharray='2 4'
        />
      ))}
      <Path
        d={`${path}V${bottom}H${getX(points[0].time)}Z`}
        fill='url(#trendFill)'
      />
      {[...new Set(markerTimes)].map(time => (
        <G key={time} testID='note-marker'>
          <Line
            x1={getX(time)}
            x2={getX(time)}
            y1={top}
            y2={bottom}
            stroke={colors.secondary}
            strokeDasharray='3 3'
          />
          <Path
            d={`M${getX(time)} ${top - 5}l5 5l-5 5l-5 -5Z`}
            fill={colors.secondary}
          />
        </G>
      ))}
    </G>
  );
}

/** The points of the line, with the selected one highlighted. */
export function ChartPoints({ layout, selectedPoint, x, y }) {
  const getCenter = point => ({
    cx: x(layout.getXFraction(point.time)),
    cy: y(point.value),
  });
  return (
    <G>
      {layout.points.length <= MAX_DRAWN_POINTS &&
        layout.points.map(point => (
          <Circle
            key={point.id}
            {...getCenter(point)}
            r={3.5}
            fill={colors.card}
            stroke={colors.primary}
            strokeWidth={1.5}
          />
        ))}
      <Circle
        {...getCenter(selectedPoint)}
        r={9}
        fill={colors.decoration}
        fillOpacity={0.3}
      />
      <Circle {...getCenter(selectedPoint)} r={4.5} fill={colors.primary} />
    </G>
  );
}
