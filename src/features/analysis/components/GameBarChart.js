import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { AxisLabels } from '../../../components/charts/AxisLabels';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { spacing, useAppTheme } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatNumber } from '../../../utils/numberFormatting';

const HEIGHT = 140;
// Half the height of an axis label, which centres each label on its grid line.
const INSET = 8;
const MAX_SLOT_WIDTH = 40;
const BAR_SHARE_OF_SLOT = 0.7;
const ZERO_BAR_HEIGHT = 2;

/** One vertical stroke for each value. A zero is a stub, and a null is nothing. */
function buildBarPath(values, { slotWidth, baselineY, unitHeight }, direction) {
  return values
    .map((value, index) =>
      value === null
        ? ''
        : `M${(index + 0.5) * slotWidth} ${baselineY}v${direction * Math.max(value * unitHeight, ZERO_BAR_HEIGHT)}`,
    )
    .join('');
}

/**
 * One bar for each game, oldest first. `values` rise from the baseline, and the optional
 * `opposingValues` hang below it on the same scale. `label` is the chart's text equivalent.
 */
export function GameBarChart({ dates, values, opposingValues, label, formatTick = formatNumber }) {
  const { colors } = useAppTheme();
  const [width, handleLayout] = useLayoutWidth(220);
  const maximum = Math.max(...values, ...(opposingValues ?? [])) || 1;
  const baselineY = opposingValues ? HEIGHT / 2 : HEIGHT - INSET;
  const slotWidth = Math.min(width / dates.length, MAX_SLOT_WIDTH);
  const geometry = { slotWidth, baselineY, unitHeight: (baselineY - INSET) / maximum };
  const ticks = opposingValues ? [maximum, 0, maximum] : [maximum, 0];
  const strokeWidth = slotWidth * BAR_SHARE_OF_SLOT;

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <AxisLabels texts={ticks.map(tick => formatTick(tick))} style={styles.valueAxis} />
      <View onLayout={handleLayout} style={styles.plot}>
        <Svg width={width} height={HEIGHT}>
          {[INSET, HEIGHT / 2, HEIGHT - INSET].map(y => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={colors.divider} />
          ))}
          <Path
            d={buildBarPath(values, geometry, -1)}
            stroke={colors.accentText}
            strokeWidth={strokeWidth}
          />
          {opposingValues && (
            <Path
              d={buildBarPath(opposingValues, geometry, 1)}
              stroke={colors.secondSeries}
              strokeWidth={strokeWidth}
            />
          )}
        </Svg>
        <AxisLabels
          texts={[...new Set([dates[0], dates.at(-1)])].map(formatDate)}
          style={[styles.dateAxis, { minWidth: slotWidth * dates.length }]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  plot: { alignItems: 'flex-start', flex: 1, gap: spacing.xs, overflow: 'hidden' },
  valueAxis: { alignItems: 'flex-end', height: HEIGHT, justifyContent: 'space-between' },
  dateAxis: { flexDirection: 'row', gap: spacing.md, justifyContent: 'space-between' },
});
