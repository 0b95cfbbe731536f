import type { FailureReason } from '@overto/domain/api/failure';
import type { LinkView } from '@overto/domain/links/linkView';
import { languageOf, type Language } from '@overto/domain/text/language';
import { call, type Request } from './api';
import { state } from './state';
import { paint } from './view/paint';
import { loadVocabulary } from './words/vocabulary';

let queue: Promise<unknown> = Promise.resolve();

/** One call at a time, so that taps arrive in order and no old view paints over a newer one. */
function inTurn<T>(job: () => Promise<T>): Promise<T> {
  const outcome = queue.then(job, job);
  queue = outcome;
  return outcome;
}

/** The reader's choice lives in the tab's history: it outlasts a reload, and stores nothing. */
function chosenLanguage(): Language | null {
  return typeof history.state === 'string' ? languageOf(history.state) : null;
}

function likelyLanguage(): Language {
  return chosenLanguage() ?? state.view?.language ?? languageOf(navigator.language);
}

async function show(view: LinkView | null, failure: FailureReason | null = null): Promise<void> {
  // A wrong guess at the language costs a round trip, which the task's own words needn't wait for.
  const isAheadOfLabels = !state.view && view?.task && view.language !== likelyLanguage();
  const vocabulary = loadVocabulary(view?.language ?? likelyLanguage());
  Object.assign(state, { view, failure });
  if (isAheadOfLabels) paint('unlabelled');
  Object.assign(state, await vocabulary);
  paint();
}

function look(): Promise<void> {
  return inTurn(async () => {
    const reply = call('getLink', { language: chosenLanguage() });
    // Fetched beside the task rather than after it, which saves a round trip when the guess is right.
    void loadVocabulary(likelyLanguage());
    const { result, failure } = await reply;
    if (result) await show(result);
    else if (failure === 'linkInactive' || !state.view) await show(null, failure);
    else paint();
  });
}

/** Shows the task at once, and again when its translation is ready. Taps never wait for that. */
export async function refresh(): Promise<void> {
  await look();
  if (!state.view?.task?.canTranslate) return;
  const { result } = await call('getLink', { language: state.view.language, translate: true });
  if (result) await look();
}

export function chooseLanguage(language: Language): Promise<void> {
  history.replaceState(language, '');
  return refresh();
}

/** Answers with why it wasn't saved, or null. `outdated` means that the task had moved on. */
export function send(
  request: Omit<Request<'updateLink'>, 'language'>,
): Promise<FailureReason | 'outdated' | null> {
  return inTurn(async () => {
    const { result, failure } = await call('updateLink', {
      ...request,
      language: likelyLanguage(),
    });
    if (failure === 'linkInactive') await show(null, failure);
    if (!result) return failure;
    await show(result.view);
    return result.isSaved ? null : 'outdated';
  });
}
