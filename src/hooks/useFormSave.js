import { useRef, useState } from 'react';

const SAVE_FAILED_MESSAGE = "Couldn't save; your entry is kept";

/**
 * Submits a react-hook-form `form` at most once, however often `submitForm` is called. It can be
 * submitted again after invalid input, a declined confirmation or a failed save.
 *
 * @param confirmSave Optional; resolves to false to cancel the save of valid `values`. It may
 *   change the form, which is validated and read again before the save.
 * @param save Receives the valid values, and rejects on failure: `mutate(values).unwrap()`.
 * @param onSaved Receives the result of `save`, and closes the form.
 */
export function useFormSave({ form, confirmSave, save, onSaved }) {
  const statusRef = useRef('editing');
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function confirmValues(values) {
    if (await confirmSave(values)) {
      await form.handleSubmit(saveValues)();
    }
  }

  async function saveValues(values) {
    setErrorMessage(null);
    setIsSaving(true);
    let result;
    try {
      result = await save(values);
    } catch (error) {
      setErrorMessage(error.userMessage ?? SAVE_FAILED_MESSAGE);
      return;
    } finally {
      setIsSaving(false);
    }
    statusRef.current = 'saved';
    onSaved(result);
  }

  async function submitForm() {
    if (statusRef.current !== 'editing') {
      return;
    }
    statusRef.current = 'submitting';
    try {
      await form.handleSubmit(confirmSave ? confirmValues : saveValues)();
    } finally {
      if (statusRef.current === 'submitting') {
        statusRef.current = 'editing';
      }
    }
  }

  return { submitForm, isSaving, errorMessage, isSaved: () => statusRef.current === 'saved' };
}
