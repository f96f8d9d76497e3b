import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { Screen } from '../../../components/Screen';
import { ScreenList } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { RouteName } from '../../../navigation/routeNames';
import { MIN_PERCENTILE_VALUE_COUNT } from '../../../statistics/percentileScore';
import { spacing } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { formatDirection, formatResult } from '../../assessments/formatResult';
import { useGetMetricRankingQuery } from '../comparisonApi';
import { PopulationSummary } from '../components/PopulationSummary';
import { RankingRow } from '../components/RankingRow';
import { listSeries } from '../components/series';
import { describeRank } from '../standingTexts';

function RankingHeader({ axis, comparedSeries, memberIds }) {
  return (
    <View style={styles.header}>
      <Card style={styles.card}>
        {comparedSeries.map(({ player, standing, color }) => (
          <ListRow
            key={player.id}
            accessible
            title={player.name}
            detail={joinDetails(
              describeRank(standing),
              !memberIds.includes(player.id) && 'Outside this group',
            )}
            leading={<Icon name="circle" size={14} color={color} />}
            trailing={
              <AppText variant="heading" color={color}>
                {formatResult(standing.value, axis.type, axis.decimalCount)}
              </AppText>
            }
          />
        ))}
        <PopulationSummary axis={axis} />
      </Card>
      {axis.values.length < MIN_PERCENTILE_VALUE_COUNT && (
        <Banner
          tone="warning"
          title="Too few results to compare."
          message="Assess more of this group for a meaningful ranking."
        />
      )}
      <SectionHeading title={joinDetails('Latest', formatDirection(axis.type))} />
    </View>
  );
}

function Ranking({ ranking: { player, otherPlayer, population, axis, rows } }) {
  const navigation = useNavigation();
  const players = [player, otherPlayer];
  const comparedSeries = listSeries(axis).map((series, index) => ({
    ...series,
    player: players[index],
  }));

  if (axis.values.length === 0) {
    return (
      <EmptyState
        icon="podium"
        title="No results yet"
        message="Nobody in this group has a result for this metric."
      >
        <Button
          title="Record assessments"
          onPress={() =>
            navigation.navigate(RouteName.BATCH_ENTRY, {
              playerIds: population.memberIds,
              typeIds: [axis.type.id],
            })
          }
        />
      </EmptyState>
    );
  }

  return (
    <ScreenList
      data={rows}
      initialNumToRender={8}
      ListHeaderComponent={
        <RankingHeader
          axis={axis}
          comparedSeries={comparedSeries}
          memberIds={population.memberIds}
        />
      }
      renderItem={({ item: row }) => (
        <RankingRow
          row={row}
          axis={axis}
          series={comparedSeries.find(series => series.player.id === row.id)}
          onPress={() => navigation.push(RouteName.PLAYER_PROFILE, { playerId: row.id })}
        />
      )}
    />
  );
}

/** `route.params` come from buildRankingParams. */
export function MetricRankingScreen({ route }) {
  return (
    <QueryState queries={[useGetMetricRankingQuery(route.params)]} screenTitle="Ranking">
      {ranking => (
        <Screen
          title={ranking.axis.label}
          subtitle={joinDetails(ranking.population.title, ranking.population.detail)}
        >
          <Ranking ranking={ranking} />
        </Screen>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm }, card: { paddingTop: spacing.xs } });
