import { createStatSchema } from '../../sports/statSchema';
import { suggestStatCode } from '../../sports/suggestStatCode';
import { assertWithinLimit } from '../limits';
import { getCellText, validateInput } from '../reading/createRowReader';
import { CREATE } from './choices';
import { isStatColumn } from './matchColumns';

function suggestValueType(texts, normalizeNumber) {
  if (texts.some(text => text.includes(':'))) {
    return 'duration';
  }
  return texts.some(text => /\.0*[1-9]/.test(normalizeNumber(text))) ? 'measurement' : 'count';
}

function defineStat(column, stats, { table, reader, context, choices, normalizeNumber }) {
  const nameSchema = createStatSchema(stats).fields.name;
  const { value: name = column.label, error } = validateInput(nameSchema, column.header);
  if (error) {
    reader.reportColumn(column, `${error}. Rename this column in the file, or don’t import it`);
  }
  const definitionKey = `stat ${column.index}`;
  const texts = new Set(table.rows.map(row => getCellText(row, column)));
  const valueType = suggestValueType([...texts], normalizeNumber);
  const stat = {
    id: context.nextIds.StatDef + stats.length - context.league.stats.length,
    leagueId: context.league.id,
    definitionKey,
    name,
    code: suggestStatCode(
      name,
      stats.map(other => other.code),
    ),
    samples: column.samples,
    valueType,
    direction: valueType === 'duration' ? 'lower' : 'higher',
    isScoring: false,
    isEnabled: true,
    ...choices.definitions[definitionKey],
  };
  return {
    ...stat,
    higherIsBetter: stat.direction === 'higher',
    notation: stat.valueType === 'duration' ? 'minutes' : null,
  };
}

/** Returns `statColumns`, each with its stored or new `stat`, and the `newStats` among them. */
export async function defineStats(input) {
  const storedStats = input.context.league.stats;
  const stats = [...storedStats];
  const statColumns = [];
  assertWithinLimit('new stats', input.columns.filter(({ target }) => target === CREATE).length);
  for (const column of input.columns.filter(isStatColumn)) {
    if (column.target === CREATE) {
      await input.clock.yieldToEventLoop();
      stats.push(defineStat(column, stats, input));
    }
    statColumns.push({
      ...column,
      stat: stats.find(stat => stat.id === column.target) ?? stats.at(-1),
    });
  }
  return { statColumns, newStats: stats.slice(storedStats.length) };
}
