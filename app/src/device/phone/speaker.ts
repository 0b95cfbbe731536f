import Speech, { type VoiceOptions } from '@mhpdev/react-native-speech';
import { noop } from 'es-toolkit';
import { Platform } from 'react-native';
import { nearestVoice } from '../nearestVoice';
import type { Speaker } from '../ports';

/** How Google's engine names the voices that may send the text to its servers. */
const HOSTED_VOICE = /-(network|language)$/;

async function localVoice(tag: string): Promise<VoiceOptions | null> {
  const voices = await Speech.getAvailableVoices();
  const local = voices.filter(({ identifier }) => !HOSTED_VOICE.test(identifier));
  const voice = nearestVoice(local, tag, ({ language }) => language);
  if (!voice) return null;
  // iOS lists novelty voices too. Given only a language, it takes the person's own choice.
  return Platform.OS === 'ios' ? { language: voice.language } : { voice: voice.identifier };
}

export const speaker: Speaker = {
  speak(text, tag) {
    let isStopped = false;
    async function say(): Promise<void> {
      const voice = await localVoice(tag);
      if (voice && !isStopped) await Speech.speak(text, { ...voice, ducking: true });
    }
    // The words are on the screen too, so a phone that can't speak just stays silent.
    say().catch(noop);
    return () => {
      isStopped = true;
      Speech.stop().catch(noop);
    };
  },
};
