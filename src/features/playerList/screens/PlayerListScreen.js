import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { QueryState } from '../../../components/QueryState';
import { TabScreen } from '../../../components/Screen';
import { ScreenScrollView } from '../../../components/ScreenContent';
import { RouteName } from '../../../navigation/routeNames';
import { useGetLeaguesQuery } from '../../leagues/leaguesApi';
import { usePreference } from '../../preferences/usePreference';
import { PlayerDirectory } from '../components/PlayerDirectory';
import { useGetPlayerSummariesQuery } from '../playerListApi';

const LAYOUT_TOGGLES = {
  list: { nextLayout: 'cards', icon: 'view-agenda-outline', label: 'Show as cards' },
  cards: { nextLayout: 'list', icon: 'format-list-bulleted', label: 'Show as a list' },
};

export function PlayerListScreen({ navigation }) {
  const playersQuery = useGetPlayerSummariesQuery();
  const leaguesQuery = useGetLeaguesQuery();
  const [layout, setLayout] = usePreference('playerLayout', 'list');
  const { nextLayout, ...layoutToggle } = LAYOUT_TOGGLES[layout];
  const openEditor = () => navigation.navigate(RouteName.PLAYER_EDITOR);

  const actions = (
    <>
      {playersQuery.data?.length > 0 && (
        <>
          <IconButton
            icon="clipboard-text-clock-outline"
            label="Past testing days"
            onPress={() => navigation.navigate(RouteName.TESTING_DAYS)}
          />
          <IconButton {...layoutToggle} onPress={() => setLayout(nextLayout)} />
        </>
      )}
      <IconButton icon="plus" label="New player" onPress={openEditor} />
    </>
  );

  return (
    <TabScreen title="Players" actions={actions}>
      <QueryState queries={[playersQuery, leaguesQuery]}>
        {(players, leagues) =>
          players.length > 0 ? (
            <PlayerDirectory players={players} leagues={leagues} layout={layout} />
          ) : (
            <ScreenScrollView>
              <EmptyState
                icon="account-group-outline"
                title="Know your squad"
                message="Add each player once, then follow their games and assessments across seasons."
              >
                <Button icon="plus" title="Add a player" onPress={openEditor} />
                <Button
                  variant="secondary"
                  icon="format-list-bulleted"
                  title="Add a list of names"
                  onPress={() => navigation.navigate(RouteName.NEW_PLAYERS)}
                />
                <Button
                  variant="text"
                  title="Import results from a spreadsheet"
                  onPress={() => navigation.navigate(RouteName.IMPORT)}
                />
              </EmptyState>
            </ScreenScrollView>
          )
        }
      </QueryState>
    </TabScreen>
  );
}
