import { Linking } from 'react-native';
import { watchLinks } from '../../../app/src/device/phone/links';
import { settle } from '../support/platform';

const follow = (url: string) => jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });

test.each([
  ['overto://new?text=Call%20Ben', [['/new?text=Call%20Ben']]],
  ['https://overto.test/tasks/a', [['/tasks/a']]],
  ['https://overto.test.example/tasks/a', []],
])('%s opens %j', (url, opened) => {
  const open = jest.fn();
  watchLinks('https://overto.test')(open);
  follow(url);
  expect(open.mock.calls).toEqual(opened);
});

test('the link that started the app opens once, not again for the next person to sign in', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('overto://needs-you');
  const onLink = watchLinks('https://overto.test');
  await settle();

  const open = jest.fn();
  const signOut = onLink(open);
  await settle();
  signOut();
  onLink(open);
  await settle();
  expect(open.mock.calls).toEqual([['/needs-you']]);
});
