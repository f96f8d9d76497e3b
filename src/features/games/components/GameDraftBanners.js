import { useIsFocused, useNavigation } from '@react-navigation/native';
import { RouteName } from '../../../navigation/routeNames';
import { DraftBanner } from '../../drafts/components/DraftBanner';
import { useGetLeagueDraftsQuery } from '../../drafts/draftsApi';
import { getGameDraftTitle } from '../gameDrafts';

/** Offers each game draft of the league, or only that of `gameId` when it is given. */
export function GameDraftBanners({ leagueId, gameId }) {
  const navigation = useNavigation();
  // Under the editor, the query would read the drafts again after each play.
  const { data: drafts = [] } = useGetLeagueDraftsQuery(leagueId, { skip: !useIsFocused() });
  return drafts
    .filter(draft => !gameId || draft.gameId === gameId)
    .map(draft => (
      <DraftBanner
        key={draft.key}
        draft={draft}
        title={getGameDraftTitle(draft)}
        onContinue={() =>
          navigation.navigate(RouteName.GAME_EDITOR, { leagueId, gameId: draft.gameId })
        }
      />
    ));
}
