import { send } from '../session';
import { state } from '../state';
import { byId } from '../view/dom';
import { identified } from './attempt';

// Every way that a person can scroll starts with one of these. A script can scroll without any.
const SIGNS_OF_A_PERSON = ['pointerdown', 'wheel', 'keydown', 'click'];

/** Mail scanners and link previews load pages too, so only a person's touch counts as opening. */
export function wireOpened(): void {
  let isTelling = false;

  async function tell({ isTrusted, target }: Event): Promise<void> {
    // Working and Done say as much themselves, and shouldn't wait behind another call.
    const isAnswer = target instanceof Node && byId('answers').contains(target);
    if (!isTrusted || isAnswer || isTelling || state.view?.task?.isOpened !== false) return;
    isTelling = true;
    await send({ changes: [identified({ type: 'open' })] });
    isTelling = false;
  }

  for (const sign of SIGNS_OF_A_PERSON) addEventListener(sign, tell, { passive: true });
}
