import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useConfirm, useToast } from '../../../components/overlay/OverlayProvider';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useServices } from '../../../services/ServicesContext';
import { formatDate } from '../../../utils/dates';
import { normalizeName } from '../../../utils/text';
import { createDiscardDraftDialog } from '../../drafts/components/DraftBanner';
import { useDraftAutosave } from '../../drafts/useDraftAutosave';
import { useSaveGameMutation } from '../gamesApi';
import { getGameDraftKey } from '../getGameDraftKey';
import { getGameDraftTitle } from '../getGameDraftTitle';
import {
  areValuesEqual,
  convertGameToValues,
  convertValuesToGame,
  createGameFormSchema,
  createNewGameValues,
} from './gameFormValues';

function findDuplicateGame(games, { opponent, date }) {
  return games.find(
    game => game.date === date && normalizeName(game.opponent) === normalizeName(opponent),
  );
}

function createDuplicateDialog(duplicate) {
  return {
    title: 'Save a second game?',
    message: `You already have a game vs ${duplicate.opponent} on ${formatDate(duplicate.date)}.`,
    confirmLabel: 'Save as another game',
    cancelLabel: 'Keep editing',
  };
}

/** The state, draft, validation and save that both views of the game editor share. */
export function useGameForm({ league, game, draft, otherGames }) {
  const { clock } = useServices();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const [saveGame] = useSaveGameMutation();
  const [resumedDraft, setResumedDraft] = useState(draft);
  const [pristineValues] = useState(() =>
    game ? convertGameToValues(game, league) : createNewGameValues(clock),
  );
  const schema = useMemo(() => createGameFormSchema(league, clock), [clock, league]);
  const form = useForm({
    defaultValues: resumedDraft?.content ?? pristineValues,
    resolver: yupResolver(schema),
  });

  const draftScope = { leagueId: league.id, gameId: game?.id };
  const autosave = useDraftAutosave(form, {
    ...draftScope,
    key: getGameDraftKey(draftScope),
    definitions: league.stats,
    hasEntry: values => !areValuesEqual(values, pristineValues),
  });
  useFormLeaveGuard(form, { autosave });

  const formSave = useFormSave({
    form,
    confirmSave(values) {
      const duplicate = findDuplicateGame(otherGames, values);
      const wasAlreadyDuplicate = game && findDuplicateGame([game], values);
      return !duplicate || wasAlreadyDuplicate || confirm(createDuplicateDialog(duplicate));
    },
    async save(values) {
      const { error } = await autosave.finishDraft(() =>
        saveGame({ ...convertValuesToGame(values, league), id: game?.id }),
      );
      if (error) {
        throw error;
      }
    },
    onSaved() {
      navigation.goBack();
      showToast({ message: 'Game saved' });
    },
  });

  async function discardResumedDraft() {
    if (await confirm(createDiscardDraftDialog(getGameDraftTitle(resumedDraft)))) {
      setResumedDraft(null);
      form.reset(pristineValues);
      autosave.flushChanges();
    }
  }

  return {
    form,
    formSave,
    autosave,
    resumedDraft,
    discardResumedDraft,
    isValid: () => schema.isValidSync(form.getValues()),
  };
}
