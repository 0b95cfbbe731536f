import { noop } from 'es-toolkit';
import { nearestVoice } from '../nearestVoice';
import type { Speaker } from '../ports';

/** A voice that isn't local sends the text to a hosted service, so with none it stays silent. */
function sayLocally(text: string, tag: string): void {
  const localVoices = speechSynthesis.getVoices().filter(voice => voice.localService);
  const voice = nearestVoice(localVoices, tag, ({ lang }) => lang);
  if (!voice) return;
  speechSynthesis.speak(
    Object.assign(new SpeechSynthesisUtterance(text), { voice, lang: voice.lang }),
  );
}

export const speaker: Speaker = {
  speak(text, tag) {
    if (!('speechSynthesis' in window)) return noop;
    const say = (): void => sayLocally(text, tag);
    // Browsers load their voices when they are first asked for them.
    if (speechSynthesis.getVoices().length > 0) say();
    else speechSynthesis.addEventListener('voiceschanged', say, { once: true });
    return () => {
      speechSynthesis.removeEventListener('voiceschanged', say);
      speechSynthesis.cancel();
    };
  },
};
