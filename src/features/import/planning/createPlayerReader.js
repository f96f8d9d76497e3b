import { normalizeName } from '../../../utils/text';
import { playerNameSchema, positionSchema, shirtNumberSchema } from '../../players/playerSchema';
import { parsePlayerText } from '../../players/teamSheet/parsePlayerText';
import { createSchemaParser, memoizeByText } from '../reading/createRowReader';
import { parseListCell, parseMarkCell } from '../reading/listCells';
import { isBlankNumber } from '../reading/numberCells';

// Export appends the Player ID to an attendee whose name two players share.
const IDENTIFIED_ATTENDEE_PATTERN = /^(.+) \[(P\d+-[0-9a-z]+)\]$/i;

export function getAliasKey({ sourceId, nameKey }) {
  return `${sourceId}\n${nameKey}`;
}

/** `name` may already be a full name, which a Last Name column repeats for sorting. */
function appendLastName(name, lastName) {
  return lastName === '' || name.endsWith(` ${lastName}`) ? name : `${name} ${lastName}`;
}

function collectValues(results) {
  return results.find(({ error }) => error) ?? { value: results.map(({ value }) => value) };
}

/**
 * Collects `references`: each spelling of a player in the file, as `{key, name, nameKey, sourceId,
 * positions, shirtNumber, isGuest}`. `sourceId` is the file's Player ID, or blank.
 */
export function createPlayerReader(reader) {
  const references = [];
  const parseName = createSchemaParser(playerNameSchema);
  const parsePosition = createSchemaParser(positionSchema);
  const parsePositions = memoizeByText(text =>
    collectValues(parseListCell(text).map(parsePosition)),
  );
  const parseDigits = createSchemaParser(shirtNumberSchema);
  const parseShirtNumber = text =>
    parseDigits(isBlankNumber(text) ? '' : text.replace(/^#|\.0$/g, ''));

  const getReferenceParser = memoizeByText(playerIdText =>
    memoizeByText(nameText => {
      const { value: name, error } = parseName(nameText);
      if (error) {
        return { error };
      }
      const identity = { sourceId: playerIdText.toLowerCase(), nameKey: normalizeName(name) };
      references.push({ ...identity, key: getAliasKey(identity), name, positions: new Set() });
      return { value: references.at(-1) };
    }),
  );

  /** Returns the reference of the row's player, or undefined for an invalid name. */
  function readPlayer(row, name = reader.getText(row, 'player')) {
    const parseReference = getReferenceParser(reader.getText(row, 'playerId'));
    const lastName = reader.getText(row, 'lastName');
    const reference = reader.readField(row, 'player', () =>
      parseReference(appendLastName(name, lastName)),
    );
    if (reference) {
      reader
        .readField(row, 'positions', parsePositions)
        ?.forEach(position => reference.positions.add(position));
      reference.shirtNumber =
        reader.readField(row, 'shirtNumber', parseShirtNumber) || reference.shirtNumber;
      reference.isGuest = reader.readField(row, 'guest', parseMarkCell) || reference.isGuest;
    }
    return reference;
  }

  /** As readPlayer, for a name that is written as on a team sheet: "7 Maya Okafor (GK)". */
  function readSheetPlayer(row) {
    const { name, shirtNumber, position } = parsePlayerText(reader.getText(row, 'player'));
    const reference = readPlayer(row, name);
    if (reference) {
      reference.shirtNumber ||= shirtNumber;
      parseListCell(position).forEach(text => reference.positions.add(text));
    }
  }

  /** Returns `{value}` with the references of `names`, or `{error}`. */
  function parseAttendees(names) {
    return collectValues(
      names.map(text => {
        const [, nameText = text, playerIdText = ''] = IDENTIFIED_ATTENDEE_PATTERN.exec(text) ?? [];
        return getReferenceParser(playerIdText)(nameText);
      }),
    );
  }

  return { references, readPlayer, readSheetPlayer, parseAttendees };
}
