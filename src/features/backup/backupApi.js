import { baseApi, defineMutation, defineQuery } from '../../store/baseApi';
import { ALL_CACHE_TAGS, CacheTag } from '../../store/cacheTags';
import {
  buildBackupFile,
  dismissBackupReminder,
  recordBackup,
  selectBackupStatus,
  selectDataSummary,
} from './backupRepository';
import {
  deleteRestorePoint,
  restoreBackup,
  selectRestorePoints,
  undoRestore,
  validateBackup,
} from './restoreRepository';

const SAVED_DATA_TAGS = ALL_CACHE_TAGS.filter(tag => tag !== CacheTag.DRAFTS);

export const backupApi = baseApi.injectEndpoints({
  endpoints: builder => ({
    getBackupStatus: defineQuery(builder, selectBackupStatus, SAVED_DATA_TAGS),
    getDataSummary: defineQuery(builder, selectDataSummary, ALL_CACHE_TAGS),
    getRestorePoints: defineQuery(builder, selectRestorePoints, [CacheTag.PREFERENCES]),
    // These two change nothing. They are mutations so that a whole backup is never cached.
    buildBackupFile: defineMutation(builder, buildBackupFile, []),
    validateBackup: defineMutation(builder, validateBackup, []),
    recordBackup: defineMutation(builder, recordBackup, [CacheTag.PREFERENCES]),
    dismissBackupReminder: defineMutation(builder, dismissBackupReminder, [CacheTag.PREFERENCES]),
    restoreBackup: defineMutation(builder, restoreBackup, ALL_CACHE_TAGS),
    undoRestore: defineMutation(builder, undoRestore, ALL_CACHE_TAGS),
    deleteRestorePoint: defineMutation(builder, deleteRestorePoint, [CacheTag.PREFERENCES]),
  }),
});

export const {
  useBuildBackupFileMutation,
  useDeleteRestorePointMutation,
  useDismissBackupReminderMutation,
  useGetBackupStatusQuery,
  useGetDataSummaryQuery,
  useGetRestorePointsQuery,
  useRecordBackupMutation,
  useRestoreBackupMutation,
  useUndoRestoreMutation,
  useValidateBackupMutation,
} = backupApi;
