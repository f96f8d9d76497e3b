import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { ScoreStatus } from '../standings';
import { describeScore, formatRadarScore, STATUS_LABELS } from '../standingTexts';
import { listSeries } from './series';

/** Labels scale less than other text, because their size reduces the chart's radius. */
export const MAX_LABEL_FONT_SCALE = 1.3;

export const FEW_VALUES_MARK = '*';

const TEXT_ALIGNMENTS = { top: 'center', bottom: 'center', left: 'right', right: 'left' };

function formatMarkedScore(standing) {
  return `${formatRadarScore(standing)}${standing.status === ScoreStatus.FEW_VALUES ? FEW_VALUES_MARK : ''}`;
}

function AxisScores({ series, ...textProps }) {
  const [{ standing }] = series;
  if (series.every(entry => entry.standing.score === null)) {
    return (
      <AppText variant="captionStrong" color="textSecondary" {...textProps}>
        {STATUS_LABELS[standing.status]}
      </AppText>
    );
  }
  if (series.length === 1) {
    return (
      <AppText variant="bodyStrong" {...textProps}>
        {formatMarkedScore(standing)}
      </AppText>
    );
  }
  return (
    <AppText variant="detailStrong" color="textSecondary" {...textProps}>
      <AppText variant="detailStrong" color={series[0].color}>
        {formatMarkedScore(standing)}
      </AppText>
      {' · '}
      <AppText variant="detailStrong" color={series[1].color}>
        {formatMarkedScore(series[1].standing)}
      </AppText>
    </AppText>
  );
}

/** The name and score of `axis`, placed in `box` (see computeRadarLayout). */
export function RadarAxisLabel({ axis, box: { side, ...frame }, onPress }) {
  const series = listSeries(axis);
  const scoresText = series.map(({ standing }) => describeScore(standing)).join(', against ');
  const textProps = { align: TEXT_ALIGNMENTS[side], maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE };
  const Container = onPress ? Touchable : View;
  return (
    <Container
      accessible
      aria-label={`${axis.label}: ${scoresText}`}
      role={onPress ? 'button' : 'img'}
      onPress={onPress}
      style={[styles.label, styles[side], frame]}
    >
      <AppText variant="caption" color="textSecondary" numberOfLines={2} {...textProps}>
        {axis.label}
      </AppText>
      <AxisScores series={series} {...textProps} />
    </Container>
  );
}

const styles = StyleSheet.create({
  label: { justifyContent: 'center', position: 'absolute' },
  top: { justifyContent: 'flex-end' },
  bottom: { justifyContent: 'flex-start' },
});
