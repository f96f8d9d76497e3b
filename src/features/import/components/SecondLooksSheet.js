import { formatOfferedValue } from '../../../utils/secondLooks';
import { addChoices, FIX, IGNORE, KEEP } from '../planning/choices';
import { MatchSheet } from './MatchSheet';

function listOptions({ value, suggestedValue, definition }) {
  return [
    {
      value: KEEP,
      title: `Keep ${value === null ? 'blank' : formatOfferedValue(value, definition)}`,
    },
    suggestedValue !== null && {
      value: FIX,
      title: `Use ${formatOfferedValue(suggestedValue, definition)}`,
    },
    value !== null && { value: IGNORE, title: 'Leave out' },
  ].filter(Boolean);
}

/** Lists the values that are probably mistyped. Confirming keeps those that the user left alone. */
export function SecondLooksSheet({ plan, choices, onChangeChoices, onClose }) {
  const matches = plan.secondLooks.map(look => {
    const target = choices.secondLooks[look.key] ?? KEEP;
    const targetName = listOptions(look).find(option => option.value === target)?.title;
    return { ...look, detail: `${look.detail}. ${look.message}`, target, targetName };
  });
  const chooseTargets = entries =>
    onChangeChoices(addChoices(choices, 'secondLooks', Object.fromEntries(entries)));
  return (
    <MatchSheet
      title="Unusual values"
      subtitle="Tap one to fix it or leave it out."
      matches={matches}
      listOptions={listOptions}
      onSelect={(key, target) => chooseTargets([[key, target]])}
      onDone={() => chooseTargets(matches.map(({ key, target }) => [key, target]))}
      onClose={onClose}
    />
  );
}
