import { fireEventAsync, screen } from '@testing-library/react-native';
import { ID_TOKEN, storeCopy, unsentChanges } from '../support/account';
import { launch, press } from '../support/phone';

/** One reply that serves both of the calls that Firebase Authentication makes to sign in. */
const SIGNED_IN = {
  localId: 'ana',
  idToken: ID_TOKEN,
  refreshToken: 'refresh',
  expiresIn: '3600',
  users: [{ localId: 'ana' }],
};

test('words from Siri wait for the sign-in, and then become a draft', async () => {
  await storeCopy();
  launch({ link: 'overto://new?text=Book%20the%20venue' });

  await fireEventAsync.changeText(await screen.findByLabelText('Email'), 'ana@example.com');
  expect(screen.queryByLabelText('What needs doing?')).toBeNull();
  await press('Use my password');
  await fireEventAsync.changeText(await screen.findByLabelText('Password'), 'a long password');
  jest.mocked(fetch).mockImplementation(async url => {
    if (!String(url).includes('/accounts:')) throw new TypeError('Network request failed');
    return { ok: true, json: async () => SIGNED_IN };
  });
  await press('Sign in');

  expect(await screen.findByLabelText('What needs doing?')).toHaveDisplayValue('Book the venue');
  expect(await unsentChanges()).toEqual([]);
});
