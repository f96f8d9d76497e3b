import { QueryState } from '../../../components/QueryState';
import { RouteName } from '../../../navigation/routeNames';
import { AthleteCard } from '../cards/AthleteCard';
import { NothingToShare } from '../components/NothingToShare';
import { SharePreview } from '../components/SharePreview';
import { useGetAthleteQuery } from '../shareApi';

const TITLE = 'Share athlete card';

export function ShareAthleteScreen({ route }) {
  const { playerId } = route.params;
  return (
    <QueryState queries={[useGetAthleteQuery(playerId)]} screenTitle={TITLE}>
      {athlete =>
        athlete.entries.length === 0 ? (
          <NothingToShare
            title={TITLE}
            message="The card shows a player’s radar and latest test results. Body weight and height stay off it."
            actionTitle="Record assessments"
            route={[RouteName.BATCH_ENTRY, { playerIds: [playerId] }]}
          />
        ) : (
          <SharePreview
            title={TITLE}
            subtitle={athlete.radar.player.name}
            league={athlete.league}
            card={<AthleteCard athlete={athlete} />}
            fileNameParts={[athlete.radar.player.name]}
          />
        )
      }
    </QueryState>
  );
}
