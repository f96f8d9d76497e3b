import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { CollapsedFields } from '../../../components/form/CollapsedFields';
import { formatWeekdayDate } from '../../../utils/dates';
import { formatCount, joinDetails } from '../../../utils/text';
import { formatScore, RESULT_LABELS } from '../gameOutcome';

const SUMMARY_FIELD_NAMES = ['opponent', 'date', 'ourScore', 'theirScore', 'result'];

// The fields that stay in view.
const UNCOLLAPSED_FIELD_NAMES = ['cells', 'notes'];

/**
 * `children` are the game's details and attendance. Once they are filled and the grid is in use,
 * they shrink to one row, until it is pressed or one of them has an error.
 */
export function CollapsibleDetails({ control, grid, children }) {
  const [opponent, date, ourScore, theirScore, result] = useWatch({
    control,
    name: SUMMARY_FIELD_NAMES,
  });
  const { errors } = useFormState({ control });
  const [isCollapsed, setIsCollapsed] = useState(false);
  const outcomeText =
    ourScore !== '' && theirScore !== ''
      ? formatScore({ ourScore, theirScore })
      : RESULT_LABELS[result];
  const canCollapse =
    opponent.trim() !== '' &&
    outcomeText !== undefined &&
    grid.rows.length > 0 &&
    Object.keys(errors).every(name => UNCOLLAPSED_FIELD_NAMES.includes(name));
  const shouldCollapse = canCollapse && (isCollapsed || grid.focusedCell !== null);
  if (shouldCollapse !== isCollapsed) {
    setIsCollapsed(shouldCollapse);
  }

  function expandFields() {
    grid.clearFocus();
    setIsCollapsed(false);
  }

  return isCollapsed ? (
    <CollapsedFields
      action="Change the details, score or who played"
      title={`vs ${opponent.trim()}`}
      detail={joinDetails(
        outcomeText,
        formatWeekdayDate(date),
        formatCount(grid.rows.length, 'player'),
      )}
      onExpand={expandFields}
    />
  ) : (
    children
  );
}
