import Speech from '@mhpdev/react-native-speech';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { nearestVoice } from '../nearestVoice';
import type { Speaker } from '../ports';

/** Google's engine may speak from its servers, unless it is given a voice named as local. */
async function localVoice(tag: string): Promise<{ voice?: string }> {
  if (Platform.OS === 'ios') return {};
  const voices = await Speech.getAvailableVoices();
  const local = voices.filter(({ identifier }) => identifier.endsWith('-local'));
  const voice = nearestVoice(local, tag, ({ language }) => language);
  return voice ? { voice: voice.identifier } : {};
}

export const speaker: Speaker = {
  speak(text, tag) {
    let isStopped = false;
    async function say(): Promise<void> {
      const voice = await localVoice(tag);
      if (!isStopped) await Speech.speak(text, { language: tag, ducking: true, ...voice });
    }
    // The words are on the screen too, so a phone that can't speak just stays silent.
    say().catch(noop);
    return () => {
      isStopped = true;
      Speech.stop().catch(noop);
    };
  },
};
