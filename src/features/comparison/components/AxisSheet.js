import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/overlay/Sheet';
import { RouteName } from '../../../navigation/routeNames';
import { MIN_PERCENTILE_VALUE_COUNT } from '../../../statistics/percentileScore';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatDirection, formatResult } from '../../assessments/formatResult';
import { buildRankingParams } from '../rankingParams';
import { ScoreStatus } from '../standings';
import { describeRank, formatRadarScore, STATUS_LABELS } from '../standingTexts';
import { PopulationSummary } from './PopulationSummary';

function explainStatus({ standing, values }, player) {
  switch (standing.status) {
    case ScoreStatus.NO_DATA:
      return `${player.name} has no result for this yet, so the axis is drawn at 0.`;
    case ScoreStatus.NO_POPULATION:
      return 'Nobody in this group has a result, so the axis is drawn at 0.';
    default:
      return `This group has only ${formatCount(values.length, 'result')}, so the score is a rough guide. A fair score takes ${MIN_PERCENTILE_VALUE_COUNT} or more.`;
  }
}

function ResultSummary({ axis: { type, standing, decimalCount } }) {
  return (
    <View style={styles.summary}>
      <View accessible style={styles.result}>
        <AppText variant="hero">{formatResult(standing.value, type, decimalCount)}</AppText>
        <AppText variant="detail" color="textSecondary">
          {formatDate(standing.date)}
        </AppText>
      </View>
      {standing.score !== null && (
        <View accessible>
          <AppText variant="hero" color="accentText" align="right">
            {formatRadarScore(standing)}
            <AppText color="textSecondary"> / 10</AppText>
          </AppText>
          <AppText variant="detailStrong" align="right">
            {describeRank(standing)}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The details behind one `axis` of `radar`. */
export function AxisSheet({ radar, axis, onClose }) {
  const navigation = useNavigation();
  const { player, population } = radar;
  const { standing } = axis;
  const hasValues = axis.values.length > 0;

  function openScreen(...route) {
    onClose();
    navigation.navigate(...route);
  }

  const footer = (
    <>
      {standing.value === null && (
        <Button
          title="Record a result"
          onPress={() =>
            openScreen(RouteName.BATCH_ENTRY, { playerIds: [player.id], typeIds: [axis.type.id] })
          }
        />
      )}
      {hasValues && (
        <Button
          title="See full ranking"
          icon="podium"
          variant={standing.value === null ? 'secondary' : 'primary'}
          onPress={() => openScreen(RouteName.METRIC_RANKING, buildRankingParams(radar, axis))}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={axis.label}
      subtitle={joinDetails(population.title, formatDirection(axis.type))}
      footer={footer}
      onClose={onClose}
    >
      {standing.value !== null && <ResultSummary axis={axis} />}
      {standing.status === ScoreStatus.RANKED ? (
        <AppText variant="detail" color="textSecondary">
          10 beats everyone else in this group, 5 beats half of them and 0 beats nobody. A tie
          counts as half.
        </AppText>
      ) : (
        <Banner
          tone="warning"
          title={`${STATUS_LABELS[standing.status]}.`}
          message={explainStatus(axis, player)}
        />
      )}
      {hasValues && (
        <Card>
          <PopulationSummary axis={axis} />
        </Card>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { columnGap: spacing.md, flexDirection: 'row', flexWrap: 'wrap' },
  result: { flexGrow: 1 },
});
