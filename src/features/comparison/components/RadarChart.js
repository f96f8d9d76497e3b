import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useLayoutWidth } from '../../../hooks/useLayoutWidth';
import { typography } from '../../../theme';
import { computeRadarLayout } from '../radarLayout';
import { ScoreStatus } from '../standings';
import { STATUS_LABELS } from '../standingTexts';
import { FEW_VALUES_MARK, MAX_LABEL_FONT_SCALE, RadarAxisLabel } from './RadarAxisLabel';
import { RadarPlot } from './RadarPlot';
import { listSeries } from './series';

// A name of two lines over a score, or over the two lines of "No one to compare with".
const SCORE_LABEL_SIZE = { width: 66, height: 53 };
const STATUS_LABEL_SIZE = { width: 78, height: 64 };
const LABEL_WIDTH_FRACTION = 0.22;

/** Measures how much the labels' text is enlarged, which need not equal the system's setting. */
function FontScaleProbe({ onMeasure }) {
  return (
    <AppText
      accessible={false}
      variant="caption"
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      onLayout={({ nativeEvent: { layout } }) =>
        onMeasure(Math.max(layout.height / typography.caption.lineHeight, 1))
      }
      style={styles.probe}
    >
      {'\u00a0'}
    </AppText>
  );
}

/**
 * Draws the `axes` of selectRadar, 3 to 10 of them, across the width of its parent. With
 * `onAxisPress(axis)` each label is a button. The labels are the chart's text equivalent.
 */
export function RadarChart({ axes, onAxisPress }) {
  const [width, handleLayout] = useLayoutWidth(280);
  const [fontScale, setFontScale] = useState(
    Math.min(useWindowDimensions().fontScale, MAX_LABEL_FONT_SCALE),
  );
  const statuses = axes.flatMap(listSeries).map(({ standing }) => standing.status);
  const labelSize = statuses.includes(ScoreStatus.NO_POPULATION)
    ? STATUS_LABEL_SIZE
    : SCORE_LABEL_SIZE;
  const layout = computeRadarLayout({
    axisCount: axes.length,
    width,
    labelHeight: labelSize.height * fontScale,
    minLabelWidth: Math.max(labelSize.width * fontScale, width * LABEL_WIDTH_FRACTION),
  });

  return (
    <View role="group" aria-label="Radar chart" onLayout={handleLayout} style={styles.chart}>
      <FontScaleProbe onMeasure={setFontScale} />
      <RadarPlot axes={axes} width={width} layout={layout} />
      {axes.map((axis, index) => (
        <RadarAxisLabel
          key={axis.type.id}
          axis={axis}
          box={layout.labelBoxes[index]}
          onPress={onAxisPress && (() => onAxisPress(axis))}
        />
      ))}
      {statuses.includes(ScoreStatus.FEW_VALUES) && (
        <AppText variant="caption" color="warning" align="center">
          {FEW_VALUES_MARK} {STATUS_LABELS[ScoreStatus.FEW_VALUES]}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'stretch', overflow: 'hidden' },
  probe: { position: 'absolute' },
});
