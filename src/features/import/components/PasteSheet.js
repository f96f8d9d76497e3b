import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/overlay/Sheet';
import { useServices } from '../../../services/ServicesContext';
import { UserFacingError } from '../../../utils/UserFacingError';
import { readTable } from '../reading/readTable';

/** `form` has the field `text`. `onSubmit` receives its table. */
export function PasteSheet({ form, isVisible, onClose, onSubmit }) {
  const { clock } = useServices();
  const hasText = useWatch({ control: form.control, name: 'text' }) !== '';

  async function submitText({ text }) {
    try {
      const table = await readTable(text, { clock });
      onClose();
      onSubmit(table);
    } catch (error) {
      if (!(error instanceof UserFacingError)) {
        throw error;
      }
      form.setError('text', { message: error.message });
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      title="Paste rows"
      onClose={onClose}
      footer={<Button title="Check rows" onPress={form.handleSubmit(submitText)} />}
    >
      <TextField
        control={form.control}
        name="text"
        label="Spreadsheet rows"
        hint="Touch and hold the box, then choose Paste."
        placeholder={'For example:\nDate, Opponent, Result\n10 Jan 2027, Red Lion, W'}
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      {hasText && <Button title="Clear" variant="text" onPress={() => form.reset()} />}
    </Sheet>
  );
}
