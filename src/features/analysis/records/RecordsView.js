import { StyleSheet } from 'react-native';
import { QueryState } from '../../../components/QueryState';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { SectionHeading } from '../../../components/SectionHeading';
import { joinDetails } from '../../../utils/text';
import { useGetRecordsQuery } from '../analysisApi';
import { listScopeGames } from '../gameScope';
import { describeFilters, hasFilters, keepCurrentData } from '../leaderboards/filters';
import { NoValuesState } from '../leaderboards/NoValuesState';
import { BestGameCard } from './BestGameCard';
import { summarizePlayerRecords, summarizeTeamRecords } from './describeRecords';
import { TeamRecords } from './TeamRecords';

/** The best single games of `players`, then the team's records, in the games that `filters` keep. */
export function RecordsView({ players, ...emptyStateProps }) {
  const { league, games, filters } = emptyStateProps;
  const { recentGameCount } = filters;
  const playerIds = hasFilters(filters) ? players.map(player => player.id) : undefined;
  const recordsQuery = useGetRecordsQuery({ leagueId: league.id, recentGameCount, playerIds });

  function renderRecords(records) {
    const playerSummaries = summarizePlayerRecords(records, players, games);
    const teamSummaries = summarizeTeamRecords(listScopeGames(games, recentGameCount));
    if (playerSummaries.length + teamSummaries.length === 0) {
      const message = 'Records appear once a game has stats or a score.';
      return <NoValuesState message={message} {...emptyStateProps} />;
    }
    return (
      <ScreenScrollView contentContainerStyle={styles.content}>
        {playerSummaries.length > 0 && (
          <SectionHeading
            title={joinDetails('Best in one game', hasFilters(filters) && describeFilters(filters))}
          />
        )}
        {playerSummaries.map(summary => (
          <BestGameCard key={summary.key} summary={summary} icon="trophy-outline" />
        ))}
        <TeamRecords summaries={teamSummaries} />
      </ScreenScrollView>
    );
  }

  return <QueryState queries={[keepCurrentData(recordsQuery)]}>{renderRecords}</QueryState>;
}

const styles = StyleSheet.create({ content: { paddingTop: 0 } });
