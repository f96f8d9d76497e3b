import { useState } from 'react';
import { useWriteAction } from '../../hooks/useWriteAction';
import { ShareOutcome, useShareFiles } from '../export/useShareFiles';
import { useBuildBackupFileMutation, useRecordBackupMutation } from './backupApi';
import { BACKUP_MIME_TYPE } from './backupFormat';

/**
 * Shares a new backup, and records it once it has left the app. Android normally reports no
 * outcome; `isUnconfirmed` is then true until the user answers whether the file was saved.
 */
export function useBackupSharing() {
  const runWrite = useWriteAction();
  const { shareFiles, isSharing } = useShareFiles();
  const [buildBackupFile, { isLoading: isBuilding }] = useBuildBackupFileMutation();
  const [recordBackup] = useRecordBackupMutation();
  const [unconfirmedBackup, setUnconfirmedBackup] = useState(null);

  async function recordSavedBackup(backup) {
    if (await runWrite(recordBackup(backup))) {
      setUnconfirmedBackup(null);
    }
  }

  async function shareBackup() {
    let backup;
    const outcome = await shareFiles(async () => {
      const { createdAt, changeNumber, ...file } = await buildBackupFile().unwrap();
      backup = { createdAt, changeNumber };
      return { mimeType: BACKUP_MIME_TYPE, files: [file] };
    });
    if (outcome === ShareOutcome.COMPLETED) {
      await recordSavedBackup(backup);
    } else if (outcome === ShareOutcome.DISMISSED) {
      setUnconfirmedBackup(backup);
    }
  }

  return {
    shareBackup,
    isBuilding,
    isSharing,
    isUnconfirmed: unconfirmedBackup !== null,
    confirmBackup: () => recordSavedBackup(unconfirmedBackup),
    dismissConfirmation: () => setUnconfirmedBackup(null),
  };
}
