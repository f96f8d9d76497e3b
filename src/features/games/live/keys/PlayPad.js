import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { SegmentedControl } from '../../../../components/SegmentedControl';
import { spacing } from '../../../../theme';
import { groupBy } from '../../../../utils/collections';
import { BLANK_TEXT, formatValue } from '../../../../utils/numberFormatting';
import { addDerivedValues } from '../../../sports/lineValues';
import { parseLine } from '../log/parseLine';
import { KEY_GAP } from './Key';
import { PlayerGrid } from './PlayerKeys';
import { PlayKeys } from './PlayKeys';
import { usePlayEntry } from './usePlayEntry';

/** Returns the `caption` ("12 PTS") and `captionLabel` of the first stat that `play` changes. */
function describePlayerTotal(player, play, { league, values }) {
  const stat = league.stats.find(({ id }) => id === play.effects[0].statId);
  const line = parseLine(values.cells, player.id, league);
  const value = addDerivedValues(league, line)[stat.id] ?? null;
  return {
    caption: value === null ? BLANK_TEXT : `${formatValue(value, stat)} ${stat.code}`,
    captionLabel: `${stat.name}: ${formatValue(value ?? 0, stat)}`,
  };
}

function getPrompt({ selectedPlay, openPart }) {
  if (selectedPlay) {
    return `${selectedPlay.label} · who?`;
  }
  return openPart ? `${openPart.label}? Optional` : 'Players';
}

function getPadAction({ isTracked, format, attendees }, entry, onOpenSheet) {
  if (entry.selectedPlay?.ourPoints > 0) {
    return {
      title: 'No player',
      icon: 'account-off-outline',
      onPress: () => entry.creditPlayer(null),
    };
  }
  if (isTracked) {
    return { title: 'Substitute', icon: 'swap-vertical', onPress: () => onOpenSheet('bench') };
  }
  return format.substitutions && attendees.length > 0
    ? { title: 'Pick starters', icon: 'swap-vertical', onPress: () => onOpenSheet('starters') }
    : {
        title: 'Who’s playing',
        icon: 'account-edit-outline',
        onPress: () => onOpenSheet('players'),
      };
}

/** The plays, and under them the players who are on. */
export function PlayPad({ game, actions, onOpenSheet }) {
  const entry = usePlayEntry(game, actions);
  const playsByGroup = useMemo(() => groupBy(game.plays, play => play.group), [game.plays]);
  const groups = [...playsByGroup.keys()];
  const [group, setGroup] = useState(groups[0]);
  const plays = playsByGroup.get(group) ?? playsByGroup.get(groups[0]);
  if (!plays) {
    return null;
  }
  const isWaiting = Boolean(entry.selectedPlay || entry.openPart);

  function changeGroup(nextGroup) {
    entry.selectPlay(null);
    setGroup(nextGroup);
  }

  return (
    <>
      {groups.length > 1 && (
        <SegmentedControl
          options={groups.map(name => ({ value: name, label: name }))}
          value={group}
          onChange={changeGroup}
        />
      )}
      <PlayKeys plays={plays} selectedPlay={entry.selectedPlay} onSelect={entry.selectPlay} />
      <View style={styles.prompt}>
        <AppText
          variant="overline"
          color={isWaiting ? 'text' : 'textSecondary'}
          numberOfLines={2}
          style={styles.promptText}
        >
          {getPrompt(entry)}
        </AppText>
        <Button variant="text" {...getPadAction(game, entry, onOpenSheet)} />
      </View>
      {game.activePlayers.length === 0 && (
        <AppText variant="label" color="textSecondary">
          Nobody is on. Choose players to record their stats.
        </AppText>
      )}
      <PlayerGrid
        players={game.activePlayers}
        getKeyProps={player => ({
          ...describePlayerTotal(player, entry.selectedPlay ?? plays[0], game),
          isTarget: entry.canCredit(player.id),
          disabled: !entry.canCredit(player.id),
        })}
        onPress={player => entry.creditPlayer(player.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  prompt: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm, marginVertical: -KEY_GAP },
  promptText: { flex: 1 },
});
