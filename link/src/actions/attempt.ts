import { LIMITS } from '@overto/domain/limits';
import type { LinkChange } from '@overto/domain/links/updateLink';
import { lengthOf } from '@overto/domain/text/length';
import { send } from '../session';
import { say } from '../state';
import { byId, each, setText } from '../view/dom';
import type { Word } from '../words/vocabulary';

const PROBLEMS: Partial<Record<string, Word>> = {
  outdated: 'outdated',
  tooManyLinkChanges: 'tooManyChanges',
};

/** Words keep their id until they are saved, so a retry after a lost reply can't say them twice. */
const unconfirmedIds = new Map<string, string>();

export function identified(change: LinkChange): { id: string; change: LinkChange } {
  const key = JSON.stringify(change);
  const id = unconfirmedIds.get(key) ?? crypto.getRandomValues(new Uint32Array(4)).join('-');
  if ('text' in change) unconfirmedIds.set(key, id);
  return { id, change };
}

/** What a field holds, or nothing if none of it can be seen. */
export function typedIn(id: string): string {
  const text = byId<HTMLTextAreaElement>(id).value.normalize().trim();
  return /[^\s\p{C}]/u.test(text) ? text : '';
}

export function lengthProblem(text: string): string | null {
  const over = lengthOf(text) - LIMITS.linkNote;
  return over > 0 ? say('tooLong', { max: LIMITS.linkNote, over }) : null;
}

/** Shows a problem beside the controls in `area`, and clears any other. */
export function report(area: string, problem: string | null): void {
  each('[role=alert]', alert => {
    alert.textContent = byId(area).contains(alert) ? problem : null;
    if (alert.textContent) alert.scrollIntoView({ block: 'nearest' });
  });
}

interface Attempt {
  button: HTMLElement | null;
  /** The id of the part of the page in which a problem shows. */
  area: string;
  changes?: LinkChange[];
  stopped?: boolean;
}

/** Sends one tap, with its button busy meanwhile. True if it was saved. */
export async function attempt({ button, area, changes = [], stopped }: Attempt): Promise<boolean> {
  if (button?.hasAttribute('aria-busy')) return false;
  const tooLong = lengthProblem(changes.find(change => 'text' in change)?.text ?? '');
  report(area, tooLong);
  if (tooLong) return false;

  button?.setAttribute('aria-busy', 'true');
  setText('announcer', say('sending'));
  const failure = await send({ changes: changes.map(identified), stopped });
  button?.removeAttribute('aria-busy');

  if (failure === null || failure === 'outdated')
    for (const change of changes) unconfirmedIds.delete(JSON.stringify(change));
  if (failure) report(area, say(PROBLEMS[failure] ?? 'notSent', { max: LIMITS.linkChangesPerDay }));
  byId('announcer').textContent = failure ? '' : say('saved');
  return failure === null;
}
