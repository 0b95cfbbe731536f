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

const ownPack = (): LanguagePack => ({ langs: [navigator.language], processLocally: true });

/** A browser that doesn't know `processLocally` would send the audio to a hosted service. */
function recognisesOnDevice(): boolean {
  return 'SpeechRecognition' in window && 'processLocally' in SpeechRecognition.prototype;
}

export const listener: Listener = {
  async permission() {
    const pack = recognisesOnDevice()
      ? await SpeechRecognition.available(ownPack())
      : 'unavailable';
    if (pack === 'unavailable') return 'unavailable';
    const microphone = await queryPermission('microphone');
    return microphone === 'granted' && pack !== 'available' ? 'unasked' : microphone;
  },

  async requestPermission() {
    // Both start at once, because the download is allowed only straight after a tap.
    const [isInstalled, microphone] = await Promise.all([
      SpeechRecognition.install(ownPack()).catch(() => false),
      navigator.mediaDevices.getUserMedia({ audio: true }).catch(() => null),
    ]);
    microphone?.getTracks().forEach(track => track.stop());
    if (!isInstalled) return 'unavailable';
    return microphone ? 'granted' : 'denied';
  },

  listen(tag, on) {
    let didFail = false;
    const recognition = new SpeechRecognition();
    recognition.lang = tag;
    recognition.processLocally = true;
    recognition.interimResults = true;
    recognition.onresult = ({ results }) =>
      on.words(Array.from(results, result => result.item(0).transcript).join(''));
    recognition.onerror = ({ error }) => {
      didFail = error !== 'no-speech' && error !== 'aborted';
    };
    recognition.onend = () => on.end(didFail);
    recognition.start();
    return () => recognition.stop();
  },
};
