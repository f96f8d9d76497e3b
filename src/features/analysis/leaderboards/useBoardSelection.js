import { useNavigation, useRoute } from '@react-navigation/native';
import { DEFAULT_FILTERS } from './filters';

const INITIAL_SELECTION = { boardKey: null, sort: null, filters: DEFAULT_FILTERS };

/**
 * Returns the chosen `{boardKey, sort, filters}` and a function that changes some of them. They are
 * a parameter of the league's route, so they outlast the view.
 */
export function useBoardSelection() {
  const navigation = useNavigation();
  const { boardSelection = INITIAL_SELECTION } = useRoute().params;
  return [
    boardSelection,
    changes => navigation.setParams({ boardSelection: { ...boardSelection, ...changes } }),
  ];
}
