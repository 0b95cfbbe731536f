import { DEFAULT_NOTICES } from '@overto/domain/accounts/user';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { getTimeZone } from 'react-native-localize';
import { instances } from '../../../app/src/device/phone/instances';
import { rowOf, WHOLE } from '../../../app/src/repositories/copy';
import { CopyRepository } from '../../../app/src/repositories/copyRepository';
import { accountKey, deviceKey } from '../../../app/src/repositories/keys';
import { readUnder, writeRecord } from '../../../app/src/repositories/records';
import { story } from '../../fakes/taskStory';

const storage = createAsyncStorage('overto');

const ana = {
  id: 'ana',
  email: 'ana@example.com',
  displayName: 'Ana Weber',
  language: 'en',
  timeZone: getTimeZone(),
  companyValues: '',
  notices: DEFAULT_NOTICES,
  proUntil: Date.UTC(2100, 0),
  createdAt: 0,
};

export const tasks = [
  story('Approve the hiring plan', { from: 'ben', to: 'ana' }),
  story('Renew the lease', { to: 'maya' }, [1, 'maya', 'start']),
];

const launchTeam = {
  id: 'launch',
  name: 'Launch',
  kind: 'team',
  leaderIds: ['ana'],
  members: [
    { personId: 'ana', userId: 'ana', name: 'Ana Weber' },
    { personId: 'maya', userId: 'maya', name: 'Maya Chen' },
  ],
  memberPersonIds: ['ana', 'maya'],
  participantIds: ['ana', 'maya'],
};

const leo = {
  id: 'leo',
  parentId: 'ana',
  name: 'Leo',
  language: 'en',
  timeZone: 'UTC',
  deviceId: null,
  pairedAt: null,
  codeExpiresAt: null,
  onTimeStamps: 3,
  createdAt: 0,
};

const issued = Math.floor(Date.now() / 1_000);

export const ID_TOKEN = `e30.${btoa(JSON.stringify({ sub: ana.id, iat: issued, exp: issued + 3_600, auth_time: issued }))}.`;

/** Leaves the phone with Ana's offline copy and nothing else. */
export async function storeCopy() {
  await storage.clear();
  await new CopyRepository(storage, instances, ana.id).save({
    user: [{ id: WHOLE, version: 1, value: ana }],
    groups: [{ id: WHOLE, version: null, value: [launchTeam] }],
    kids: [{ id: WHOLE, version: null, value: [leo] }],
    tasks: tasks.map(rowOf),
  });
}

/** What the app and Firebase each keep of a sign-in. */
export async function storeSignIn() {
  await writeRecord(storage, deviceKey('session'), { id: ana.id, kind: 'user' });
  await writeRecord(createAsyncStorage('overto-sign-in'), 'firebase:authUser:key:[DEFAULT]', {
    uid: ana.id,
    emailVerified: true,
    isAnonymous: false,
    stsTokenManager: { refreshToken: 'r', accessToken: ID_TOKEN, expirationTime: ana.proUntil },
  });
}

export async function unsentChanges() {
  const entries = await readUnder(storage, accountKey(ana.id, 'outbox'));
  return Object.values(entries).map(text => JSON.parse(text).change);
}
