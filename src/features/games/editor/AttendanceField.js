import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { SectionHeading } from '../../../components/SectionHeading';
import { useMountedItems } from '../../../hooks/useMountedItems';
import { spacing } from '../../../theme';
import { toggleItem } from '../../../utils/collections';
import { AddPlayersSheet } from '../../leagues/components/AddPlayersSheet';
import { formatShirtNumber } from '../../players/displayNames';

// More chips than fit below the details of a game.
const INITIAL_CHIP_COUNT = 16;

/** "#7 Maya" or "Noah (guest)". A display name may already end in the number. */
function formatChipText(player, name) {
  const number = formatShirtNumber(player);
  return [
    number && !name.endsWith(number) && number,
    name,
    player.status && `(${player.status.toLowerCase()})`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** The checklist of `players` who can attend, with its shortcuts and the late-arrival sheet. */
export const AttendanceField = memo(function AttendanceFieldView({
  form,
  leagueId,
  players,
  previousAttendeeIds,
}) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const attendeeIds = useWatch({ control: form.control, name: 'attendeeIds' });
  const mountedPlayers = useMountedItems(players, INITIAL_CHIP_COUNT);
  const playerIds = players.map(player => player.id);
  const attendeeCount = playerIds.filter(id => attendeeIds.includes(id)).length;
  const lineupIds = playerIds.filter(id => previousAttendeeIds.includes(id));
  const isEveryoneChecked = attendeeCount === players.length;

  function setAttendeeIds(ids) {
    form.setValue('attendeeIds', ids, { shouldDirty: true });
  }

  function openSheet() {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <View>
      {players.length === 0 ? (
        <View style={styles.emptyRoster}>
          <SectionHeading title="Who played" />
          <AppText variant="label" color="textSecondary">
            No one is on the active roster yet. Add your players to track who played and their
            stats.
          </AppText>
          <Button title="Add players" icon="plus" variant="dashed" onPress={openSheet} />
        </View>
      ) : (
        <>
          <SectionHeading title={`Who played · ${attendeeCount} of ${players.length}`} />
          <View style={styles.shortcuts}>
            {lineupIds.length > 0 && (
              <Button
                title="Same as last game"
                icon="history"
                variant="text"
                onPress={() => setAttendeeIds(lineupIds)}
              />
            )}
            <Button
              title={isEveryoneChecked ? 'Untick all' : 'Everyone'}
              icon={isEveryoneChecked ? 'close' : 'check-all'}
              variant="text"
              onPress={() => setAttendeeIds(isEveryoneChecked ? [] : playerIds)}
            />
          </View>
          <ChipGroup>
            {mountedPlayers.map(player => (
              <Chip
                key={player.id}
                role="checkbox"
                title={formatChipText(player, player.shortName)}
                label={formatChipText(player, player.name)}
                isSelected={attendeeIds.includes(player.id)}
                onPress={() => setAttendeeIds(toggleItem(attendeeIds, player.id))}
              />
            ))}
            <Chip title="Add player" icon="plus" onPress={openSheet} />
          </ChipGroup>
        </>
      )}
      {isSheetVisible && (
        <AddPlayersSheet
          leagueId={leagueId}
          isForGame
          onClose={() => setIsSheetVisible(false)}
          onAdded={addedIds => setAttendeeIds([...new Set([...attendeeIds, ...addedIds])])}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  emptyRoster: { gap: spacing.md },
  shortcuts: { columnGap: spacing.xl, flexDirection: 'row', flexWrap: 'wrap' },
});
