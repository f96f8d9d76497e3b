import { listDifferingParts } from './gameParts';

/**
 * Applies the user's changes to a newer revision of a game. All three arguments of `versions` are
 * form values: `edited` started from one of `bases`, and `saved` is the newer revision.
 *
 * A part that both changed is a conflict, and so is one for which it matters which base was the
 * start. `choices` settles conflicts: it maps a part's key to "edited" or "saved".
 *
 * @returns `{values, conflicts}`, each unsettled conflict as `{key, label, edited, saved}` in text.
 */
export function mergeGameValues({ bases, edited, saved }, context, choices = {}) {
  let values = { ...edited, baseRevisions: saved.baseRevisions };
  const conflicts = [];
  for (const part of listDifferingParts([edited, saved], context)) {
    const isUnchanged = version => bases.every(base => part.read(base) === part.read(version));
    if (isUnchanged(edited) || choices[part.key] === 'saved') {
      values = part.copy(saved, values);
    } else if (!isUnchanged(saved) && choices[part.key] !== 'edited') {
      const { key, label, describeValue } = part;
      conflicts.push({ key, label, edited: describeValue(edited), saved: describeValue(saved) });
    }
  }
  return { values, conflicts };
}
