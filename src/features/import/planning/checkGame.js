import { describeSecondLook, findSecondLooks } from '../../../utils/secondLooks';
import { findGameErrors } from '../../games/findGameErrors';
import { findBlankWholes, findDerivedMismatches } from '../../sports/lineChecks';
import { resolveSecondLook } from './choices';
import { expandLines } from './reviseGame';

/** Returns `{playerId, definition, value, suggestedValue, message}` for the doubtful new values. */
function findUnusualValues(lines, storedLines, { league, statById, statColumns }) {
  const entries = [...lines].flatMap(([playerId, values]) =>
    Object.keys(values).map(statId => ({
      playerId,
      value: values[statId],
      definition: statById.get(Number(statId)),
    })),
  );
  const looks = findSecondLooks(entries, { isGame: true })
    .filter(
      ({ playerId, definition, value }) => storedLines?.get(playerId)?.[definition.id] !== value,
    )
    .map(look => ({ ...look, message: describeSecondLook(look) }));
  for (const [playerId, values] of lines) {
    const storedLine = storedLines?.get(playerId) ?? {};
    if (Object.keys(values).some(statId => values[statId] !== storedLine[statId])) {
      const line = { ...storedLine, ...values };
      const findings = [...findBlankWholes(league, line), ...findDerivedMismatches(league, line)];
      for (const { statId, value, message } of findings.filter(finding =>
        statColumns.some(({ stat }) => stat.id === finding.statId),
      )) {
        looks.push({
          playerId,
          definition: statById.get(statId),
          value: line[statId] ?? null,
          suggestedValue: value,
          message,
        });
      }
    }
  }
  return looks;
}

/** Returns the second looks of `game`, one for each cell, and applies the user's choices to its lines. */
export function resolveUnusualValues({ storedGame, lines, rowByPlayerId }, input) {
  const looks = findUnusualValues(lines, storedGame?.versions[0].lines, input).map(look => ({
    ...look,
    key: `${rowByPlayerId.get(look.playerId).number} ${look.definition.name}`,
    name: `${input.playerById.get(look.playerId).name}, ${look.definition.name}`,
  }));
  const distinctLooks = [...new Map(looks.map(look => [look.key, look])).values()];
  for (const look of distinctLooks) {
    const values = lines.get(look.playerId);
    const value = resolveSecondLook(look, input.choices);
    if (value === null) {
      delete values[look.definition.id];
    } else {
      values[look.definition.id] = value;
    }
  }
  return distinctLooks;
}

/** An export can hold a game from before the app checked a rule, which must still be able to move. */
function askAboutBrokenRules(message, askQuestion) {
  const answer = askQuestion({
    key: 'brokenRules',
    text: `Some figures in this export don’t add up. ${message}. What should happen to them?`,
    options: [
      {
        value: 'keep',
        title: 'Import them as they are',
        detail: 'Analysis lists them for you to fix',
      },
      { value: 'report', title: 'List them as bad rows' },
    ],
  });
  return answer === 'report';
}

/** Reports what the game editor would refuse in `version`, which `game` would become. */
export function checkGame(game, version, { table, league, statColumns, reader, askQuestion }) {
  const current = game.storedGame && expandLines(game.storedGame.versions[0]);
  const errors = findGameErrors(expandLines(version), league, current).filter(
    ({ field, message }) =>
      !table.isExport || field === 'attendeeIds' || askAboutBrokenRules(message, askQuestion),
  );
  for (const { field, playerId, statId, message } of errors) {
    if (field === 'statValues') {
      const column = statColumns.find(({ stat }) => stat.id === statId);
      reader.reportCell(game.rowByPlayerId.get(playerId) ?? game, column, message);
    } else {
      reader.reportField(game, field === 'attendeeIds' ? 'result' : field, message);
    }
  }
}
