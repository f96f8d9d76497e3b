import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { useConfirm } from '../components/overlay/OverlayProvider';

export const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Asks before a screen with a changed, unsaved `form` is left. Returns `disableGuard()`, to be
 * called before leaving for another reason, such as deleting the edited record.
 */
export function useDiscardGuard(form, formSave) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const isDisabledRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (formSave.isSaved() || isDisabledRef.current || (await confirm(DISCARD_DIALOG))) {
      navigation.dispatch(data.action);
    }
  });

  return function disableGuard() {
    isDisabledRef.current = true;
  };
}
