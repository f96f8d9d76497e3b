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
const HEIGHT = 150;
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
 * A line on a true time axis.
 *
 * @param points One or more chronological `{date, value}`.
 * @param label The chart's text equivalent.
 * @param minSpan The least span of the value axis, with its `decimalCount`; see computeExtent.
 */
export function LineChart({ points, label, formatTick = formatNumber, minSpan, decimalCount }) {
  const { colors } = useAppTheme();
  const [width, handleLayout] = useLayoutWidth(220);
  const dates = points.map(point => point.date).sort();
  const dateTicks = [...new Set([dates[0], dates.at(-1)])];
  const values = points.map(point => point.value);
  const valueTicks = [...new Set(computeExtent(values, minSpan, decimalCount))].reverse();
  const scaleX = createScale(dateTicks.map(getDayNumber), INSET, width - INSET);
  const scaleY = createScale(valueTicks, HEIGHT - INSET, INSET);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <AxisLabels texts={valueTicks.map(value => formatTick(value))} style={styles.valueAxis} />
      <View onLayout={handleLayout} style={styles.plot}>
        <Svg width={width} height={HEIGHT}>
          {[INSET, HEIGHT / 2, HEIGHT - INSET].map(y => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
          ))}
          <SeriesLine
            color={colors.accentText}
            coordinates={points.map(({ date, value }) => ({
              x: scaleX(getDayNumber(date)),
              y: scaleY(value),
            }))}
          />
        </Svg>
        <AxisLabels texts={dateTicks.map(formatDate)} style={styles.dateAxis} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  plot: { flex: 1, gap: spacing.xs, overflow: 'hidden' },
  valueAxis: { alignItems: 'flex-end', height: HEIGHT, justifyContent: 'space-between' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
});
