import { pairKid } from '@overto/domain/kids/pairKid';
import { languageOf } from '@overto/domain/text/language';
import type { UseMutationResult } from '@tanstack/react-query';
import { newId } from '../services/newId';
import { useCaller } from './useCall';
import { useAttempt } from './useCredentials';
import { usePorts } from './usePorts';
import { usePreference } from './usePreference';

/** Trades a pairing code for a kid's sign-in on this device. */
export function usePairDevice(): UseMutationResult<void, Error, string> {
  const ports = usePorts();
  const call = useCaller();
  const [knownId, keepId] = usePreference('installId');
  return useAttempt(async ({ signInWithToken }, auth, code) => {
    const installId = knownId ?? newId();
    keepId(installId);
    const { tag, timeZone } = ports.locale();
    const { token } = await call(pairKid, { code, installId, timeZone, language: languageOf(tag) });
    await signInWithToken(auth, token);
  });
}
