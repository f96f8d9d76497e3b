import { normalizeName } from '../../../utils/text';
import { formatScore, RESULT_LABELS } from '../../games/gameOutcome';
import { createGameSchema, parseGameFields } from '../../games/gameSchema';
import { playerNameSchema } from '../../players/playerSchema';
import { createSchemaParser, memoizeByText, validateInput } from '../reading/createRowReader';
import { areNamesCommaSeparated, isCommaSeparated, parseListCell } from '../reading/listCells';
import { createPlayerReference } from './matchPlayers';
import { readOutcome } from './readOutcome';

// Export appends the Player ID to a name that two players share.
const IDENTIFIED_ATTENDEE_PATTERN = /^(.+) \[(P\d+-[0-9a-z]+)\]$/i;

function createAttendeesParser(columnTexts) {
  const areCommasAllowed = areNamesCommaSeparated(columnTexts);
  const parseName = createSchemaParser(playerNameSchema);
  const parseAttendee = memoizeByText(text => {
    const [, nameText = text, playerIdText = ''] = IDENTIFIED_ATTENDEE_PATTERN.exec(text) ?? [];
    const { value, error } = parseName(nameText);
    return error ? { error } : { value: createPlayerReference(value, playerIdText) };
  });
  return function parseAttendees(text) {
    if (isCommaSeparated(text) && !areCommasAllowed) {
      return { error: 'Put a semicolon after each name, not a comma' };
    }
    const attendees = parseListCell(text).map(parseAttendee);
    return attendees.find(({ error }) => error) ?? { value: attendees.map(({ value }) => value) };
  };
}

function readGameFields(row, reader, { schema, scoreOrder }) {
  const date = reader.readDate(row);
  const outcome = readOutcome(row, reader, scoreOrder);
  if (date === undefined || outcome === undefined) {
    return undefined;
  }
  const { value, error, path } = validateInput(schema, {
    ...outcome,
    date,
    opponent: reader.getText(row, 'opponent'),
    venue: reader.getText(row, 'venue'),
    notes: reader.getText(row, 'notes'),
  });
  if (error) {
    reader.reportField(row, path, error);
    return undefined;
  }
  const fields = parseGameFields(value);
  if (outcome.result !== '' && outcome.result !== fields.result) {
    const resultLabel = RESULT_LABELS[fields.result].toLowerCase();
    reader.reportField(row, 'result', `The score ${formatScore(fields)} is a ${resultLabel}`);
  }
  return fields;
}

function checkSingleLeague(rows, reader) {
  const namedRows = rows.filter(row => reader.getText(row, 'league') !== '');
  const getLeagueKey = row => normalizeName(reader.getText(row, 'league'));
  const otherRow = namedRows.find(row => getLeagueKey(row) !== getLeagueKey(namedRows[0]));
  if (otherRow) {
    reader.reportField(
      otherRow,
      'league',
      `Row ${namedRows[0].number} is in another league. Import one league at a time, or don’t import this column`,
    );
  }
}

/** Returns `{row, gameId, fields, attendees}` for each valid row, checked as the game editor does. */
export function readGameRows(rows, reader, { league, clock, scoreOrder }) {
  const schema = createGameSchema({ clock, hasScores: league.sport.scoreUnit !== null });
  const parseAttendees = createAttendeesParser(rows.map(row => reader.getText(row, 'attendees')));
  checkSingleLeague(rows, reader);
  return rows
    .map(row => ({
      row,
      gameId: reader.getText(row, 'gameId'),
      fields: readGameFields(row, reader, { schema, scoreOrder }),
      attendees: reader.readField(row, 'attendees', parseAttendees),
    }))
    .filter(({ fields, attendees }) => fields && attendees);
}
