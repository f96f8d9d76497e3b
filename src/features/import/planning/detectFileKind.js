import { listNamedFields } from '../fileKinds';
import { isMeasuredColumn, listSamples } from '../reading/columnSamples';
import { isBuiltInTypeHeader } from './matchTypes';

// A roster often lists these, which alone do not make it a testing day.
const BODY_MEASUREMENT_PATTERN = /^([hw]eight|[hw]t\b)/i;

/** Returns the key in FILE_KINDS that `table` suggests. */
export function detectFileKind({ headers, rows }) {
  const fields = new Set(headers.flatMap(listNamedFields));
  if (['gameId', 'opponent', 'homeTeam'].some(field => fields.has(field))) {
    return 'games';
  }
  const columns = headers
    .map((header, index) => ({ header, samples: listSamples(rows, index) }))
    .filter(({ header }) => fields.has('date') || !BODY_MEASUREMENT_PATTERN.test(header));
  const hasResults = columns.some(({ header }) => isBuiltInTypeHeader(header));
  if (hasResults || fields.has('assessment') || fields.has('value')) {
    return 'assessments';
  }
  const hasOnlyPlayers = !fields.has('date') && !columns.some(isMeasuredColumn);
  return fields.has('player') && hasOnlyPlayers ? 'roster' : 'games';
}
