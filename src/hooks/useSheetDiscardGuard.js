import { useFormState } from 'react-hook-form';
import { useConfirm } from '../components/overlay/OverlayProvider';
import { DISCARD_DIALOG } from './useDiscardGuard';

/** Returns the `onClose` of a Sheet that holds `form`, which asks before discarding changes. */
export function useSheetDiscardGuard(form, onClose) {
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });

  return async function requestClose() {
    if (!isDirty || (await confirm(DISCARD_DIALOG))) {
      onClose();
    }
  };
}
