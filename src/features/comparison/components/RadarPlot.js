import Svg, { Circle, G, Line, Polygon } from 'react-native-svg';
import { formatSvgPoints } from '../../../components/charts/createScale';
import { MAX_RADAR_SCORE } from '../../../statistics/percentileScore';
import { useAppTheme } from '../../../theme';
import { listSeries } from './series';

const RING_FRACTIONS = [0.25, 0.75, 1];
const MIDDLE_FRACTION = 0.5;

function RadarGrid({ axes, getPoint }) {
  const { colors } = useAppTheme();
  const center = getPoint(0, 0);

  function formatRing(fraction) {
    return formatSvgPoints(axes.map((_, index) => getPoint(index, fraction)));
  }

  return (
    <G fill="none" stroke={colors.divider}>
      {RING_FRACTIONS.map(fraction => (
        <Polygon key={fraction} points={formatRing(fraction)} />
      ))}
      {axes.map((axis, index) => {
        const { x, y } = getPoint(index, 1);
        return <Line key={axis.type.id} x1={center.x} y1={center.y} x2={x} y2={y} />;
      })}
      <Polygon points={formatRing(MIDDLE_FRACTION)} stroke={colors.outline} strokeDasharray="3 3" />
    </G>
  );
}

/** An axis without a score is drawn at 0 and has no dot, unlike a real last place. */
function RadarShape({ scores, color, fill, getPoint }) {
  const { colors } = useAppTheme();
  const points = scores.map((score, index) => getPoint(index, (score ?? 0) / MAX_RADAR_SCORE));
  return (
    <G>
      <Polygon
        points={formatSvgPoints(points)}
        fill={colors[fill]}
        stroke={colors[color]}
        strokeLinejoin="round"
        strokeWidth={2}
      />
      {points.map(
        ({ x, y }, index) =>
          scores[index] !== null && (
            <Circle key={index} cx={x} cy={y} r={3.5} fill={colors[color]} />
          ),
      )}
    </G>
  );
}

/** The grid and the shape of each series. The first series is drawn on top. */
export function RadarPlot({ axes, width, layout: { height, getPoint } }) {
  return (
    <Svg aria-hidden width={width} height={height}>
      <RadarGrid axes={axes} getPoint={getPoint} />
      {listSeries(axes[0])
        .reverse()
        .map(({ standingKey, color, fill }) => (
          <RadarShape
            key={standingKey}
            scores={axes.map(axis => axis[standingKey].score)}
            color={color}
            fill={fill}
            getPoint={getPoint}
          />
        ))}
    </Svg>
  );
}
