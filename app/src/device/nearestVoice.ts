import { languageOf } from '@overto/domain/text/language';

/** The voice for exactly this tag, or else any voice of its language. */
export function nearestVoice<Voice>(
  voices: Voice[],
  tag: string,
  tagOf: (voice: Voice) => string,
): Voice | undefined {
  return (
    voices.find(voice => tagOf(voice) === tag) ??
    voices.find(voice => tagOf(voice).split(/[-_]/)[0] === languageOf(tag))
  );
}
