import { indexById } from '../../../utils/collections';
import { roundValue } from '../../../utils/numberParsing';
import { isSameName } from '../../../utils/text';
import { assertWithinLimit } from '../limits';
import { getCellText, memoizeByText } from '../reading/createRowReader';
import { createNameListParser, isAbsenceText, parseMarkCell } from '../reading/listCells';
import { isBlankNumber } from '../reading/numberCells';
import { convertDismissalText, parseValueCell } from '../reading/valueCells';
import { ATTENDANCE, LINEUP } from './choices';
import { findAttemptStatId, findStatByLocalKey, getLocalKey, isNotOutColumn } from './statHeaders';

const MADE_AND_ATTEMPTED_PATTERN = /^(\d+) ?[-–/] ?(\d+)$/;
const CLOCK_PATTERN = /^(\d+):([0-5]\d)(:00)?$/;
const DASH_PATTERN = /^[-–—]+$/;

const STORED_ABSENCE_REASON = 'Absent here, but stays in the saved game until you edit it';

export const PLAYED = 'played';
const ABSENT = 'absent';

/** Returns a function from a cell of a stat's `column` to `{value}`, its `[statId, value]` pairs. */
function createStatCellParser(column, { table, rows, league, statColumns, normalizeNumber }) {
  const { stat, header } = column;
  const attemptStatId = findAttemptStatId(league, stat.id);
  // Where a sheet marks some scores as not out, 45*, the others were out.
  const timesOutStat = getLocalKey(stat.key) === 'runs' && findStatByLocalKey(league, 'timesOut');
  const hasNotOuts =
    timesOutStat &&
    (statColumns.some(other => other.stat === timesOutStat && isNotOutColumn(other)) ||
      rows.some(row => getCellText(row, column).endsWith('*')));
  const isMinuteCount = getLocalKey(stat.key) === 'minutes' && stat.valueType !== 'duration';
  const isDismissal = getLocalKey(stat.key) === 'timesOut';

  return memoizeByText(cellText => {
    const text = isDismissal ? convertDismissalText(cellText, isNotOutColumn(column)) : cellText;
    if (text === null) {
      return { error: 'Enter how the batter was out, like bowled or not out' };
    }
    const [, made, attempted] = (attemptStatId && MADE_AND_ATTEMPTED_PATTERN.exec(text)) || [];
    if (made) {
      return {
        value: [
          [stat.id, Number(made)],
          [attemptStatId, Number(attempted)],
        ],
      };
    }
    const [, minutes, seconds] = (isMinuteCount && CLOCK_PATTERN.exec(text)) || [];
    if (minutes) {
      return { value: [[stat.id, roundValue(Number(minutes) + seconds / 60)]] };
    }
    const numberText = isAbsenceText(text)
      ? ''
      : normalizeNumber(hasNotOuts ? text.replace(/ ?\*$/, '') : text);
    const { value, error } = parseValueCell(numberText, stat, {
      unit: header,
      isExport: table.isExport,
    });
    if (error || value === null) {
      return { value: error ? undefined : [], error };
    }
    const dismissals = hasNotOuts ? [[timesOutStat.id, text.endsWith('*') ? 0 : 1]] : [];
    return { value: [[stat.id, value], ...dismissals] };
  });
}

/** Returns whether rows without a stat are absences, as those with dashes usually are. */
function askAboutEmptyLines(hasDashes, askQuestion) {
  const answer = askQuestion({
    key: hasDashes ? 'dashLines' : 'blankLines',
    text: `Some rows have ${hasDashes ? 'only dashes' : 'no stats at all'}. Did those players play?`,
    options: [
      { value: PLAYED, title: 'They played', detail: 'The game counts in their averages' },
      { value: ABSENT, title: 'They were absent' },
    ],
    defaultValue: hasDashes ? ABSENT : null,
  });
  return answer === ABSENT;
}

/**
 * Returns `readLines(game)`, which gives `{row, reference, values}` for each player in a game of
 * readGames. `values` maps stat ids to numbers. Absent players are listed as skipped.
 */
