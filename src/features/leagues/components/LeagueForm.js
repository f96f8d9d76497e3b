import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { RowCard } from '../../../components/Card';
import { DeferredContent } from '../../../components/DeferredContent';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useStoredValues } from '../../../hooks/useStoredValues';
import { RouteName } from '../../../navigation/routeNames';
import { useDraftWarning } from '../../drafts/draftUsageHooks';
import { buildLeagueChanges } from '../leagueFormValues';
import { openLeagueDetail, openLeagueList } from '../leagueNavigation';
import { useSaveLeagueMutation } from '../leaguesApi';
import { createLeagueSchema } from '../leagueSchema';
import { DeleteLeagueButton } from './DeleteLeagueButton';
import { ExistingSeasonWarning } from './ExistingSeasonWarning';
import { SportField } from './SportField';
import { StatSelection } from './StatSelection';
import { TeamFields } from './TeamFields';

/**
 * Edits `storedLeague`, or creates a league; one that follows `previousLeague` has its
 * active roster. `notice` is an element that is shown above the fields. Saving opens the league, or
 * with `returnsToCaller` goes back.
 */
export function LeagueForm({
  title,
  sports,
  defaultValues,
  storedLeague,
  previousLeague,
  notice,
  returnsToCaller,
}) {
  const navigation = useNavigation();
  const [saveLeague] = useSaveLeagueMutation();
  const form = useForm({
    defaultValues,
    resolver: yupResolver(createLeagueSchema(sports, previousLeague)),
  });
  const { control } = form;
  const sportId = useWatch({ control, name: 'sportId' });
  const sport = sports.find(({ id }) => id === sportId);
  const confirm = useConfirm();
  const fetchDraftWarning = useDraftWarning();

  async function confirmSportChange(values) {
    if (!storedLeague || values.sportId === storedLeague.sport.id) {
      return true;
    }
    const draftWarning = await fetchDraftWarning({ leagueId: storedLeague.id });
    return (
      draftWarning === '' ||
      confirm({
        title: `Change the sport to ${sport.name}?`,
        message: draftWarning,
        confirmLabel: 'Change sport',
        isDestructive: true,
      })
    );
  }

  const formSave = useFormSave({
    form,
    confirmSave: confirmSportChange,
    save: values =>
      saveLeague({
        ...buildLeagueChanges(values, sport, storedLeague),
        previousLeagueId: previousLeague?.id,
      }).unwrap(),
    onSaved: leagueId =>
      returnsToCaller ? navigation.goBack() : openLeagueDetail(navigation, leagueId),
  });
  useStoredValues(form, defaultValues, formSave);
  const { disableGuard } = useFormLeaveGuard(form, { formSave });

  function closeDeletedLeague() {
    disableGuard();
    openLeagueList(navigation);
  }

  return (
    <FormScreen
      title={title}
      formSave={formSave}
      saveLabel={storedLeague ? 'Save league' : 'Create league'}
    >
      {notice}
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Your team or league"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="season"
        label="Season"
        placeholder="Optional, like Spring or 2026/27"
      />
      {!formSave.isSaving && !formSave.isSaved() && (
        <ExistingSeasonWarning control={control} leagueId={storedLeague?.id} />
      )}
      <SportField
        form={form}
        sports={sports}
        sport={sport}
        isLocked={storedLeague?.gameCount > 0}
      />
      {sport && <TeamFields control={control} />}
      {storedLeague && (
        <RowCard>
          <ListRow
            label="Start next season"
            title="Start next season"
            detail="Same sport, stats, roster and opponents"
            leading={<Icon name="calendar-arrow-right" color="accentText" />}
            onPress={() =>
              navigation.replace(RouteName.LEAGUE_EDITOR, { previousLeagueId: storedLeague.id })
            }
          />
        </RowCard>
      )}
      <DeferredContent>
        {sport && (
          <StatSelection
            control={control}
            sport={sport}
            recordedStatIds={storedLeague?.recordedStatIds}
          />
        )}
        {storedLeague && (
          <DeleteLeagueButton league={storedLeague} onDeleted={closeDeletedLeague} />
        )}
      </DeferredContent>
    </FormScreen>
  );
}
