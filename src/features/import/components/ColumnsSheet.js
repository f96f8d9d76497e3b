import { FILE_KINDS } from '../fileKinds';
import { chooseColumnTarget, CREATE, IGNORE, RESULTS } from '../planning/choices';
import { listFields } from '../planning/matchColumns';
import { formatSamples } from '../planning/planSummary';
import { MatchSheet } from './MatchSheet';

function listTargetOptions({ kind, league }) {
  const { headers, requiredFields } = FILE_KINDS[kind];
  const fieldOptions = listFields(kind, league).map(field => ({
    key: field,
    name: headers[field],
    detail: requiredFields.includes(field) ? 'Required' : undefined,
  }));
  const ignoreOption = { key: IGNORE, name: 'Not imported' };
  if (kind === 'games') {
    return [ignoreOption, ...fieldOptions];
  }
  if (kind === 'assessments') {
    const detail = 'The column’s name is the assessment';
    return [ignoreOption, { key: RESULTS, name: 'Results', detail }, ...fieldOptions];
  }
  const statOptions = league.stats.map(({ id, name, code }) => ({ key: id, name, detail: code }));
  return [ignoreOption, { key: CREATE, name: 'New stat' }, ...fieldOptions, ...statOptions];
}

export function ColumnsSheet({ plan, context, choices, onChangeChoices, onClose }) {
  const options = listTargetOptions(context);
  const matches = plan.columns.map(({ index, label, samples, target }) => ({
    key: index,
    name: label,
    detail: formatSamples(samples),
    target,
    targetName: options.find(option => option.key === target).name,
  }));
  return (
    <MatchSheet
      title="Columns"
      subtitle="Tap a column to change what it is imported as."
      matches={matches}
      listOptions={() => options}
      onSelect={(index, target) => onChangeChoices(chooseColumnTarget(choices, index, target))}
      onClose={onClose}
    />
  );
}
