import { useEffect, useEffectEvent, useRef } from 'react';

function isSameValue(left, right) {
  return JSON.stringify(left) === JSON.stringify(right);
}

function getItemKey(item) {
  return item.id ?? item;
}

/** Returns `edited` with the items that `stored` added to `base`, and without those it removed. */
function mergeLists(base, edited, stored) {
  const [baseKeys, editedKeys, storedKeys] = [base, edited, stored].map(
    items => new Set(items.map(getItemKey)),
  );
  const isRemoved = key => baseKeys.has(key) && !storedKeys.has(key);
  const isAdded = key => !baseKeys.has(key) && !editedKeys.has(key);
  return [
    ...edited.filter(item => !isRemoved(getItemKey(item))),
    ...stored.filter(item => isAdded(getItemKey(item))),
  ];
}

function mergeField(base, edited, stored) {
  if (isSameValue(base, edited)) {
    return stored;
  }
  return Array.isArray(edited) ? mergeLists(base, edited, stored) : edited;
}

/**
 * Keeps the user's changes in `form` on top of `storedValues`, its default values as they are stored
 * now. They can change while the form is open, for example by the import of an opened file.
 */
export function useStoredValues(form, storedValues, formSave) {
  const baseRef = useRef(storedValues);

  const applyStoredValues = useEffectEvent(() => {
    const base = baseRef.current;
    // The form's own save changes them too.
    if (isSameValue(base, storedValues) || formSave.isSaving || formSave.isSaved()) {
      return;
    }
    const entries = Object.entries(form.getValues()).map(([name, edited]) => [
      name,
      mergeField(base[name], edited, storedValues[name]),
    ]);
    baseRef.current = storedValues;
    form.reset(storedValues);
    form.reset(Object.fromEntries(entries), { keepDefaultValues: true });
  });

  useEffect(() => applyStoredValues(), [storedValues]);
}
