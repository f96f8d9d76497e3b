import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useToast } from '../../../components/overlay/OverlayProvider';
import { Sheet } from '../../../components/overlay/Sheet';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { RouteName } from '../../../navigation/routeNames';
import { formatCount } from '../../../utils/text';
import { formatShirtNumber } from '../../players/displayNames';
import { formatPositions } from '../../players/positions';
import { useRemoveFromRosterMutation } from '../leaguesApi';
import { ShirtNumberSheet } from './ShirtNumberSheet';

/** The actions on one roster entry. */
export function RosterPlayerSheet({ leagueId, player, roster, onClose }) {
  const navigation = useNavigation();
  const runWrite = useWriteAction();
  const showToast = useToast();
  const [removeFromRoster] = useRemoveFromRosterMutation();
  const [isEditingNumber, setIsEditingNumber] = useState(false);
  const playerId = player.id;
  const hasGames = player.gameCount > 0;

  function openScreen(routeName, params) {
    onClose();
    navigation.navigate(routeName, params);
  }

  async function removePlayer() {
    onClose();
    if (await runWrite(removeFromRoster({ leagueId, playerId }))) {
      showToast({ message: `${player.name} left this roster and is still in Players` });
    }
  }

  return (
    <Sheet title={player.displayName} subtitle={formatPositions(player)} onClose={onClose}>
      <View>
        <ListRow
          label="Shirt number"
          title="Shirt number"
          detail={formatShirtNumber(player) ?? 'None yet'}
          leading={<Icon name="tshirt-crew-outline" color="accentText" />}
          onPress={() => setIsEditingNumber(true)}
        />
        {hasGames && (
          <ListRow
            label="Stats in this league"
            title="Stats in this league"
            detail={formatCount(player.gameCount, 'game')}
            leading={<Icon name="chart-bar" color="accentText" />}
            onPress={() => openScreen(RouteName.LEAGUE_PLAYER, { leagueId, playerId })}
          />
        )}
        <ListRow
          title="Profile and assessments"
          leading={<Icon name="account-outline" color="accentText" />}
          onPress={() => openScreen(RouteName.PLAYER_PROFILE, { playerId })}
        />
        <ListRow
          title="Edit player"
          leading={<Icon name="pencil-outline" color="accentText" />}
          onPress={() => openScreen(RouteName.PLAYER_EDITOR, { playerId })}
        />
        {hasGames ? (
          <ListRow
            title="Stays on this roster"
            titleColor="textSecondary"
            detail="A player with games can’t be removed. Switch them off to leave them out of new games."
            leading={<Icon name="lock-outline" color="textSecondary" />}
          />
        ) : (
          <ListRow
            title="Remove from roster"
            titleColor="error"
            leading={<Icon name="account-remove-outline" color="error" />}
            trailing={null}
            onPress={removePlayer}
          />
        )}
      </View>
      {isEditingNumber && (
        <ShirtNumberSheet
          leagueId={leagueId}
          player={player}
          roster={roster}
          onClose={() => setIsEditingNumber(false)}
        />
      )}
    </Sheet>
  );
}
