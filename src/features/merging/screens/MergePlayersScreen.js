import { QueryState } from '../../../components/QueryState';
import { useGetPlayerQuery, useGetPlayersQuery } from '../../players/playersApi';
import { DuplicatePicker } from '../components/DuplicatePicker';
import { MergeForm } from '../components/MergeForm';
import { useGetMergePreviewQuery } from '../mergingApi';

const SCREEN_TITLE = 'Merge players';

function PickerStep({ keptId, onSelect }) {
  return (
    <QueryState
      queries={[useGetPlayerQuery(keptId), useGetPlayersQuery()]}
      screenTitle={SCREEN_TITLE}
    >
      {(player, players) => (
        <DuplicatePicker
          title={SCREEN_TITLE}
          player={player}
          players={players}
          onSelect={onSelect}
        />
      )}
    </QueryState>
  );
}

function PreviewStep({ keptId, removedId, onKeep }) {
  const queries = [useGetMergePreviewQuery({ keptId, removedId }), useGetPlayersQuery()];
  return (
    <QueryState queries={queries} screenTitle={SCREEN_TITLE}>
      {(preview, players) => (
        <MergeForm title={SCREEN_TITLE} preview={preview} players={players} onKeep={onKeep} />
      )}
    </QueryState>
  );
}

/** Merges player `removedId` into `keptId`. Without `removedId`, it first asks for that player. */
export function MergePlayersScreen({ navigation, route }) {
  const { keptId, removedId } = route.params;

  function keepPlayer(playerId) {
    if (playerId !== keptId) {
      navigation.setParams({ keptId: removedId, removedId: keptId });
    }
  }

  return removedId ? (
    <PreviewStep keptId={keptId} removedId={removedId} onKeep={keepPlayer} />
  ) : (
    <PickerStep
      keptId={keptId}
      onSelect={playerId => navigation.setParams({ removedId: playerId })}
    />
  );
}
