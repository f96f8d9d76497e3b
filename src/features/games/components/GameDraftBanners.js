import { useNavigation } from '@react-navigation/native';
import { RouteName } from '../../../navigation/routeNames';
import { DraftBanner } from '../../drafts/components/DraftBanner';
import { useGetLeagueDraftsQuery } from '../../drafts/draftsApi';

function getDraftTitle({ gameId, content }) {
  const opponent = content.opponent.trim();
  const game = opponent ? `game vs ${opponent}` : 'game';
  return gameId ? `Unsaved changes to the ${game}` : `Unfinished ${game}`;
}

/** Offers each game draft of the league, or only that of `gameId` when it is given. */
export function GameDraftBanners({ leagueId, gameId }) {
  const navigation = useNavigation();
  const { data: drafts = [] } = useGetLeagueDraftsQuery(leagueId);
  return drafts
    .filter(draft => !gameId || draft.gameId === gameId)
    .map(draft => (
      <DraftBanner
        key={draft.key}
        draft={draft}
        title={getDraftTitle(draft)}
        onContinue={() =>
          navigation.navigate(RouteName.GAME_EDITOR, { leagueId, gameId: draft.gameId })
        }
      />
    ));
}
