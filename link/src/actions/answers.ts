import type { LinkChange } from '@overto/domain/links/updateLink';
import { byId, focusOutcome, setVisible } from '../view/dom';
import { attempt, lengthProblem, report, typedIn } from './attempt';

const AREA = 'noteForm';

/** Empties the note field, unless more was typed while `sent` was on its way. */
export function clearNote(sent: string): void {
  if (typedIn('note') === sent) byId<HTMLTextAreaElement>('note').value = '';
  setVisible('sendNote', typedIn('note'));
}

async function answer(id: string, around: (note: LinkChange[]) => LinkChange[]): Promise<void> {
  const text = typedIn('note');
  const button = byId(id);
  const changes = around(text ? [{ type: 'note', text }] : []);
  if (await attempt({ button, area: AREA, changes })) clearNote(text);
  if (button.offsetParent === null) focusOutcome();
}

/** Whatever is in the note field goes with the tap. The assigner's row shows whichever is last. */
export function wireAnswers(): void {
  byId('start').onclick = () => answer('start', note => [{ type: 'start' }, ...note]);
  byId('done').onclick = () => answer('done', note => [...note, { type: 'done' }]);
  byId('mistake').onclick = () => answer('mistake', note => [...note, { type: 'askReopen' }]);
  byId(AREA).onsubmit = event => {
    event.preventDefault();
    void answer('sendNote', note => note);
  };
  byId('note').oninput = () => {
    setVisible('sendNote', typedIn('note'));
    report(AREA, lengthProblem(typedIn('note')));
  };
}
