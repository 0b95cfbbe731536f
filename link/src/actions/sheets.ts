import { formatDue } from '@overto/domain/links/formatDue';
import type { LinkChange } from '@overto/domain/links/updateLink';
import { DAY, MINUTE } from '@overto/domain/time/durations';
import { say, state } from '../state';
import { byId, focusOutcome, setText } from '../view/dom';
import { clearNote } from './answers';
import { attempt, report, typedIn } from './attempt';

/** Wires a sheet, and returns what opens it. `confirm` says whether the sheet's job is done. */
function sheet(
  id: string,
  confirm: (button: HTMLElement | null) => Promise<boolean>,
  afterwards: () => void,
): () => void {
  const dialog = byId<HTMLDialogElement>(id);
  dialog.oninput = () => report(id, null);
  dialog.onreset = event => {
    // Cancel keeps what was typed, for the reader who opens the sheet again.
    event.preventDefault();
    dialog.close();
  };
  dialog.onsubmit = async event => {
    event.preventDefault();
    if (!(await confirm(event.submitter))) return;
    dialog.close();
    afterwards();
  };
  return () => {
    report(id, null);
    dialog.showModal();
  };
}

/** A sheet that sends a reason. A note that was already typed on the page becomes that reason. */
function reasonSheet(
  id: string,
  fieldId: string,
  changeFor: (text: string) => LinkChange | null,
): () => void {
  const field = byId<HTMLTextAreaElement>(fieldId);
  let borrowed = '';
  const open = sheet(
    id,
    async button => {
      const change = changeFor(typedIn(fieldId));
      return change !== null && attempt({ button, area: id, changes: [change] });
    },
    () => {
      field.value = '';
      clearNote(borrowed);
      focusOutcome();
    },
  );
  return () => {
    if (field.value === borrowed || field.value === '') field.value = borrowed = typedIn('note');
    open();
  };
}

function dayAt(instant: number): string {
  return new Date(instant).toISOString().slice(0, 10);
}

function wireMoreTime(): void {
  const day = byId<HTMLInputElement>('day');
  const open = reasonSheet('timeSheet', 'timeReason', text => {
    const time = state.view?.task?.due?.time ?? null;
    if (day.validity.valid) return { type: 'askTime', due: { day: day.value, time }, text };
    report('timeSheet', say('laterDate'));
    return null;
  });
  // The field follows the browser's language, which may read 01/10 otherwise than the reader does.
  function spellOut(): void {
    const reader = { language: state.language, now: Date.now() };
    setText(
      'dayInWords',
      day.validity.valid ? formatDue({ day: day.value, time: null }, reader) : null,
    );
  }
  day.oninput = spellOut;
  byId('moreTime').onclick = () => {
    const due = state.view?.task?.due;
    const today = Date.now() - new Date().getTimezoneOffset() * MINUTE;
    day.min = dayAt(due ? Math.max(today, Date.parse(due.day) + DAY) : today);
    if (!day.validity.valid) day.value = day.min;
    spellOut();
    open();
  };
}

/** Returns what opens the sheet that stops the sender, since a link can ask for it directly. */
export function wireSheets(): () => void {
  wireMoreTime();
  byId('cannot').onclick = reasonSheet('backSheet', 'backReason', text => ({
    type: 'handBack',
    text,
  }));

  const allow = byId('allow');
  allow.onclick = async () => {
    if (await attempt({ button: allow, area: 'footer', stopped: false })) byId('stop').focus();
  };
  const offerStop = sheet(
    'stopSheet',
    button => attempt({ button, area: 'stopSheet', stopped: true }),
    () => allow.focus(),
  );
  byId('stop').onclick = offerStop;
  return offerStop;
}
