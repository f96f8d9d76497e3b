import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useConfirm, useToast } from '../../../components/overlay/OverlayProvider';
import { useWriteAction } from '../../../hooks/useWriteAction';
import { useGetUndoableImportQuery, useUndoImportMutation } from '../importApi';

/** Offers to reverse the last import, for as long as that is possible. */
export function UndoImport({ hasSummary, onUndone }) {
  const { data: changes } = useGetUndoableImportQuery();
  const [undoImport, { isLoading }] = useUndoImportMutation();
  const confirm = useConfirm();
  const runWrite = useWriteAction();
  const showToast = useToast();
  if (!changes) {
    return null;
  }
  const summary = changes.map(({ count, label }) => `${count} ${label}`).join(', ');

  async function confirmUndo() {
    const isConfirmed = await confirm({
      title: 'Undo this import?',
      message: `Everything goes back to how it was before these: ${summary}.`,
      confirmLabel: 'Undo',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed && (await runWrite(undoImport()))) {
      showToast({ message: 'Import undone' });
      onUndone?.();
    }
  }

  const button = (
    <Button
      title="Undo import"
      icon="undo"
      variant={hasSummary ? 'secondary' : 'text'}
      isBusy={isLoading}
      isDisabled={isLoading}
      onPress={confirmUndo}
    />
  );
  return hasSummary ? (
    <Banner
      icon="history"
      title="Your last import:"
      message={`${summary}. You can undo it until your next change.`}
    >
      {button}
    </Banner>
  ) : (
    button
  );
}
