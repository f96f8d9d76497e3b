import { Button } from '../../../../components/Button';
import { Sheet } from '../../../../components/overlay/Sheet';
import { Key, KeyRow } from '../keys/Key';
import { createScoreEvent } from '../log/playLog';
import { BenchPanel } from './BenchPanel';
import { ClockPanel } from './ClockPanel';
import { PlayerPicker } from './PlayerPicker';
import { PlaysSheet } from './PlaysSheet';
import { StartersPanel } from './StartersPanel';

function KeeperPanel({ game, actions, onClose }) {
  function selectKeeper(playerId) {
    actions.recordEvent({ type: 'keeper', playerId });
    onClose();
  }
  return (
    <PlayerPicker
      players={game.activePlayers}
      selectedId={game.replay.state.keeperId}
      onSelect={selectKeeper}
    />
  );
}

function TeamScorePanel({ game, actions, onClose }) {
  const stepsByPoints = new Map(game.scoreSteps.map(step => [step.points, step]));
  function addStep(step) {
    actions.recordEvent(createScoreEvent('ourPoints', step));
    onClose();
  }
  return (
    <KeyRow>
      {[...stepsByPoints.values()].map(step => (
        <Key key={step.key} title={`+${step.points}`} onPress={() => addStep(step)} />
      ))}
    </KeyRow>
  );
}

function PlayersPanel({ attendance, onClose }) {
  return (
    <>
      {attendance}
      <Button title="Done" onPress={onClose} />
    </>
  );
}

function getPanel(name, { format: { keeper, substitutions } }) {
  return {
    bench: {
      Panel: BenchPanel,
      title: 'Substitute',
      subtitle: 'Tap who goes off and who comes on.',
    },
    clock: { Panel: ClockPanel, title: 'Clock' },
    keeper: {
      Panel: KeeperPanel,
      title: keeper?.label,
      subtitle: 'The opponent’s score counts against this player.',
    },
    players: { Panel: PlayersPanel, title: 'Players' },
    starters: {
      Panel: StartersPanel,
      title: 'Who starts?',
      subtitle: `Usually ${substitutions?.playersOn}. This adds minutes and plus-minus to the league’s stats.`,
    },
    teamScore: {
      Panel: TeamScorePanel,
      title: 'Add to our score',
      subtitle: 'For what no player gets, such as an own goal or extras.',
    },
  }[name];
}

/** The open sheet of the live screen. Its panels share one Sheet, so one can lead to another. */
export function LiveSheet({ name, ...props }) {
  const onClose = () => props.onOpenSheet(null);
  if (name === 'plays') {
    return <PlaysSheet {...props} onClose={onClose} />;
  }
  const { Panel, title, subtitle } = getPanel(name, props.game);
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <Panel {...props} onClose={onClose} />
    </Sheet>
  );
}
