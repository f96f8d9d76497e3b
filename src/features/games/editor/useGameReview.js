import { shallowEqual } from 'react-redux';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { createSecondLookQuestion, useSecondLooks } from '../../../hooks/useSecondLooks';
import { indexById } from '../../../utils/collections';
import { getCellKey } from '../../../utils/gridTexts';
import { formatValue, formatValueInput } from '../../../utils/numberFormatting';
import { findSecondLooks } from '../../../utils/secondLooks';
import { findBlankWholes, findDerivedMismatches } from '../../sports/lineChecks';
import { buildLines } from '../gameLines';
import { convertValuesToGame } from './gameFormValues';
import { listSaveDialogs } from './saveDialogs';

/**
 * Returns the `confirmSave` of the game form. It asks about whatever would be left out, then gives
 * a second look to the values that changed. `data` is the result of selectEditorData.
 */
export function useGameReview({ form, grid, data, getStoredGame }) {
  const { league, players, previousValues } = data;
  const confirm = useConfirm();
  const askSecondLooks = useSecondLooks();
  const statsById = indexById(league.enabledStats);

  function getCellActions(playerId, statId) {
    return {
      title: `${indexById(players).get(playerId).name}, ${statsById.get(statId).name}`,
      onChangeText: text => grid.setCellText(getCellKey(playerId, statId), text),
      onEdit: () => grid.focusCell(playerId, statId),
    };
  }

  function listValueQuestions({ statValues }, storedLines) {
    const entries = statValues
      .filter(({ statId }) => statsById.has(statId))
      .map(entry => ({
        ...entry,
        definition: statsById.get(entry.statId),
        previousValue: previousValues[getCellKey(entry.playerId, entry.statId)],
      }));
    return findSecondLooks(entries, { isGame: true })
      .filter(({ playerId, statId, value }) => storedLines.get(playerId)?.[statId] !== value)
      .map(look => createSecondLookQuestion(look, getCellActions(look.playerId, look.statId)));
  }

  function createLineQuestion(playerId, line, { statId, value, message }) {
    const stat = statsById.get(statId);
    const { title, onChangeText, onEdit } = getCellActions(playerId, statId);
    const isBlank = !(statId in line);
    return {
      title,
      message,
      fixLabel: `${isBlank ? 'Fill in' : 'Use'} ${formatValue(value, stat)}`,
      keepLabel: isBlank ? 'Leave it blank' : `Keep ${formatValue(line[statId], stat)}`,
      onFix: () => onChangeText(formatValueInput(value, stat)),
      onEdit,
    };
  }

  function createLineCheck(findProblems) {
    return (game, storedLines) =>
      [...buildLines(game)]
        .filter(([playerId, line]) => !shallowEqual(line, storedLines.get(playerId)))
        .flatMap(([playerId, line]) =>
          findProblems(league, line).map(problem => createLineQuestion(playerId, line, problem)),
        );
  }

  return async function confirmSave(values) {
    for (const dialog of listSaveDialogs(values, data)) {
      if (!(await confirm(dialog))) {
        return false;
      }
    }
    const storedGame = getStoredGame();
    const storedLines = storedGame ? buildLines(storedGame) : new Map();
    // Each round reads the form again, because a fix can settle or raise a later question.
    const checks = [
      listValueQuestions,
      createLineCheck(findBlankWholes),
      createLineCheck(findDerivedMismatches),
    ];
    for (const listQuestions of checks) {
      const game = convertValuesToGame(form.getValues(), league);
      if (!(await askSecondLooks(listQuestions(game, storedLines)))) {
        return false;
      }
    }
    return true;
  };
}
