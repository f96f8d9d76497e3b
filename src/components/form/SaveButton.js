import { Banner } from '../Banner';
import { Button } from '../Button';

/** The submit button of a form, under the message of a failed save. See useFormSave. */
export function SaveButton({ formSave, title }) {
  return (
    <>
      {formSave.errorMessage && <Banner tone="error" message={formSave.errorMessage} />}
      <Button title={title} isBusy={formSave.isSaving} onPress={formSave.submitForm} />
    </>
  );
}
