import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useConfirm, useToast } from '../../components/overlay/OverlayProvider';
import { DISCARD_DIALOG } from '../../hooks/useDiscardGuard';

/**
 * Replaces useDiscardGuard on a form with an `autosave` (see useDraftAutosave). A changed form is
 * left without a question once its draft is stored, and asks only if that write fails.
 */
export function useDraftGuard(form, autosave) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { isDirty } = useFormState({ control: form.control });

  async function confirmLeave() {
    if (await autosave.flushChanges()) {
      showToast({ message: 'Kept as a draft' });
      return true;
    }
    return confirm(DISCARD_DIALOG);
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (autosave.isFinished() || (await confirmLeave())) {
      navigation.dispatch(data.action);
    }
  });
}
