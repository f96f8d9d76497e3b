import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useConfirm, useToast } from '../../components/overlay/OverlayProvider';
import { RouteName } from '../../navigation/routeNames';

const FAILURE_MESSAGE = 'Couldn’t restore; nothing was changed. Check your free storage.';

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
  const [request, setRequest] = useState(null);
  // A form with unsaved changes stays open until it has stored them or the user discards them.
  const hasScreensUnderneath = useNavigationState(state => state.routes.length > 2);

  useEffect(() => {
    async function runRequest({ dialog, startWrite, successMessage }) {
      if (!(await confirm(dialog))) {
        return;
      }
      const { error } = await startWrite();
      if (error) {
        showToast({ message: error.userMessage ?? FAILURE_MESSAGE, isError: true });
        return;
      }
      navigation.reset({ index: 0, routes: [{ name: RouteName.TABS }] });
      showToast({ message: successMessage });
    }

    if (request !== null && !hasScreensUnderneath) {
      setRequest(null);
      runRequest(request);
    }
  }, [confirm, hasScreensUnderneath, navigation, request, showToast]);

  return function replaceData(newRequest) {
    if (hasScreensUnderneath) {
      const [tabsRoute] = navigation.getState().routes;
      navigation.reset({ index: 1, routes: [tabsRoute, route] });
    }
    setRequest(newRequest);
  };
}
