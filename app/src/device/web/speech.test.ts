import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { listener } from './listener';
import { speaker } from './speaker';

beforeEach(() => void vi.stubGlobal('window', globalThis));

afterEach(() => vi.unstubAllGlobals());

test('a browser that recognises speech only on a server gets no microphone', async () => {
  vi.stubGlobal('SpeechRecognition', vi.fn());
  expect(await listener.permission()).toBe('unavailable');
});

test('listening stays on the device, and an error ends it once', () => {
  const start = vi.fn();
  const end = vi.fn();
  vi.stubGlobal(
    'SpeechRecognition',
    class {
      start = start;
    },
  );
  listener.listen('es-MX', { words: vi.fn(), end });

  const [recognition] = start.mock.contexts;
  expect(recognition).toMatchObject({ lang: 'es-ES', processLocally: true });
  recognition.onerror({ error: 'audio-capture' });
  expect(end.mock.calls).toEqual([[true]]);
  recognition.onend();
  expect(end).toHaveBeenCalledOnce();
});

test('an answer is read in a local voice or not at all', () => {
  const local = { lang: 'en-GB', localService: true };
  const hosted = ['en-US', 'es-ES'].map(lang => ({ lang, localService: false }));
  const speak = vi.fn();
  vi.stubGlobal('speechSynthesis', { getVoices: () => [...hosted, local], speak });
  vi.stubGlobal('SpeechSynthesisUtterance', vi.fn());

  speaker.speak('Nothing is late.', 'en-US');
  speaker.speak('Nada va con retraso.', 'es-ES');
  expect(speak.mock.calls).toMatchObject([[{ voice: local }]]);
});
