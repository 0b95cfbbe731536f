import { check, PERMISSIONS, request } from 'react-native-permissions';
import { needing } from '../../../app/src/device/phone/permissions';
import { onAndroid } from '../support/platform';

const { IOS, ANDROID } = PERMISSIONS;

const feature = () =>
  needing({ android: [ANDROID.RECORD_AUDIO], ios: [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION] });

test.each([
  ['denied', 'unasked'],
  ['blocked', 'denied'],
  ['limited', 'limited'],
  ['granted', 'granted'],
] as const)('what the library calls %s is %s', async (status, meaning) => {
  jest.mocked(check).mockResolvedValue(status);
  expect(await feature().permission()).toBe(meaning);
});

test('a refusal of the first prompt spares the person the second', async () => {
  jest.mocked(request).mockResolvedValue('blocked');
  expect(await feature().requestPermission()).toBe('denied');
  expect(jest.mocked(request).mock.calls).toEqual([[IOS.MICROPHONE]]);
});

test('on Android a refusal is remembered, until it is undone in Settings', async () => {
  onAndroid();
  const microphone = feature();
  jest.mocked(check).mockResolvedValue('denied');
  jest.mocked(request).mockResolvedValue('denied');

  expect(await microphone.requestPermission()).toBe('denied');
  expect(request).toHaveBeenCalledWith(ANDROID.RECORD_AUDIO);
  expect(await microphone.permission()).toBe('denied');

  jest.mocked(check).mockResolvedValue('granted');
  expect(await microphone.permission()).toBe('granted');
});
