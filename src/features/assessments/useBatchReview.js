import { useConfirm, useToast } from '../../components/overlay/OverlayProvider';
import { createSecondLookQuestion, useSecondLooks } from '../../hooks/useSecondLooks';
import { useServices } from '../../services/ServicesContext';
import { getToday } from '../../utils/dates';
import { getCellKey } from '../../utils/gridTexts';
import { formatValueInput } from '../../utils/numberFormatting';
import { findSecondLooks } from '../../utils/secondLooks';
import { useReviewResultsMutation } from './assessmentsApi';
import { parseAttemptKey } from './attemptCells';
import {
  createCombineDialog,
  createConflictQuestion,
  createDraftDateDialog,
  createOmittedDialog,
  createOpenDayDialog,
  createRemovedDialog,
  RUNNING_STOPWATCH_DIALOG,
} from './batchDialogs';
import {
  getReopenedDay,
  isCellChanged,
  listCells,
  listBatchPlayers,
  listRemovedResults,
  listSelectedCells,
  listTestedPlayerIds,
} from './batchForm';
import { listConflicts } from './reopenedDay';

const getResultKey = ({ playerId, typeId }) => getCellKey(playerId, typeId);
const getFirstAttemptKey = ({ player, type }) => getCellKey(player.id, type.id);

/**
 * Returns the `confirmSave` of a testing-day form. Each of its questions can change the form, so
 * each reads the form again. `openDay(dayResults)` turns the form into that of the stored day.
 */
export function useBatchReview({ form, options, grid, openDay }) {
  const { clock } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const askQuestions = useSecondLooks();
  const [reviewResults] = useReviewResultsMutation();

  function addPlayerAndType(cell) {
    const { playerId, typeId } = parseAttemptKey(cell.key);
    const player = options.players.find(({ id }) => id === playerId);
    return { ...cell, player, type: options.types.find(({ id }) => id === typeId) };
  }

  function confirmRunningStopwatch() {
    return !form.getValues('stopwatch') || confirm(RUNNING_STOPWATCH_DIALOG);
  }

  async function confirmDraftDate() {
    const { date, startDate, storedDay } = form.getValues();
    const today = getToday(clock);
    if (storedDay || date !== startDate || date >= today) {
      return true;
    }
    const answer = await confirm(createDraftDateDialog(date));
    if (answer === 'today') {
      form.setValue('date', today, { shouldDirty: true });
    }
    if (answer) {
      form.setValue('startDate', today);
    }
    return Boolean(answer);
  }

  async function confirmOccupiedDate({ otherResults }) {
    const values = form.getValues();
    const { date, storedDay } = values;
    if (storedDay) {
      return true;
    }
    const storedKeys = new Set(otherResults.map(getResultKey));
    const repeatedCells = listSelectedCells(values, options).filter(cell =>
      storedKeys.has(getFirstAttemptKey(cell)),
    );
    const players = [...new Set(repeatedCells.map(cell => cell.player))];
    if (players.length > 0 && (await confirm(createOpenDayDialog(date, players)))) {
      openDay(otherResults);
    }
    return players.length === 0;
  }

  // More assessments of the same players extend their day without a question.
  function confirmCombinedDays({ otherResults }) {
    const values = form.getValues();
    const otherIds = new Set(otherResults.map(result => result.playerId));
    const isExtension =
      !values.storedDay && listTestedPlayerIds(values, options).every(id => otherIds.has(id));
    return (
      otherIds.size === 0 ||
      isExtension ||
      confirm(createCombineDialog(values.date, listBatchPlayers(otherIds, options)))
    );
  }

  function confirmConflicts({ storedResults }) {
    const conflicts = listConflicts(form.getValues(), storedResults, options).map(addPlayerAndType);
    return askQuestions(
      conflicts.map(conflict => ({
        ...createConflictQuestion(conflict),
        onFix: () =>
          grid.setCellText(conflict.key, formatValueInput(conflict.storedValue, conflict.type)),
      })),
    );
  }

  function confirmOmittedCells() {
    const values = form.getValues();
    const cells = listCells(values, options).filter(
      cell => !cell.isSelected && isCellChanged(cell, values),
    );
    return cells.length === 0 || confirm(createOmittedDialog(cells));
  }

  function confirmRemovedResults({ storedResults }) {
    const storedValueById = new Map(storedResults.map(result => [result.id, result.value]));
    const cells = listRemovedResults(form.getValues(), options)
      .filter(({ id }) => storedValueById.has(id))
      .map(({ key, id }) => addPlayerAndType({ key, value: storedValueById.get(id) }));
    return cells.length === 0 || confirm(createRemovedDialog(cells));
  }

  function confirmSecondLooks({ previousResults }) {
    const values = form.getValues();
    const previousValues = new Map(
      previousResults.map(result => [getResultKey(result), result.value]),
    );
    const entries = listSelectedCells(values, options).map(cell => ({
      ...cell,
      definition: cell.type,
      previousValue: previousValues.get(getFirstAttemptKey(cell)),
    }));
    const looks = findSecondLooks(entries).filter(look => isCellChanged(look, values));
    return askQuestions(
      looks.map(look =>
        createSecondLookQuestion(look, {
          title: `${look.player.displayName}, ${look.type.name}`,
          onChangeText: text => grid.setCellText(look.key, text),
          onEdit: () => grid.focusAttempt(parseAttemptKey(look.key)),
        }),
      ),
    );
  }

  return async function confirmSave() {
    if (!(await confirmRunningStopwatch()) || !(await confirmDraftDate())) {
      return false;
    }
    const values = form.getValues();
    const { data: context } = await reviewResults({
      date: values.date,
      reopenedDay: getReopenedDay(values),
      playerIds: listTestedPlayerIds(values, options),
      typeIds: values.typeIds,
    });
    if (!context) {
      showToast({ message: 'Couldn’t check these results; your entry is kept', isError: true });
      return false;
    }
    return (
      (await confirmOccupiedDate(context)) &&
      (await confirmCombinedDays(context)) &&
      (await confirmConflicts(context)) &&
      (await confirmOmittedCells()) &&
      (await confirmRemovedResults(context)) &&
      confirmSecondLooks(context)
    );
  };
}
