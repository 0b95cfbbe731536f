import Speech from '@mhpdev/react-native-speech';
import { listener } from '../../../app/src/device/phone/listener';
import { speaker } from '../../../app/src/device/phone/speaker';
import { NativeDictation } from '../../../app/src/device/phone/specs/NativeDictation';
import { onAndroid, settle } from '../support/platform';

describe('listening', () => {
  const native = jest.mocked(NativeDictation);
  const on = { words: jest.fn(), end: jest.fn() };
  const hear = (text: string) => native.onWords.mock.lastCall[0](text);

  beforeEach(() => {
    jest.useFakeTimers();
    native.onWords.mockReturnValue({ remove: jest.fn() });
    native.listen.mockImplementation(() => new Promise(end => native.stop.mockImplementation(end)));
  });

  afterEach(() => jest.useRealTimers());

  test('is unavailable on a phone that cannot do it on the device', async () => {
    native.isAvailable.mockResolvedValueOnce(false);
    expect(await listener.permission()).toBe('unavailable');
  });

  test.each([
    ['en-GB', 'en-GB'],
    ['en-DE', 'en-US'],
    ['es-MX', 'es-US'],
  ])('on Android, %s is heard as %s', (tag, model) => {
    onAndroid();
    listener.listen(tag, { words: jest.fn(), end: jest.fn() })();
    expect(native.listen).toHaveBeenCalledWith(model);
  });

  test('goes on while words come, and ends after a pause', async () => {
    listener.listen('en-US', on);
    await jest.advanceTimersByTimeAsync(7_000);
    hear('what is');
    await jest.advanceTimersByTimeAsync(1_500);
    hear('what is late');
    expect(on.end).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(2_000);
    expect(on.words).toHaveBeenLastCalledWith('what is late');
    expect(on.end.mock.calls).toEqual([[false]]);
  });

  test('lets go of the microphone when nothing is said', async () => {
    listener.listen('en-US', on);
    await jest.advanceTimersByTimeAsync(8_000);
    expect(on.end.mock.calls).toEqual([[false]]);
  });

  test('reports a failure, and then cannot cut off the next question', async () => {
    native.listen.mockRejectedValueOnce(new Error('busy'));
    const stop = listener.listen('en-US', on);
    await jest.runAllTimersAsync();
    stop();
    expect(on.end.mock.calls).toEqual([[true]]);
    expect(native.stop).not.toHaveBeenCalled();
  });
});

describe('speaking', () => {
  beforeEach(() => {
    onAndroid();
    jest.mocked(Speech.getAvailableVoices).mockResolvedValue([
      { identifier: 'en-us-x-iob-network', language: 'en-US' },
      { identifier: 'es-es-x-eea-network', language: 'es-ES' },
      { identifier: 'es-us-x-esc-local', language: 'es-US' },
    ]);
  });

  test('takes a local voice of the language over a closer hosted one', async () => {
    speaker.speak('Nada va con retraso.', 'es-ES');
    await settle();
    expect(Speech.speak).toHaveBeenCalledWith(
      'Nada va con retraso.',
      expect.objectContaining({ voice: 'es-us-x-esc-local' }),
    );
  });

  test('stays silent with only a hosted voice', async () => {
    speaker.speak('Nothing is late.', 'en-US');
    await settle();
    expect(Speech.speak).not.toHaveBeenCalled();
  });

  test('stays silent when it is stopped before it began', async () => {
    speaker.speak('Nada va con retraso.', 'es-US')();
    await settle();
    expect(Speech.speak).not.toHaveBeenCalled();
  });
});
