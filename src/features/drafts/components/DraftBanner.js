import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/overlay/OverlayProvider';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { spacing } from '../../../theme';
import { formatTimestamp } from '../../../utils/dates';
import { useDeleteDraftMutation } from '../draftsApi';

/** `draftTitle` says which draft is meant: "Unfinished game vs Old Foundry". */
export function createDiscardDraftDialog(draftTitle) {
  return {
    title: 'Discard this draft?',
    message: `${draftTitle}\n\nWhat you entered in it hasn’t been saved, and can’t be brought back.`,
    confirmLabel: 'Discard draft',
    cancelLabel: 'Keep it',
    isDestructive: true,
  };
}

/** Offers to continue `draft`, or to discard it after a confirmation. */
export function DraftBanner({ draft, title, onContinue }) {
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const [deleteDraft] = useDeleteDraftMutation();

  async function discardDraft() {
    if (await confirm(createDiscardDraftDialog(title))) {
      await runWrite(deleteDraft(draft.key));
    }
  }

  return (
    <Banner
      icon="pencil-outline"
      title={title}
      message={`\nDraft kept ${formatTimestamp(draft.savedAt)}`}
    >
      <View style={styles.actions}>
        <Button title="Discard" variant="text" onPress={discardDraft} />
        <Button title="Continue" icon="arrow-right" variant="text" onPress={onContinue} />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: spacing.xxl,
    justifyContent: 'flex-end',
    marginVertical: -spacing.sm,
  },
});
