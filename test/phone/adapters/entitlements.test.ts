import { Linking } from 'react-native';
import { operatorEntitlements } from '../../../app/src/device/entitlements';

const connect = async () => ({ auth: { authStateReady: jest.fn(), currentUser: { uid: 'ana' } } });

test("buying Pro opens the operator's page for this account", async () => {
  await operatorEntitlements(connect, 'https://shop.test/pro?for={account}').purchase();
  expect(Linking.openURL).toHaveBeenCalledWith('https://shop.test/pro?for=ana');
});

test('with no such page, Pro is not on sale', () => {
  expect(operatorEntitlements(connect).purchase).toBeNull();
});
