import { createStatSchema } from '../../sports/statSchema';
import { suggestStatCode } from '../../sports/suggestStatCode';
import { validateInput } from '../reading/createRowReader';
import { CREATE } from './choices';

function suggestValueType(texts) {
  if (texts.some(text => text.includes(':'))) {
    return 'duration';
  }
  return texts.some(text => /\.0*[1-9]/.test(text)) ? 'measurement' : 'count';
}

function defineStat(column, stats, { rows, reader, context, choices }) {
  const nameSchema = createStatSchema(stats).fields.name;
  const { value: name = column.label, error } = validateInput(nameSchema, column.header);
  if (error) {
    reader.reportColumn(column, `${error}. Rename this column in the file, or don’t import it`);
  }
  const definitionKey = `stat ${column.index}`;
  const valueType = suggestValueType(reader.listNumberTexts(rows, column));
  return {
    id: context.nextIds.stat + stats.length - context.league.stats.length,
    leagueId: context.league.id,
    definitionKey,
    name,
    code: suggestStatCode(
      name,
      stats.map(stat => stat.code),
    ),
    samples: column.samples,
    valueType,
    higherIsBetter: valueType !== 'duration',
    isScoring: false,
    ...choices.definitions[definitionKey],
  };
}

/** Returns `statColumns`, each with its stored or new `stat`, and the `newStats` among them. */
export function defineStats(columns, input) {
  const storedStats = input.context.league.stats;
  const stats = [...storedStats];
  const statColumns = columns.map(column => {
    if (column.target !== CREATE) {
      return { ...column, stat: storedStats.find(stat => stat.id === column.target) };
    }
    stats.push(defineStat(column, stats, input));
    return { ...column, stat: stats.at(-1) };
  });
  return { statColumns, newStats: stats.slice(storedStats.length) };
}
