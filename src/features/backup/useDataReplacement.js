import { useNavigation, useRoute } from '@react-navigation/native';
import { useConfirm, useToast } from '../../components/overlay/OverlayProvider';

const FAILURE_MESSAGE = "Couldn't restore; nothing was changed. Check your free storage.";

/**
 * Returns `replaceData({dialog, startWrite, successMessage})` for a screen of the root stack.
 * Open screens hold ids that will mean other rows, so the forms underneath are closed before the
 * write, and every tab returns to its first screen after it.
 */
export function useDataReplacement() {
  const navigation = useNavigation();
  const route = useRoute();
  const confirm = useConfirm();
  const showToast = useToast();

  /** Returns false when a form with unsaved changes has stayed open to ask about them. */
  function closeScreensUnderneath() {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabsRoute, route] });
    return navigation.getState().routes.length === 2;
  }

  return async function replaceData({ dialog, startWrite, successMessage }) {
    if (!closeScreensUnderneath() || !(await confirm(dialog))) {
      return;
    }
    const { error } = await startWrite();
    if (error) {
      showToast({ message: error.userMessage ?? FAILURE_MESSAGE, isError: true });
      return;
    }
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    showToast({ message: successMessage });
  };
}
