import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline } from 'react-native-svg';
import { useLayoutWidth } from '../../hooks/useLayoutWidth';
import { spacing, useAppTheme } from '../../theme';
import { formatDate, getDayNumber } from '../../utils/dates';
import { formatNumber } from '../../utils/numberFormatting';
import { AxisLabels } from './AxisLabels';
import { computeExtent, createScale, formatSvgPoints } from './createScale';

// Half the height of an axis label, which centres each label on its grid line.
const INSET = 8;
const MAX_MARKED_POINT_COUNT = 40;

function SeriesLine({ coordinates, color }) {
  return (
    <G>
      <Polyline
        points={formatSvgPoints(coordinates)}
        fill="none"
        stroke={color}
        strokeLinejoin="round"
        strokeWidth={2}
      />
      {coordinates.length <= MAX_MARKED_POINT_COUNT &&
        coordinates.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={3.5} fill={color} />
        ))}
    </G>
  );
}

/**
 * Lines on a true time axis.
 *
 * @param series List of `{color, points}`: a theme color key, and chronological `{date, value}`
 *   points. There must be at least one point.
 * @param label The chart's text equivalent.
 * @param startsAtZero Whether the value axis includes zero, as it should for counts.
 * @param minSpan The least span of the value axis, with its `decimalCount`; see computeExtent.
 */
export function LineChart({
  series,
  label,
  formatTick = formatNumber,
  startsAtZero,
  minSpan,
  decimalCount,
  height = 150,
}) {
  const { colors } = useAppTheme();
  const [width, handleLayout] = useLayoutWidth(220);
  const allPoints = series.flatMap(({ points }) => points);
  const dates = allPoints.map(point => point.date).sort();
  const dateTicks = [...new Set([dates[0], dates.at(-1)])];
  const values = [...allPoints.map(point => point.value), ...(startsAtZero ? [0] : [])];
  const valueTicks = [...new Set(computeExtent(values, minSpan, decimalCount))].reverse();
  const scaleX = createScale(dateTicks.map(getDayNumber), INSET, width - INSET);
  const scaleY = createScale(valueTicks, height - INSET, INSET);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <AxisLabels
        texts={valueTicks.map(value => formatTick(value))}
        style={[styles.valueAxis, { height }]}
      />
      <View onLayout={handleLayout} style={styles.plot}>
        <Svg width={width} height={height}>
          {[INSET, height / 2, height - INSET].map(y => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
          ))}
          {series.map(({ color = 'accentText', points }) => (
            <SeriesLine
              key={color}
              color={colors[color]}
              coordinates={points.map(({ date, value }) => ({
                x: scaleX(getDayNumber(date)),
                y: scaleY(value),
              }))}
            />
          ))}
        </Svg>
        <AxisLabels texts={dateTicks.map(formatDate)} style={styles.dateAxis} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  plot: { flex: 1, gap: spacing.xs, overflow: 'hidden' },
  valueAxis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
