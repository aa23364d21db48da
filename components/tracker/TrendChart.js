import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { LineChart } from 'react-native-svg-charts';

import { useFormatters } from '../../hooks/useFormatters';
import { computeChartLayout, findNearestScanId } from '../../utils/chartLayout';
import { getNoteTime } from '../../utils/noteSummary';
import { colors, spacing } from '../../utils/theme';
import { AppText } from '../AppText';
import { LeftToRightView } from '../LeftToRightView';
import { ChartBackground, ChartPoints } from './ChartMarks';

const PLOT_HEIGHT = 124;
const COMPACT_PLOT_HEIGHT = 84;
/** Keeps the highlighted point inside the plot. */
const INSET = 10;
const CONTENT_INSET = { top: INSET, bottom: INSET, left: INSET, right: INSET };
const TICK_LABEL_HEIGHT = 14;
const NO_NOTES = [];
const STEP_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function ValueAxis({ layout, metric, height }) {
  const { formatMetric } = useFormatters();
  const getBottom = tick =>
    INSET +
    layout.getYFraction(tick) * (height - 2 * INSET) -
    TICK_LABEL_HEIGHT / 2;
  return (
    <View style={{ height, width: metric.decimals > 0 ? 40 : 26 }}>
      {layout.ticks.map(tick => (
        <AppText
          key={tick}
          variant='micro'
          maxFontSizeMultiplier={1}
          style={[styles.tickLabel, { bottom: getBottom(tick) }]}
        >
          {formatMetric(metric, tick)}
        </AppText>
      ))}
    </View>
  );
}

function TimeAxis({ layout: { startTime, endTime } }) {
  const { formatDay, formatTime } = useFormatters();
  const isOneDay = formatDay(startTime) === formatDay(endTime);
  const format = isOneDay && startTime < endTime ? formatTime : formatDay;
  const labels = [...new Set([format(startTime), format(endTime)])];
  const justifyContent = labels.length > 1 ? 'space-between' : 'center';
  return (
    <View style={[styles.timeAxis, { justifyContent }]}>
      {labels.map(label => (
        <AppText key={label} variant='micro'>
          {label}
        </AppText>
      ))}
    </View>
  );
}

/**
 * A metric on a true time axis, over its band of normal variation.
 *
 * @param {object} props
 * @param {import('../../utils/scanHistory').Scan[]} props.scans From `getTrendScans`; not empty.
 * @param {import('../../utils/metrics').Metric} props.metric
 * @param {{ date: string }[]} [props.notes] Drawn as markers.
 * @param {string} [props.selectedId] Defaults to the latest scan.
 * @param {(id: string) => void} [props.onSelect] Makes the points tappable.
 * @param {boolean} [props.isCompact]
 */
export function TrendChart({
  scans,
  metric,
  notes = NO_NOTES,
  selectedId,
  onSelect,
  isCompact = false,
}) {
  const { t } = useTranslation();
  const { formatDay, formatMetric } = useFormatters();
  const [plotWidth, setPlotWidth] = useState(0);
  const markerTimes = useMemo(() => notes.map(getNoteTime), [notes]);
  const layout = useMemo(
    () =>
      computeChartLayout({
        scans,
        metric,
        markerTimes,
        intervalCount: isCompact ? 2 : 4,
      }),
    [scans, metric, markerTimes, isCompact]
  );
  const { points, ticks } = layout;
  const selectedPoint =
    points.find(point => point.id === selectedId) ?? points.at(-1);
  const height = isCompact ? COMPACT_PLOT_HEIGHT : PLOT_HEIGHT;

  const tapGesture = Gesture.Tap()
    .enabled(Boolean(onSelect))
    .runOnJS(true)
    .onEnd(({ x }) =>
      onSelect(findNearestScanId(layout, (x - INSET) / (plotWidth - 2 * INSET)))
    );

  function selectAdjacentPoint({ nativeEvent: { actionName } }) {
    const step = actionName === 'increment' ? 1 : -1;
    const point = points[points.indexOf(selectedPoint) + step];
    if (point) onSelect(point.id);
  }

  const describePoint = point =>
    t('tracker.chartPoint', {
      value: formatMetric(metric, point.value),
      date: formatDay(point.time),
    });
  const roleProps = onSelect
    ? {
        role: 'slider',
        'aria-valuetext': describePoint(selectedPoint),
        accessibilityActions: STEP_ACTIONS,
        onAccessibilityAction: selectAdjacentPoint,
      }
    : { role: 'img' };

  return (
    <LeftToRightView
      accessible
      aria-label={t('tracker.chartLabel', {
        metric: t(`metrics.${metric.name}`),
        first: describePoint(points[0]),
        last: describePoint(points.at(-1)),
      })}
      {...roleProps}
      style={styles.chart}
    >
      <ValueAxis layout={layout} metric={metric} height={height} />
      <View style={styles.plotColumn}>
        <GestureDetector gesture={tapGesture}>
          <View
            collapsable={false}
            onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}
          >
            <LineChart
              style={{ height }}
              data={points}
              xAccessor={({ item }) => layout.getXFraction(item.time)}
              yAccessor={({ item }) => item.value}
              xMin={0}
              xMax={1}
              yMin={ticks[0]}
              yMax={ticks.at(-1)}
              contentInset={CONTENT_INSET}
              svg={LINE_STYLE}
            >
              <ChartBackground
                belowChart
                layout={layout}
                markerTimes={markerTimes}
              />
              <ChartPoints layout={layout} selectedPoint={selectedPoint} />
            </LineChart>
          </View>
        </GestureDetector>
        <TimeAxis layout={layout} />
      </View>
    </LeftToRightView>
  );
}

const LINE_STYLE = {
  stroke: colors.primary,
  strokeWidth: 2,
  strokeLinejoin: 'round',
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  tickLabel: { position: 'absolute', lineHeight: TICK_LABEL_HEIGHT },
  plotColumn: { flex: 1 },
  timeAxis: { flexDirection: 'row', gap: spacing.sm },
});
