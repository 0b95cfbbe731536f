import { deleteAccount, previewDeletion } from '@overto/domain/accounts/deletion';
import { exportData } from '@overto/domain/accounts/exportData';
import { createAccount, requestCode, verifyCode } from '@overto/domain/accounts/signIn';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { callable, userCallable } from '../platform/callable';
import type { Feature } from '../platform/feature';
import { carryName } from './carryName';
import { handleDeleteAccount, handlePreviewDeletion } from './deleteAccount';
import { eraseAccount, resumeErasures } from './eraseAccount';
import { handleExportData } from './exportData';
import { handleCreateAccount, handleRequestCode, handleVerifyCode } from './signIn';

const LONG_JOB = { timeoutSeconds: 540, memory: '1GiB' } as const;

export const accountFunctions: Feature = getServer => ({
  requestCode: callable(getServer, requestCode, handleRequestCode),
  verifyCode: callable(getServer, verifyCode, handleVerifyCode),
  createAccount: callable(getServer, createAccount, handleCreateAccount),
  carryName: onDocumentUpdated(
    { document: 'users/{userId}', retry: true, ...LONG_JOB },
    async ({ params, data }) => {
      const name: string = data?.after.get('displayName');
      if (name !== data?.before.get('displayName'))
        await carryName(getServer(), params.userId, name);
    },
  ),
  exportData: userCallable(getServer, exportData, handleExportData),
  previewDeletion: userCallable(getServer, previewDeletion, handlePreviewDeletion),
  deleteAccount: callable(getServer, deleteAccount, handleDeleteAccount),
  eraseAccount: onDocumentCreated(
    { document: 'deletions/{userId}', retry: true, ...LONG_JOB },
    ({ params }) => eraseAccount(getServer(), params.userId),
  ),
  resumeErasures: onSchedule({ schedule: 'every 6 hours', ...LONG_JOB }, () =>
    resumeErasures(getServer()),
  ),
});
