import { useFormLeaveGuard } from '../../../hooks/useLeaveGuard';

/**
 * Guards the screen of a `form` that has an `autosave`. A component, because the guard re-renders
 * its caller twice at the first keystroke, which is slow for a form with a number grid.
 */
export function DraftLeaveGuard({ form, autosave }) {
  useFormLeaveGuard(form, { autosave });
  return null;
}
