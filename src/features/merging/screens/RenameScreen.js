import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import { Banner } from '../../../components/Banner';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { FormScreen } from '../../../components/form/FormScreen';
import { TextField } from '../../../components/form/TextField';
import { useToast } from '../../../components/overlay/OverlayProvider';
import { QueryState } from '../../../components/QueryState';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { createNameSchema } from '../../../utils/fieldSchemas';
import { createLikelyMatcher } from '../../../utils/likelyMatches';
import { formatCount, isSameName } from '../../../utils/text';
import { useGetGameFieldNamesQuery, useRenameGameFieldMutation } from '../mergingApi';

const formSchema = object({ newName: createNameSchema().required('Enter a name') });

function RenameForm({ title, leagueId, field, oldName, names }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const [renameGameField] = useRenameGameFieldMutation();
  const form = useForm({ defaultValues: { newName: oldName }, resolver: yupResolver(formSchema) });
  const formSave = useFormSave({
    form,
    save: ({ newName }) => renameGameField({ leagueId, field, oldName, newName }).unwrap(),
    onSaved() {
      showToast({ message: 'Renamed across the league' });
      navigation.goBack();
    },
  });
  useFormLeaveGuard(form, { formSave });

  const typedName = useWatch({ control: form.control, name: 'newName' });
  const gameCount = names.find(({ name }) => isSameName(name, oldName))?.gameCount ?? 0;
  const otherNames = names.filter(({ name }) => !isSameName(name, oldName));
  const joinedName = otherNames.find(({ name }) => isSameName(name, typedName));
  const similarNames = createLikelyMatcher(otherNames)(oldName);

  return (
    <FormScreen
      title={title}
      subtitle={oldName}
      formSave={formSave}
      saveLabel={`Rename in ${formatCount(gameCount, 'game')}`}
    >
      <TextField
        control={form.control}
        name="newName"
        label="New name"
        hint="Each game keeps the old name in its edit history."
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
      />
      {similarNames.length > 0 && (
        <Field label="Similar names in this league">
          <ChipGroup>
            {similarNames.map(item => (
              <Chip
                key={item.name}
                role="radio"
                title={item.name}
                isSelected={item === joinedName}
                onPress={() =>
                  form.setValue('newName', item.name, { shouldDirty: true, shouldValidate: true })
                }
              />
            ))}
          </ChipGroup>
        </Field>
      )}
      {joinedName && (
        <Banner
          icon="call-merge"
          title={`${joinedName.name} already has ${formatCount(joinedName.gameCount, 'game')}.`}
          message={`Together they become one ${field}, with ${formatCount(gameCount + joinedName.gameCount, 'game')}.`}
        />
      )}
    </FormScreen>
  );
}

/** Renames the opponent or venue `name` in a league. `field` is "opponent" or "venue". */
export function RenameScreen({ route }) {
  const { leagueId, field, name } = route.params;
  const title = `Rename ${field}`;
  return (
    <QueryState queries={[useGetGameFieldNamesQuery({ leagueId, field })]} screenTitle={title}>
      {names => (
        <RenameForm title={title} leagueId={leagueId} field={field} oldName={name} names={names} />
      )}
    </QueryState>
  );
}
