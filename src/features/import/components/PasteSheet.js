import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/overlay/Sheet';
import { tryReadTable } from '../reading/readTable';

/** `form` has the field `text`. `onSubmit` receives text that holds a table. */
export function PasteSheet({ form, isVisible, onClose, onSubmit }) {
  const hasText = useWatch({ control: form.control, name: 'text' }) !== '';

  function submitText({ text }) {
    const { errorMessage } = tryReadTable(text);
    if (errorMessage) {
      form.setError('text', { message: errorMessage });
      return;
    }
    onClose();
    onSubmit(text);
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
