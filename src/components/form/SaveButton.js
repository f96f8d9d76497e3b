import { Banner } from '../Banner';
import { Button } from '../Button';
import { IconButton } from '../IconButton';

export function SaveError({ formSave }) {
  return formSave.errorMessage ? <Banner tone="error" message={formSave.errorMessage} /> : null;
}

export function SaveIconButton({ formSave, label }) {
  return (
    <IconButton
      icon="check"
      variant="primary"
      label={label}
      isDisabled={formSave.isSaving}
      onPress={formSave.submitForm}
    />
  );
}

/** The submit button of a form, under the message of a failed save. See useFormSave. */
export function SaveButton({ formSave, title }) {
  return (
    <>
      <SaveError formSave={formSave} />
      <Button title={title} isBusy={formSave.isSaving} onPress={formSave.submitForm} />
    </>
  );
}
