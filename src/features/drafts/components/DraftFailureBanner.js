import { Banner } from '../../../components/Banner';

/** Warns while `autosave`, from useDraftAutosave, cannot store the draft. */
export function DraftFailureBanner({ autosave }) {
  return autosave.hasWriteFailed ? (
    <Banner
      tone="warning"
      title="Couldn’t keep a draft."
      message="Your entry is still here. Save it before you leave."
    />
  ) : null;
}
