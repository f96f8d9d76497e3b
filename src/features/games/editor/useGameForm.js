import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useNumberGrid } from '../../../components/numberGrid/useNumberGrid';
import { useToast } from '../../../components/overlay/OverlayProvider';
import { useFormSave } from '../../../hooks/useFormSave';
import { RouteName } from '../../../navigation/routeNames';
import { useServices } from '../../../services/ServicesContext';
import { computeDerivedValues } from '../../sports/lineValues';
import { useSaveGameMutation } from '../gamesApi';
import { useChangeLog } from '../live/useChangeLog';
import { createGameFormSchema, findConstraintErrors } from './gameFormSchema';
import { convertGameToValues, convertValuesToGame, createNewGameValues } from './gameFormValues';
import { useGameDraft } from './useGameDraft';
import { useGameReview } from './useGameReview';
import { useOfferedPlayers } from './useOfferedPlayers';
import { useRebase } from './useRebase';

const SCORE_NAMES = ['ourScore', 'theirScore'];

/** The players' stats can be the cause of a score's error, so their changes check it again. */
function useScoreRevalidation({ getFieldState, subscribe, trigger }) {
  useEffect(
    () =>
      subscribe({
        name: ['attendeeIds', 'cells', 'isForfeit'],
        formState: { values: true },
        callback() {
          if (SCORE_NAMES.some(name => getFieldState(name).invalid)) {
            trigger(SCORE_NAMES);
          }
        },
      }),
    [getFieldState, subscribe, trigger],
  );
}

/**
 * The state, draft, validation and save that the views of the game editor share. `data` is the
 * result of selectEditorData.
 */
export function useGameForm(data) {
  const { league, game, draft } = data;
  const { clock } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const [saveGame] = useSaveGameMutation();
  const [defaultValues] = useState(
    () => draft?.content ?? (game ? convertGameToValues(game, league) : createNewGameValues(clock)),
  );
  const form = useForm({
    defaultValues,
    resolver: (...resolverArguments) => yupResolver(createSchema())(...resolverArguments),
  });
  const rebase = useRebase(form, data);
  const { getStoredGame } = rebase;
  const { autosave, resumedDraft, requestDraftDiscard } = useGameDraft(form, data, getStoredGame);
  const { players, attendees, resetPlayers } = useOfferedPlayers(form, data);
  const changeLog = useChangeLog(form, league, players);
  useScoreRevalidation(form);

  // The form's own save also produces a new revision, which needs no merge.
  const handleGameChange = useEffectEvent(() => {
    if (game && !autosave.isFinished()) {
      rebase.applyRevision(game);
    }
  });
  useEffect(() => handleGameChange(), [game]);

  function createSchema() {
    return createGameFormSchema({ league, clock, getStoredGame });
  }

  const grid = useNumberGrid({
    form,
    name: 'cells',
    rows: attendees,
    columns: league.enabledStats,
    deriveValues: line => computeDerivedValues(league, line),
    findErrors: cells =>
      findConstraintErrors({ ...form.getValues(), cells }, league, getStoredGame()),
  });

  const formSave = useFormSave({
    form,
    confirmSave: useGameReview({ form, grid, data, getStoredGame }),
    async save(values) {
      const { data: gameId, error } = await autosave.finishDraft(() =>
        saveGame({ ...convertValuesToGame(values, league), id: game?.id }),
      );
      if (error) {
        throw error;
      }
      return gameId;
    },
    onSaved(gameId) {
      navigation.goBack();
      const action = {
        label: 'Share result',
        onPress: () => navigation.navigate(RouteName.SHARE_RESULT, { gameId }),
      };
      // An edit returns to the game's detail, which has its own button.
      showToast({ message: 'Game saved', action: game ? undefined : action, isReplaceable: true });
    },
  });

  async function discardResumedDraft() {
    if (await requestDraftDiscard()) {
      resetPlayers();
    }
  }

  return {
    form,
    formSave,
    grid,
    players,
    attendees,
    autosave,
    rebase,
    changeLog,
    resumedDraft,
    discardResumedDraft,
    isValid: () => createSchema().isValidSync(form.getValues()),
  };
}
