import { appLanguageOf } from '@overto/domain/text/language';
import { noop, once } from 'es-toolkit';
import type { Listener } from '../ports';
import { queryPermission } from './permissions';

interface LanguagePack {
  langs: string[];
  processLocally: true;
}

/** The on-device part of the Web Speech API, which TypeScript doesn't declare yet. */
declare class SpeechRecognition {
  static available(pack: LanguagePack): Promise<string>;
  static install(pack: LanguagePack): Promise<boolean>;
  lang: string;
  processLocally: boolean;
  interimResults: boolean;
  onresult: (event: { results: SpeechRecognitionResultList }) => void;
  onerror: (event: { error: string }) => void;
  onend: () => void;
  start(): void;
  stop(): void;
}

/** Browsers have one model for a language, so en-DE and es-MX are heard as en-US and es-ES. */
function modelFor(tag: string): string {
  const { language, region } = new Intl.Locale(appLanguageOf(tag)).maximize();
  return `${language}-${region}`;
}

function packOf(tag = navigator.language): LanguagePack {
  return { langs: [modelFor(tag)], processLocally: true };
}

/** A browser that doesn't know `processLocally` would send the audio to a hosted service. */
function recognisesOnDevice(): boolean {
  return 'SpeechRecognition' in window && 'processLocally' in SpeechRecognition.prototype;
}

export const listener: Listener = {
  async permission() {
    const pack = recognisesOnDevice() ? await SpeechRecognition.available(packOf()) : 'unavailable';
    if (pack === 'unavailable') return 'unavailable';
    const microphone = await queryPermission('microphone');
    return microphone === 'granted' && pack !== 'available' ? 'unasked' : microphone;
  },

  async requestPermission() {
    // Both start at once, because the download is allowed only straight after a tap.
    const [isInstalled, microphone] = await Promise.all([
      SpeechRecognition.install(packOf()).catch(() => false),
      navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null),
    ]);
    microphone?.getTracks().forEach(track => track.stop());
    if (!isInstalled) return 'unavailable';
    return microphone ? 'granted' : 'denied';
  },

  listen(tag, on) {
    // Chrome follows some errors with an end, and not others.
    const end = once(on.end);
    const recognition = new SpeechRecognition();
    recognition.lang = modelFor(tag);
    recognition.processLocally = true;
    recognition.interimResults = true;
    recognition.onresult = ({ results }) =>
      on.words(Array.from(results, result => result.item(0).transcript).join(''));
    recognition.onerror = ({ error }) => {
      // The app's language may not be the browser's. Fetching it makes a later try work.
      if (error === 'language-not-supported') SpeechRecognition.install(packOf(tag)).catch(noop);
      end(error !== 'no-speech' && error !== 'aborted');
    };
    recognition.onend = () => end(false);
    recognition.start();
    return () => recognition.stop();
  },
};
