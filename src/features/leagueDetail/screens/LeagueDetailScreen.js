import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { QueryState } from '../../../components/QueryState';
import { UnderlineTabs } from '../../../components/UnderlineTabs';
import { RouteName } from '../../../navigation/routeNames';
import { AnalysisSegment } from '../../analysis/components/AnalysisSegment';
import { GamesSegment } from '../../games/components/GamesSegment';
import { RosterSegment } from '../../leagues/components/RosterSegment';
import { useGetLeagueQuery } from '../../leagues/leaguesApi';
import { LeagueFrame } from '../components/LeagueFrame';

const SEGMENTS = [
  { value: 'games', label: 'Games', Component: GamesSegment },
  { value: 'roster', label: 'Roster', Component: RosterSegment },
  { value: 'analysis', label: 'Analysis', Component: AnalysisSegment },
];

export function LeagueDetailScreen({ navigation, route }) {
  const { leagueId, segment = 'games' } = route.params;
  const leagueQuery = useGetLeagueQuery(leagueId);
  const { Component: Segment } = SEGMENTS.find(({ value }) => value === segment);

  const actions = (
    <>
      <IconButton
        icon="export-variant"
        label="Export"
        onPress={() => navigation.navigate(RouteName.EXPORT, { leagueId })}
      />
      <IconButton
        icon="pencil-outline"
        label="Edit league"
        onPress={() => navigation.navigate(RouteName.LEAGUE_EDITOR, { leagueId })}
      />
    </>
  );

  return (
    <QueryState queries={[leagueQuery]} screenTitle="League">
      {league => (
        <LeagueFrame league={league} actions={actions}>
          <UnderlineTabs
            options={SEGMENTS}
            value={segment}
            onChange={value => navigation.setParams({ segment: value })}
          />
          <View style={styles.segment}>
            <Segment key={league.id} league={league} />
          </View>
        </LeagueFrame>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1 } });
