import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import { Banner } from '../../../components/Banner';
import { SaveButton } from '../../../components/form/SaveButton';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/overlay/Sheet';
import { useFormSave } from '../../../hooks/useFormSave';
import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';
import { shirtNumberSchema } from '../../players/playerSchema';
import { useSetShirtNumberMutation } from '../leaguesApi';
import { describeRepeatedNumber } from '../shirtNumbers';

const formSchema = object({ shirtNumber: shirtNumberSchema });

/** Edits the number of `player`, who is an item of `roster`. */
export function ShirtNumberSheet({ leagueId, player, roster, onClose }) {
  const [setShirtNumber] = useSetShirtNumberMutation();
  const form = useForm({
    defaultValues: { shirtNumber: player.shirtNumber ?? '' },
    resolver: yupResolver(formSchema),
  });
  const formSave = useFormSave({
    form,
    save: ({ shirtNumber }) =>
      setShirtNumber({ leagueId, playerId: player.id, shirtNumber: shirtNumber || null }).unwrap(),
    onSaved: onClose,
  });
  const { requestClose } = useFormLeaveGuard(form, { onClose });
  const warning = describeRepeatedNumber(
    useWatch({ control: form.control, name: 'shirtNumber' }).trim(),
    roster.filter(({ id }) => id !== player.id),
  );

  return (
    <Sheet
      title={player.displayName}
      footer={<SaveButton formSave={formSave} title="Save number" />}
      onClose={requestClose}
    >
      <TextField
        control={form.control}
        name="shirtNumber"
        label="Shirt number"
        hint="Up to 3 digits. Leave it blank for none."
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={formSave.submitForm}
      />
      {warning && <Banner tone="warning" title={`${warning}.`} message="You can still save." />}
    </Sheet>
  );
}
