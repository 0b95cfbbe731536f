import type { FailureReason } from '@overto/domain/api/failure';
import type { LinkView } from '@overto/domain/links/linkView';
import { firstName } from '@overto/domain/text/names';
import { ENGLISH, type Vocabulary, type Word } from './words/vocabulary';

export interface State extends Vocabulary {
  view: LinkView | null;
  /** Why there is no view. */
  failure: FailureReason | null;
  showsOriginal: boolean;
}

export const state: State = { ...ENGLISH, view: null, failure: null, showsOriginal: false };

/** A phrase in the page's language. `{name}` is the sender's first name unless it is given. */
export function say(word: Word, given: Record<string, string | number> = {}): string {
  const values: typeof given = { name: firstName(state.view?.senderName ?? ''), ...given };
  return state.words[word].replace(/\{(\w+)\}/g, (_, key: string) => String(values[key]));
}
