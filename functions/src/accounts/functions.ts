import { createAccount, requestCode, verifyCode } from '@overto/domain/accounts/signIn';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { callable } from '../platform/callable';
import type { Feature } from '../platform/feature';
import { carryName } from './carryName';
import { handleCreateAccount, handleRequestCode, handleVerifyCode } from './signIn';

const LONG_JOB = { timeoutSeconds: 540, memory: '1GiB' } as const;

export const accountFunctions: Feature = getServer => ({
  requestCode: callable(getServer, requestCode, handleRequestCode),
  verifyCode: callable(getServer, verifyCode, handleVerifyCode),
  createAccount: callable(getServer, createAccount, handleCreateAccount),
  carryName: onDocumentUpdated(
    { document: 'users/{userId}', retry: true, ...LONG_JOB },
    async ({ params, data }) => {
      const isRenamed = data?.before.get('displayName') !== data?.after.get('displayName');
      if (isRenamed) await carryName(getServer(), params.userId);
    },
  ),
});
