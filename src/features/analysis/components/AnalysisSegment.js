import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryState } from '../../../components/QueryState';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SCREEN_GUTTER, spacing } from '../../../theme';
import { useGetGamesQuery } from '../../games/gamesApi';
import { analysisApi, useGetImpactQuery } from '../analysisApi';
import { ImpactView } from '../impact/ImpactView';
import { LeaderboardsView } from '../leaderboards/LeaderboardsView';
import { TeamView } from '../team/TeamView';
import { AssociationBanner } from './AssociationBanner';
import { GameEditorEmptyState } from './emptyStates';

const { getDataGaps, getLeaderboards } = analysisApi.endpoints;

const VIEW_OPTIONS = [
  { value: 'impact', label: 'Impact', component: ImpactView },
  { value: 'leaderboards', label: 'Leaderboards', component: LeaderboardsView },
  { value: 'team', label: 'Team', component: TeamView },
];

function AnalysisViews(props) {
  const [viewName, setViewName] = useState('impact');
  // The other views' queries start here, and the Impact view neither waits nor re-renders for them.
  getLeaderboards.useQuerySubscription({ leagueId: props.league.id });
  getDataGaps.useQuerySubscription(props.league.id);
  const SelectedView = VIEW_OPTIONS.find(option => option.value === viewName).component;
  return (
    <>
      <View style={styles.switcher}>
        <SegmentedControl options={VIEW_OPTIONS} value={viewName} onChange={setViewName} />
      </View>
      <SelectedView {...props} />
    </>
  );
}

export function AnalysisSegment({ league }) {
  const queries = [useGetImpactQuery(league.id), useGetGamesQuery(league.id)];
  return (
    <View style={styles.segment}>
      <View style={styles.banner}>
        <AssociationBanner />
      </View>
      <QueryState queries={queries}>
        {(impact, games) =>
          games.length === 0 ? (
            <GameEditorEmptyState
              league={league}
              icon="chart-box-outline"
              title="Nothing to analyse yet"
              message="Win rates, leaderboards and team form appear after your first game."
            />
          ) : (
            <AnalysisViews league={league} impact={impact} games={games} />
          )
        }
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1 },
  banner: { paddingHorizontal: SCREEN_GUTTER },
  switcher: { paddingBottom: spacing.xs, paddingHorizontal: SCREEN_GUTTER },
});
