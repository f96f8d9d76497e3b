import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { createScale } from '../../../components/charts/createScale';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { useAppTheme } from '../../../theme';
import { groupBy } from '../../../utils/collections';
import { listSeries } from './series';

const HEIGHT = 40;
const CENTER_Y = HEIGHT / 2;
const MARKER_RADIUS = 7;
const INSET = MARKER_RADIUS + 1;
const DOT_DIAMETER = 6;
// Dots that would cover each other are stacked, as far as the height allows.
const STACK_OFFSETS = [0, -6, 6, -12, 12];
const STACK_OFFSETS_AT_MARKER = [-11, 11, -17, 17];

/** Returns `values` without one occurrence for each member that has a marker of their own. */
function listUnmarkedValues(values, markedSeries) {
  const unmarkedValues = [...values];
  for (const { standing } of markedSeries.filter(series => series.standing.isMember)) {
    unmarkedValues.splice(unmarkedValues.indexOf(standing.value), 1);
  }
  return unmarkedValues;
}

/** One path of round-capped points draws much faster than an element per member. */
function formatDotsPath(dotXs, markerXs) {
  const stacks = [...groupBy(dotXs, x => Math.round(x / DOT_DIAMETER)).values()];
  const commands = stacks.flatMap(stack => {
    const isAtMarker = markerXs.some(markerX => Math.abs(markerX - stack[0]) < MARKER_RADIUS);
    const offsets = isAtMarker ? STACK_OFFSETS_AT_MARKER : STACK_OFFSETS;
    return stack
      .slice(0, offsets.length)
      .map((x, index) => `M${x} ${CENTER_Y + offsets[index]}h0.1`);
  });
  return commands.join('');
}

/** Returns the y of each marker: on the line, or above and below it when two would overlap. */
function computeMarkerYs(xCoordinates) {
  const isOverlapping = Math.abs(xCoordinates[0] - xCoordinates[1]) < 2 * MARKER_RADIUS;
  return isOverlapping
    ? [CENTER_Y - MARKER_RADIUS, CENTER_Y + MARKER_RADIUS]
    : [CENTER_Y, CENTER_Y];
}

/** Every value of `axis` as a dot on a line, better to the right, with each series marked. */
export function DistributionLine({ axis }) {
  const { colors } = useAppTheme();
  const [width, handleLayout] = useLayoutWidth(260);
  const markedSeries = listSeries(axis).filter(({ standing }) => standing.value !== null);
  const markedValues = markedSeries.map(({ standing }) => standing.value);
  const [start, end] = axis.type.higherIsBetter ? [INSET, width - INSET] : [width - INSET, INSET];
  const scaleX = createScale([...axis.values, ...markedValues], start, end);
  const markerXs = markedValues.map(scaleX);
  const markerYs = computeMarkerYs(markerXs);

  return (
    <View aria-hidden onLayout={handleLayout}>
      <Svg width="100%" height={HEIGHT}>
        <Line x1={0} x2={width} y1={CENTER_Y} y2={CENTER_Y} stroke={colors.divider} />
        <Path
          d={formatDotsPath(listUnmarkedValues(axis.values, markedSeries).map(scaleX), markerXs)}
          stroke={colors.outline}
          strokeLinecap="round"
          strokeWidth={DOT_DIAMETER}
        />
        {markedSeries.map(({ color }, index) => (
          <Circle
            key={color}
            cx={markerXs[index]}
            cy={markerYs[index]}
            r={MARKER_RADIUS}
            fill={colors[color]}
            stroke={colors.card}
            strokeWidth={1.5}
          />
        ))}
      </Svg>
    </View>
  );
}
