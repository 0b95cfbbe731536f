import { SECOND } from '@overto/domain/time/durations';
import { Platform } from 'react-native';
import { PERMISSIONS } from 'react-native-permissions';
import { nearestVoice } from '../nearestVoice';
import type { Listener } from '../ports';
import { needing } from './permissions';
import { NativeDictation } from './specs/NativeDictation';

const WAIT_FOR_FIRST_WORD = 8 * SECOND;
const WAIT_FOR_NEXT_WORD = 2 * SECOND;

// Android refuses a pairing that it has no model for, such as en-DE. iOS finds the nearest itself.
const ANDROID_MODELS = ['en-US', 'en-AU', 'en-CA', 'en-GB', 'en-IN', 'es-US', 'es-ES'];

function modelFor(tag: string): string {
  return Platform.OS === 'ios' ? tag : (nearestVoice(ANDROID_MODELS, tag, model => model) ?? tag);
}

const microphone = needing({
  android: [PERMISSIONS.ANDROID.RECORD_AUDIO],
  ios: [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION],
});

export const listener: Listener = {
  permission: async () =>
    (await NativeDictation.isAvailable()) ? microphone.permission() : 'unavailable',

  requestPermission: microphone.requestPermission,

  listen(tag, on) {
    let hasEnded = false;
    const stop = (): void => {
      if (!hasEnded) NativeDictation.stop();
    };
    // iOS listens until it is told to stop.
    let silence = setTimeout(stop, WAIT_FOR_FIRST_WORD);
    const words = NativeDictation.onWords(text => {
      clearTimeout(silence);
      silence = setTimeout(stop, WAIT_FOR_NEXT_WORD);
      on.words(text);
    });
    const end = (didFail: boolean): void => {
      hasEnded = true;
      clearTimeout(silence);
      words.remove();
      on.end(didFail);
    };
    NativeDictation.listen(modelFor(tag)).then(
      () => end(false),
      () => end(true),
    );
    return stop;
  },
};
