import { FILE_KINDS } from '../fileKinds';
import {
  ATTENDANCE,
  chooseColumnTarget,
  CREATE,
  IGNORE,
  LINEUP,
  RESULTS,
} from '../planning/choices';
import { listFields } from '../planning/matchColumns';
import { formatSamples } from '../planning/planSummary';
import { MatchSheet } from './MatchSheet';

const EXTRA_OPTIONS = {
  roster: [],
  games: [
    { value: CREATE, title: 'New stat' },
    { value: ATTENDANCE, title: 'A player’s games', detail: 'The column’s name is the player' },
    { value: LINEUP, title: 'One of the line-up', detail: 'Each cell is a player’s name' },
  ],
  assessments: [
    { value: RESULTS, title: 'Results', detail: 'The column’s name is the assessment' },
  ],
};

export function ColumnsSheet({ plan: { context, columns }, choices, onChangeChoices, onClose }) {
  const { kind, league } = context;
  const stats = kind === 'games' ? league.stats : [];
  const options = [
    { value: IGNORE, title: 'Not imported' },
    ...EXTRA_OPTIONS[kind],
    ...listFields(context).map(field => ({ value: field, title: FILE_KINDS[kind].headers[field] })),
    ...stats.map(({ id, name, code }) => ({ value: id, title: name, detail: code })),
  ];
  const matches = columns.map(({ index, label, samples, target, isComputed }) => ({
    key: index,
    name: label,
    detail: formatSamples(samples),
    target,
    targetName: isComputed
      ? 'Worked out by the app'
      : options.find(option => option.value === target).title,
  }));
  return (
    <MatchSheet
      title="Columns"
      subtitle="Tap a column to change what it is imported as. Your choice is remembered."
      matches={matches}
      listOptions={() => options}
      onSelect={(index, target) => onChangeChoices(chooseColumnTarget(choices, index, target))}
      onClose={onClose}
    />
  );
}
