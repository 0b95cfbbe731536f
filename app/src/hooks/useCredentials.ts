import { createAccount, requestCode, verifyCode } from '@overto/domain/accounts/signIn';
import { languageOf } from '@overto/domain/text/language';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Auth } from 'firebase/auth';
import { useTranslation } from 'react-i18next';
import type * as Credentials from '../services/credentials';
import { useCaller } from './useCall';
import { usePorts } from './usePorts';

type Attempt<Input, Result = void> = UseMutationResult<Result, Error, Input>;

/** Firebase is loaded only now, so that the sign-in screen never waits for it. */
export function useAttempt<Input, Result>(
  job: (credentials: typeof Credentials, auth: Auth, input: Input) => Promise<Result>,
): Attempt<Input, Result> {
  const ports = usePorts();
  return useMutation({
    // The input holds a password or a code.
    gcTime: 0,
    async mutationFn(input) {
      const [credentials, { auth }] = await Promise.all([
        import('../services/credentials'),
        ports.connect(),
      ]);
      return job(credentials, auth, input);
    },
  });
}

export function useSendCode(): Attempt<string, unknown> {
  const call = useCaller();
  const language = languageOf(useTranslation().i18n.language);
  return useMutation({ mutationFn: email => call(requestCode, { email, language }) });
}

export function usePasswordSignIn(): Attempt<{ email: string; password: string }> {
  return useAttempt(({ signInWithPassword }, auth, { email, password }) =>
    signInWithPassword(auth, email, password),
  );
}

/** Signs in or, if the address has no account yet, gives the ticket for making one. */
export function useCodeSignIn(): Attempt<{ email: string; code: string }, string | null> {
  const call = useCaller();
  return useAttempt(async ({ signInWithToken }, auth, request) => {
    const proof = await call(verifyCode, request);
    if (proof.account === 'none') return proof.ticket;
    await signInWithToken(auth, proof.token);
    return null;
  });
}

export function useSignUp(): Attempt<{
  email: string;
  ticket: string;
  displayName: string;
  password: string;
}> {
  const call = useCaller();
  const { timeZone } = usePorts().locale();
  const language = languageOf(useTranslation().i18n.language);
  return useAttempt(async ({ signInAsNewcomer }, auth, { password, ...given }) => {
    const { token } = await call(createAccount, { ...given, language, timeZone });
    await signInAsNewcomer(auth, token, password);
  });
}

export function useChangePassword(): Attempt<string> {
  return useAttempt(({ changePassword }, auth, password) => changePassword(auth, password));
}
