import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useConfirm, useToast } from '../components/overlay/OverlayProvider';

const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before a screen or sheet is left while it `hasChanges`.
 *
 * @param formSave Optional, from useFormSave. A saved form is left without a question.
 * @param autosave Optional, from useDraftAutosave. The question is then asked only if the draft
 *   cannot be written.
 * @param onClose Closes the sheet that holds the changes. Give the sheet `requestClose` instead.
 * @returns `requestClose()`, and `disableGuard()` to call before leaving for another reason, such
 *   as deleting the edited record.
 */
export function useLeaveGuard(hasChanges, { formSave, autosave, onClose } = {}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isDisabledRef = useRef(false);

  async function confirmLeave() {
    if (!hasChanges || isDisabledRef.current || formSave?.isSaved() || autosave?.isFinished()) {
      return true;
    }
    if (!(await autosave?.flushChanges())) {
      return confirm(DISCARD_DIALOG);
    }
    if (autosave.hasStoredDraft()) {
      showToast({ message: 'Kept as a draft' });
    }
    return true;
  }

  usePreventRemove(hasChanges && !onClose, async ({ data }) => {
    if (await confirmLeave()) {
      navigation.dispatch(data.action);
    }
  });

  return {
    disableGuard() {
      isDisabledRef.current = true;
    },
    async requestClose() {
      if (await confirmLeave()) {
        onClose();
      }
    },
  };
}

/** useLeaveGuard for the changes of a react-hook-form `form`. */
export function useFormLeaveGuard(form, options) {
  return useLeaveGuard(useFormState({ control: form.control }).isDirty, options);
}
