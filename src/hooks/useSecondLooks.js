import { useConfirm } from '../components/overlay/OverlayProvider';
import { formatValueInput } from '../utils/numberFormatting';
import { describeSecondLook, formatOfferedValue } from '../utils/secondLooks';

/**
 * Converts a result of findSecondLooks to a question. `onChangeText` receives the input text of
 * the fix. The fix of a zero is a blank, unless the value `isRequired`.
 */
export function createSecondLookQuestion(look, { title, isRequired, onChangeText, onEdit }) {
  const { value, definition, reason, suggestedValue } = look;
  const question = {
    title,
    message: describeSecondLook(look),
    keepLabel: `Keep ${formatOfferedValue(value, definition)}`,
    onFix: () => onChangeText(formatValueInput(suggestedValue, definition)),
    onEdit,
  };
  if (suggestedValue !== null) {
    return { ...question, fixLabel: `Use ${formatOfferedValue(suggestedValue, definition)}` };
  }
  return reason === 'zero' && !isRequired ? { ...question, fixLabel: 'Leave it blank' } : question;
}

function createDialog({ title, message, fixLabel, keepLabel = 'Keep as it is' }, remainingCount) {
  const alternatives = [
    fixLabel && { label: keepLabel, answer: 'keep' },
    remainingCount > 2 && { label: `Keep all ${remainingCount} as typed`, answer: 'keepAll' },
  ];
  return {
    title,
    message,
    confirmLabel: fixLabel ?? keepLabel,
    alternatives: alternatives.filter(Boolean),
    cancelLabel: 'Go back and edit',
  };
}

/**
 * Returns `askSecondLooks(questions)`, which asks each in turn and resolves to false when the user
 * goes back to edit. A question is `{title, message, fixLabel, onFix, keepLabel, onEdit}`; all but
 * the first two are optional.
 */
export function useSecondLooks() {
  const confirm = useConfirm();

  return async function askSecondLooks(questions) {
    for (const [index, question] of questions.entries()) {
      const answer = await confirm(createDialog(question, questions.length - index));
      if (answer === false) {
        question.onEdit?.();
        return false;
      }
      if (answer === 'keepAll') {
        break;
      }
      if (answer === true && question.fixLabel) {
        question.onFix();
      }
    }
    return true;
  };
}
