import { useDeferredValue, useMemo } from 'react';
import { useServices } from '../../services/ServicesContext';
import { planImport } from './planning/planImport';

/**
 * Returns `{plan, isStale}`. Planning a large file takes a moment, so it follows the render that
 * shows progress: `plan` is null at first, and stale just after `context` or `choices` change.
 */
export function useImportPlan({ table, context, choices }) {
  const { clock } = useServices();
  const input = useMemo(
    () => ({ table, context, choices, clock }),
    [table, context, choices, clock],
  );
  const deferredInput = useDeferredValue(input, null);
  const plan = useMemo(() => deferredInput && planImport(deferredInput), [deferredInput]);
  return { plan, isStale: deferredInput !== input };
}
