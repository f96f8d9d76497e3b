import { useEffect, useEffectEvent, useState } from 'react';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { useServices } from '../../../services/ServicesContext';
import { formatIsoDate, formatWeekdayDate, getToday } from '../../../utils/dates';
import { createDiscardDraftDialog } from '../../drafts/components/DraftBanner';
import { useDraftAutosave } from '../../drafts/useDraftAutosave';
import { getGameDraftKey, getGameDraftTitle } from '../gameDrafts';
import { isLogStarted } from '../live/log/playLog';
import { BLANK_GAME_VALUES, convertGameToValues, createNewGameValues } from './gameFormValues';
import { listDifferingParts } from './gameParts';

/** Asks whether a new game's `draft` that was left on an earlier day is still about that day. */
function useDateQuestion(form, draft) {
  const { clock } = useServices();
  const confirm = useConfirm();

  const askForDate = useEffectEvent(async () => {
    const today = getToday(clock);
    const { date } = draft.content;
    if (draft.gameId || date >= today || formatIsoDate(new Date(draft.savedAt)) === today) {
      return;
    }
    const isToday = await confirm({
      title: 'When was this game?',
      message: `${getGameDraftTitle(draft)}, dated ${formatWeekdayDate(date)}.`,
      confirmLabel: 'Today',
      cancelLabel: `Keep ${formatWeekdayDate(date)}`,
    });
    if (isToday) {
      form.setValue('date', today, { shouldDirty: true });
    }
  });

  useEffect(() => {
    if (draft) {
      askForDate();
    }
  }, [draft]);
}

/**
 * Keeps `form` as a draft while it differs from `getStoredGame()`.
 * `requestDraftDiscard()` resolves to whether the user discarded the `resumedDraft`.
 */
export function useGameDraft(form, data, getStoredGame) {
  const { league, game } = data;
  const { clock } = useServices();
  const confirm = useConfirm();
  const [resumedDraft, setResumedDraft] = useState(data.draft);

  // A new game whose only change is the date is not stored as a draft.
  function hasEntry(values) {
    if (isLogStarted(values.playLog)) {
      return true;
    }
    const pristineValues = game
      ? convertGameToValues(getStoredGame(), league)
      : { ...BLANK_GAME_VALUES, date: values.date };
    return listDifferingParts([values, pristineValues], data).length > 0;
  }

  const scope = { leagueId: league.id, gameId: game?.id };
  const autosave = useDraftAutosave(form, {
    ...scope,
    key: getGameDraftKey(scope),
    definitions: league.stats,
    hasEntry,
  });
  useDateQuestion(form, resumedDraft);

  async function requestDraftDiscard() {
    const isConfirmed = await confirm(createDiscardDraftDialog(getGameDraftTitle(resumedDraft)));
    if (isConfirmed) {
      setResumedDraft(null);
      form.reset(game ? convertGameToValues(getStoredGame(), league) : createNewGameValues(clock));
      autosave.flushChanges();
    }
    return isConfirmed;
  }

  return { autosave, resumedDraft, requestDraftDiscard };
}
