import { useMemo, useState } from 'react';
import { QueryState } from '../../../components/QueryState';
import { RouteName } from '../../../navigation/routeNames';
import { useGetRecordsQuery } from '../../analysis/analysisApi';
import { SeasonReviewCard } from '../cards/SeasonReviewCard';
import { AwardsSheet } from '../components/AwardsSheet';
import { NothingToShare } from '../components/NothingToShare';
import { SharePreview } from '../components/SharePreview';
import { listAwards } from '../listAwards';
import { useSeasonQueries } from '../useSeasonQueries';

const TITLE = 'Share season review';

function SeasonPreview({ league, leaderboards, games, gaps, records }) {
  const awards = useMemo(
    () => listAwards({ league, leaderboards, games, gaps, records }),
    [league, leaderboards, games, gaps, records],
  );
  const [selectedKeys, setSelectedKeys] = useState(() =>
    awards.filter(award => award.isRecommended).map(award => award.key),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const selectedAwards = awards.filter(award => selectedKeys.includes(award.key));
  return (
    <>
      <SharePreview
        title={TITLE}
        subtitle={league.name}
        league={league}
        card={<SeasonReviewCard league={league} games={games} awards={selectedAwards} />}
        fileNameParts={[league.name, league.season, 'review']}
        secondaryAction={
          awards.length > 0 && {
            title: 'Awards',
            label: 'Choose awards',
            onPress: () => setIsSheetVisible(true),
          }
        }
      />
      {isSheetVisible && (
        <AwardsSheet
          awards={awards}
          selectedKeys={selectedKeys}
          onChange={setSelectedKeys}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

export function ShareSeasonScreen({ route }) {
  const { leagueId } = route.params;
  const queries = [...useSeasonQueries(leagueId), useGetRecordsQuery({ leagueId })];
  return (
    <QueryState queries={queries} screenTitle={TITLE}>
      {(league, leaderboards, games, gaps, records) =>
        games.length === 0 ? (
          <NothingToShare
            title={TITLE}
            message="The review gathers your record, leaders and best games."
            actionTitle="Record a game"
            route={[RouteName.GAME_EDITOR, { leagueId }]}
          />
        ) : (
          <SeasonPreview {...{ league, leaderboards, games, gaps, records }} />
        )
      }
    </QueryState>
  );
}
