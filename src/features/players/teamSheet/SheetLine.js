import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Chip, ChipGroup } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme';
import { joinDetails, joinNames } from '../../../utils/text';
import { PlayerAvatar } from '../components/PlayerAvatar';
import { formatShirtNumber } from '../displayNames';
import { NEW_PLAYER } from './reviewTeamSheet';
import { SheetLineEditor } from './SheetLineEditor';

function describeMatch({ player, shirtNumber, isLikelyMatch }) {
  const isRenumbered = player.shirtNumber && shirtNumber && player.shirtNumber !== shirtNumber;
  return joinDetails(
    isLikelyMatch && `Same as ${player.name}`,
    player.isOnRoster ? 'Already on this roster' : 'Already in Players',
    isRenumbered && `was ${formatShirtNumber(player)}`,
  );
}

function describeOmission({ isHeading, isAbsent }) {
  if (isHeading) {
    return 'Not a name, left out';
  }
  return isAbsent ? 'Not playing, left out' : 'Left out';
}

/** Returns the `text` that says what saving does with `line`, and its `color`. */
function describeStatus(line) {
  if (line.isDropped) {
    return { text: describeOmission(line), color: 'textSecondary' };
  }
  if (line.choice === undefined) {
    return {
      text: joinDetails(line.isLikelyMatch && 'Likely duplicate', line.error),
      color: 'warning',
    };
  }
  if (line.error) {
    return { text: line.error, color: 'error' };
  }
  return line.player
    ? { text: describeMatch(line), color: 'textSecondary' }
    : { text: 'New player', color: 'success' };
}

function CandidateChips({ line, onCorrect }) {
  const options = [
    ...line.candidates.map(player => ({ choice: player.id, title: player.displayName })),
    { choice: NEW_PLAYER, title: 'Someone new' },
  ];
  return (
    <ChipGroup>
      {options.map(({ choice, title }) => (
        <Chip
          key={choice}
          role="radio"
          title={title}
          label={`${line.name} is ${title}`}
          isSelected={choice === line.choice}
          onPress={() => onCorrect({ choice })}
        />
      ))}
    </ChipGroup>
  );
}

/** One line of reviewTeamSheet. `onCorrect` receives the fields that the user changed. */
export function SheetLine({ line, numberWarning, isEditing, onToggleEditing, onCorrect }) {
  const { name, position, isDropped } = line;
  const status = describeStatus(line);
  const isEditorShown = isEditing && !isDropped;
  const isChoiceShown =
    !isDropped &&
    line.candidates.length > 0 &&
    (isEditing || line.isLikelyMatch || line.candidates.length > 1 || !line.player);
  const isSplitShown = Boolean(line.parts) && !isDropped && !line.player;

  return (
    <View style={(isChoiceShown || isSplitShown) && styles.withChips}>
      <View style={styles.row}>
        <View
          accessible
          aria-label={joinDetails(
            formatShirtNumber(line),
            name,
            position,
            status.text,
            numberWarning,
          )}
          role="group"
          style={[styles.row, styles.summary]}
        >
          <PlayerAvatar
            player={line}
            icon={line.isHeading && isDropped && 'format-title'}
            style={isDropped && styles.droppedAvatar}
          />
          <View style={styles.texts}>
            <AppText
              variant="bodyStrong"
              color={isDropped ? 'textSecondary' : 'text'}
              numberOfLines={2}
            >
              {name}
              <AppText variant="detail" color="textSecondary">
                {position && `  ${position}`}
              </AppText>
            </AppText>
            <AppText variant="detail" color={status.color}>
              {status.text}
            </AppText>
            {numberWarning && (
              <AppText variant="detail" color="warning">
                {numberWarning}
              </AppText>
            )}
          </View>
        </View>
        {!isDropped && (
          <IconButton
            variant="plain"
            icon={isEditing ? 'check' : 'pencil-outline'}
            label={isEditing ? `Finish ${name}` : `Edit ${name}`}
            onPress={onToggleEditing}
          />
        )}
        <IconButton
          variant="plain"
          icon={isDropped ? 'plus' : 'close'}
          label={isDropped ? `Keep ${name}` : `Drop ${name}`}
          onPress={() => onCorrect({ isDropped: !isDropped })}
        />
      </View>
      {isEditorShown && <SheetLineEditor line={line} onCorrect={onCorrect} />}
      {isChoiceShown && <CandidateChips line={line} onCorrect={onCorrect} />}
      {isSplitShown && (
        <ChipGroup>
          <Chip
            icon="call-split"
            title={`Two players: ${joinNames(line.parts.map(part => part.name))}`}
            onPress={() => onCorrect({ isSplit: true })}
          />
        </ChipGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  summary: { flex: 1, gap: spacing.md, paddingVertical: spacing.sm },
  withChips: { paddingBottom: spacing.sm },
  texts: { flex: 1 },
  droppedAvatar: { opacity: 0.5 },
});
