import { useState } from 'react';
import { useWriteAction } from '../../hooks/useWriteAction';
import { ShareOutcome, useShareFiles } from '../export/useShareFiles';
import { useBuildBackupFileMutation, useRecordBackupMutation } from './backupApi';
import { BACKUP_MIME_TYPE } from './backupFormat';

/**
 * Shares a new backup, and records it once it has left the app. When the share sheet reports a
 * dismissal, `isUnconfirmed` is true, and the user can still record it with `confirmBackup`.
 */
export function useBackupSharing() {
  const runWrite = useWriteAction();
  const { shareFiles, isSharing } = useShareFiles();
  const [buildBackupFile] = useBuildBackupFileMutation();
  const [recordBackup] = useRecordBackupMutation();
  const [unconfirmedTime, setUnconfirmedTime] = useState(null);

  async function recordSavedBackup(createdAt) {
    if (await runWrite(recordBackup(createdAt))) {
      setUnconfirmedTime(null);
    }
  }

  async function shareBackup() {
    let file;
    const outcome = await shareFiles(async () => {
      file = await buildBackupFile().unwrap();
      return { mimeType: BACKUP_MIME_TYPE, files: [file] };
    });
    if (outcome === ShareOutcome.COMPLETED) {
      await recordSavedBackup(file.createdAt);
    } else if (outcome === ShareOutcome.DISMISSED) {
      setUnconfirmedTime(file.createdAt);
    }
  }

  return {
    shareBackup,
    isSharing,
    isUnconfirmed: unconfirmedTime !== null,
    confirmBackup: () => recordSavedBackup(unconfirmedTime),
  };
}