export function createLineReader(games, { statColumns, playerReader, normalizeNumber }, input) {
  const { table, columns, context, reader, askQuestion } = input;
  const rows = games.flatMap(game => game.rows);
  const parserOptions = { table, rows, league: context.league, statColumns, normalizeNumber };
  const cellParsers = statColumns.map(column => createStatCellParser(column, parserOptions));
  const attendanceColumns = columns.filter(column => column.target === ATTENDANCE);
  const playerById = indexById(context.players);
  const lineupColumns = columns.filter(column => column.target === LINEUP);
  const parseNames = createNameListParser(
    games.map(game => reader.getText(game, 'attendees')),
    table.isExport,
  );

  function readValues(row) {
    const values = {};
    statColumns.forEach((column, index) => {
      for (const [statId, value] of reader.readCell(row, column, cellParsers[index]) ?? []) {
        // A stat's own column outranks a value that another column implies.
        values[statId] = statId === column.stat.id ? value : (values[statId] ?? value);
      }
    });
    return values;
  }

  function isAbsent(row, values) {
    const numbers = Object.values(values);
    if (reader.hasField('played')) {
      const hasPlayed = reader.readField(row, 'played', parseMarkCell);
      if (!hasPlayed && reader.getText(row, 'played') !== '' && numbers.some(Boolean)) {
        reader.reportField(
          row,
          'played',
          'This player has stats in this game. Correct one or the other',
        );
      }
      return !hasPlayed && !numbers.some(Boolean);
    }
    if (table.isExport || numbers.some(Boolean)) {
      return false;
    }
    const texts = statColumns.map(column => getCellText(row, column)).filter(Boolean);
    const ownColumns = columns.filter(
      ({ target }) => !['notes', 'player', 'opponent'].includes(target),
    );
    if (
      ownColumns.some(column => isAbsenceText(getCellText(row, column))) ||
      (texts.length === 0 && isAbsenceText(reader.getText(row, 'notes')))
    ) {
      return true;
    }
    const isEmpty = statColumns.length > 0 && texts.every(text => DASH_PATTERN.test(text));
    return isEmpty && askAboutEmptyLines(texts.length > 0, askQuestion);
  }

  function isStoredAttendee(row, { storedGame }) {
    const name = `${reader.getText(row, 'player')} ${reader.getText(row, 'lastName')}`;
    const attendeeIds = [...(storedGame?.versions[0].lines.keys() ?? [])];
    return attendeeIds.some(id => isSameName(playerById.get(id).name, name));
  }

  function readLine(row, game) {
    const values = readValues(row);
    const hasValues = Object.keys(values).length > 0;
    if (!hasValues && reader.getText(row, 'player') === '') {
      return [];
    }
    if ((game.fields.isForfeit && !hasValues) || isAbsent(row, values)) {
      reader.skipRows([row], isStoredAttendee(row, game) ? STORED_ABSENCE_REASON : 'Didn’t play');
      return [];
    }
    const reference = playerReader.readPlayer(row);
    return reference ? { row, reference, values } : [];
  }

  function readNames(game, field) {
    const references = reader.readField(game, field, text => {
      const { value: names, error } = parseNames(text);
      assertWithinLimit('players in one game', names?.length ?? 0);
      return error ? { error } : playerReader.parseAttendees(names);
    });
    return references ?? [];
  }

  /** A forfeit has no attendees, so the lines that a sheet lists for one are ignored. */
  function readAttendees(game) {
    if (game.fields.isForfeit) {
      return [];
    }
    const readName = (column, name) =>
      reader.readCell(game, column, () => playerReader.parseAttendees([name])) ?? [];
    const tickedPlayers = attendanceColumns
      .filter(column => reader.readCell(game, column, parseMarkCell))
      .flatMap(column => readName(column, column.header));
    const lineupPlayers = lineupColumns
      .filter(column => !isBlankNumber(getCellText(game, column)))
      .flatMap(column => readName(column, getCellText(game, column)));
    const members = [...readNames(game, 'attendees'), ...tickedPlayers, ...lineupPlayers];
    const guests = readNames(game, 'guests').map(guest => Object.assign(guest, { isGuest: true }));
    const references = [...members, ...guests.filter(guest => !members.includes(guest))];
    return references.map(reference => ({ row: game, reference, values: {} }));
  }

  return function readLines(game) {
    assertWithinLimit('players in one game', game.rows.length);
    return reader.hasField('player')
      ? game.rows.flatMap(row => readLine(row, game))
      : readAttendees(game);
  };
}
