import { View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import { useAppTheme } from '../../theme';
import { getDayNumber } from '../../utils/dates';
import { computeExtent, createScale, formatSvgPoints } from './createScale';

const INSET = 4;

/** A decorative trend of one or more chronological `points`, each `{date, value}`. */
export function Sparkline({ points, minSpan, width = 76, height = 30 }) {
  const { colors } = useAppTheme();
  const dayNumbers = points.map(point => getDayNumber(point.date));
  const values = points.map(point => point.value);
  const scaleX = createScale(dayNumbers, INSET, width - INSET);
  const scaleY = createScale(computeExtent(values, minSpan), height - INSET, INSET);
  const coordinates = values.map((value, index) => ({
    x: scaleX(dayNumbers[index]),
    y: scaleY(value),
  }));
  const last = coordinates.at(-1);
  return (
    <View aria-hidden>
      <Svg width={width} height={height}>
        <Polyline
          points={formatSvgPoints(coordinates)}
          fill="none"
          stroke={colors.accentText}
          strokeLinejoin="round"
          strokeWidth={1.75}
        />
        <Circle cx={last.x} cy={last.y} r={3} fill={colors.accentText} />
      </Svg>
    </View>
  );
}
