import type { createAccount, requestCode, verifyCode } from '@overto/domain/accounts/signIn';
import { DEFAULT_NOTICES, PRO_TRIAL, type User } from '@overto/domain/accounts/user';
import type { RequestOf, ResponseOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import { appLanguageOf } from '@overto/domain/text/language';
import type { CallableRequest } from 'firebase-functions/https';
import { renderLetter } from '../delivery/mail/renderLetter';
import { post } from '../delivery/post';
import { claimGroupPlaces } from '../groups/followAccount';
import { callerAddress } from '../platform/callable';
import { all } from '../platform/collection';
import type { Server } from '../platform/server';
import { transact } from '../platform/work';
import { hasAuthUser, replaceAuthUser } from './authUsers';
import { claimTasks } from './claimTasks';
import { codeLetter } from './codeLetter';
import { issueCode, redeemCode } from './codes';
import { users, userWithEmail } from './store';
import { isTicketFor, issueTicket } from './tickets';

/** The Auth user is made last, so the next sign-in finishes a sign-up that was cut short. */
async function admit(server: Server, user: User): Promise<string> {
  if (!(await hasAuthUser(server.auth, user))) {
    await claimTasks(server, user);
    await claimGroupPlaces(server, user);
    await replaceAuthUser(server.auth, user);
  }
  return server.auth.createCustomToken(user.id);
}

export async function handleRequestCode(
  server: Server,
  call: CallableRequest<unknown>,
  { email, language }: RequestOf<typeof requestCode>,
): Promise<ResponseOf<typeof requestCode>> {
  const code = await issueCode(server, email, callerAddress(call));
  const letter = renderLetter(codeLetter(code, appLanguageOf(language)));
  const failure = await post(server, { to: email, fromName: 'Overto', ...letter });
  if (failure) throw new Failure(failure === 'rejected' ? 'mailFailed' : 'server');
  return {};
}

export async function handleVerifyCode(
  server: Server,
  call: CallableRequest<unknown>,
  { email, code }: RequestOf<typeof verifyCode>,
): Promise<ResponseOf<typeof verifyCode>> {
  await redeemCode(server, { email, caller: callerAddress(call) }, code);
  const [user] = await all(userWithEmail(server.db, email));
  return user
    ? { account: 'existing', token: await admit(server, user) }
    : { account: 'none', ticket: issueTicket(server, email) };
}

/** Safe to repeat: after a lost reply, the same ticket signs in to the account that it made. */
export async function handleCreateAccount(
  server: Server,
  _call: CallableRequest<unknown>,
  { ticket, ...given }: RequestOf<typeof createAccount>,
): Promise<ResponseOf<typeof createAccount>> {
  if (!isTicketFor(server, given.email, ticket)) throw new Failure('expiredCode');
  const user = await transact(server, async work => {
    const [existing] = await work.find(userWithEmail(server.db, given.email));
    if (existing) return existing;
    // Firestore's own ids are letters and digits, which tells them apart from contacts' ids.
    const ref = users(server.db).doc();
    const createdAt = server.now();
    const created: User = {
      id: ref.id,
      ...given,
      companyValues: '',
      notices: DEFAULT_NOTICES,
      proUntil: createdAt + PRO_TRIAL,
      createdAt,
    };
    work.set(ref, created);
    return created;
  });
  return { token: await admit(server, user) };
}
