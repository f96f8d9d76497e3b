import { normalizeName } from '../../../utils/text';
import { formatScore, RESULT_LABELS } from '../../games/gameRecord';
import { createGameSchema, parseGameFields } from '../../games/gameSchema';
import { playerNameSchema } from '../../players/playerSchema';
import { createSchemaParser, memoizeByText, validateInput } from '../reading/createRowReader';
import { isCommaSeparated, parseListCell } from '../reading/listCells';
import { createPlayerReference } from './matchPlayers';

const RESULT_PATTERNS = {
  W: /^(w|win|won)$/i,
  L: /^(l|loss|lost|lose)$/i,
  D: /^(d|draw|drawn|drew|t|tie|tied)$/i,
};

// Export appends the Player ID to a name that two players share.
const IDENTIFIED_ATTENDEE_PATTERN = /^(.+) \[(P\d+-[0-9a-z]+)\]$/i;

function parseResult(text) {
  const value = Object.keys(RESULT_PATTERNS).find(result => RESULT_PATTERNS[result].test(text));
  return value || text === '' ? { value: value ?? '' } : { error: 'Enter W, L or D' };
}

function createAttendeesParser() {
  const parseName = createSchemaParser(playerNameSchema);
  const parseAttendee = memoizeByText(text => {
    const [, nameText = text, playerIdText = ''] = IDENTIFIED_ATTENDEE_PATTERN.exec(text) ?? [];
    const { value, error } = parseName(nameText);
    return error ? { error } : { value: createPlayerReference(value, playerIdText) };
  });
  return function parseAttendees(text) {
    // "Lee, Sam" is one player or two.
    if (isCommaSeparated(text)) {
      return { error: 'Put a semicolon after each name, not a comma' };
    }
    const attendees = parseListCell(text).map(parseAttendee);
    return attendees.find(({ error }) => error) ?? { value: attendees.map(({ value }) => value) };
  };
}

function readGameFields(row, reader, schema) {
  const date = reader.readDate(row);
  const statedResult = reader.readField(row, 'result', parseResult);
  if (date === undefined || statedResult === undefined) {
    return undefined;
  }
  const { value, error, path } = validateInput(schema, {
    date,
    result: statedResult,
    opponent: reader.getText(row, 'opponent'),
    venue: reader.getText(row, 'venue'),
    notes: reader.getText(row, 'notes'),
    ourScore: reader.getNumberText(row, 'ourScore'),
    theirScore: reader.getNumberText(row, 'theirScore'),
  });
  if (error) {
    reader.reportField(row, path, error);
    return undefined;
  }
  const fields = parseGameFields(value);
  if (statedResult !== '' && statedResult !== fields.result) {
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
      `Row ${namedRows[0].number} is in another league. Import one league at a time, or don't import this column`,
    );
  }
}

/** Returns `{row, gameId, fields, attendees}` for each valid row, checked as the game editor does. */
export function readGameRows(rows, reader, { league, clock }) {
  const schema = createGameSchema({ clock, hasScores: league.sport.scoreUnit !== null });
  const parseAttendees = createAttendeesParser();
  checkSingleLeague(rows, reader);
  return rows
    .map(row => ({
      row,
      gameId: reader.getText(row, 'gameId'),
      fields: readGameFields(row, reader, schema),
      attendees: reader.readField(row, 'attendees', parseAttendees),
    }))
    .filter(({ fields, attendees }) => fields && attendees);
}
