import { useState } from 'react';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { SectionHeading } from '../../../../components/SectionHeading';
import { PlayerGrid } from '../keys/PlayerKeys';
import { formatClockTime } from '../log/gameClock';
import { computePlayingTimes } from '../log/playingTimes';
import { useClockTime } from '../useClockTime';

const SECOND_MS = 1000;

/** Who is on and who is not, with their time so far. A tap on one of each swaps them. */
export function BenchPanel({ game, actions, onOpenSheet, onClose }) {
  const { lineup, attendees, activePlayers } = game;
  const [selectedPlayer, setSelectedPlayer] = useState(null);
  const clockTime = useClockTime(game.log.clock);
  const secondsById = computePlayingTimes(
    game.replay,
    clockTime - (clockTime % SECOND_MS),
    SECOND_MS,
  );
  const getSlotIndex = player => lineup.findIndex(other => other?.id === player.id);
  const isOn = player => getSlotIndex(player) !== -1;
  const benchPlayers = attendees.filter(player => !isOn(player));

  /** Either player can be null, to play short or to fill an empty slot. */
  function swapPlayers(offPlayer, onPlayer) {
    const slotIndex = offPlayer ? getSlotIndex(offPlayer) : [...lineup, null].indexOf(null);
    actions.recordEvent({ type: 'substitution', slotIndex, playerId: onPlayer?.id ?? null });
    setSelectedPlayer(null);
  }

  function pressPlayer(player) {
    if (selectedPlayer && isOn(selectedPlayer) !== isOn(player)) {
      const pair = [selectedPlayer, player];
      swapPlayers(...(isOn(selectedPlayer) ? pair : pair.reverse()));
    } else {
      setSelectedPlayer(player.id === selectedPlayer?.id ? null : player);
    }
  }

  function getKeyProps(player) {
    const playingTime = Math.max(0, secondsById.get(player.id) ?? 0) * SECOND_MS;
    return {
      role: 'checkbox',
      caption: clockTime > 0 && formatClockTime(playingTime),
      isSelected: player.id === selectedPlayer?.id,
      isTarget: selectedPlayer !== null && isOn(selectedPlayer) !== isOn(player),
    };
  }

  const selectedSide = selectedPlayer && (isOn(selectedPlayer) ? 'on' : 'bench');
  const onAction =
    selectedSide === 'bench'
      ? { title: 'On, for nobody', onPress: () => swapPlayers(null, selectedPlayer) }
      : { title: 'Edit starters', onPress: () => onOpenSheet('starters') };
  const benchAction =
    selectedSide === 'on'
      ? { title: 'Off, with no sub', onPress: () => swapPlayers(selectedPlayer, null) }
      : { title: 'Players', onPress: () => onOpenSheet('players') };

  return (
    <>
      <SectionHeading title={`On · ${activePlayers.length}`}>
        <Button variant="text" {...onAction} />
      </SectionHeading>
      <PlayerGrid players={activePlayers} getKeyProps={getKeyProps} onPress={pressPlayer} />
      <SectionHeading title={`Bench · ${benchPlayers.length}`}>
        <Button variant="text" {...benchAction} />
      </SectionHeading>
      {benchPlayers.length === 0 && <AppText color="textSecondary">Everyone is on.</AppText>}
      <PlayerGrid
        isCompact
        players={benchPlayers}
        getKeyProps={getKeyProps}
        onPress={pressPlayer}
      />
      <Button title="Done" onPress={onClose} />
    </>
  );
}
