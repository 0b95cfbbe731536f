import { formatDue } from '@overto/domain/links/formatDue';
import type { LinkNote, LinkTask, Wording } from '@overto/domain/links/linkView';
import type { DueDate } from '@overto/domain/tasks/due';
import { colourIndex, initials } from '@overto/domain/text/names';
import { say, state } from '../state';
import { byId, create, setText, setVisible } from './dom';

const AVATAR_COLOURS = 6;
const LONG_TITLE = 60;

export function shown({ text, language, translation }: Wording): { text: string; lang: string } {
  return translation === null || state.showsOriginal
    ? { text, lang: language }
    : { text: translation, lang: state.view?.language ?? language };
}

function paintWording(id: string, wording: Wording): void {
  const { text, lang } = shown(wording);
  setText(id, text);
  byId(id).lang = lang;
}

export function dateOf(due: DueDate): { date: string } {
  const zone = due.time ? Intl.DateTimeFormat().resolvedOptions().timeZone : undefined;
  return { date: formatDue(due, { language: state.language, now: Date.now(), zone }) };
}

function noteItem({ isMine, author, at, wording }: LinkNote): HTMLElement {
  const { text, lang } = shown(wording);
  const name = isMine ? say('you') : (author ?? say('formerMember'));
  const when = new Date(at).toLocaleString(state.language, {
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return create(
    'li',
    { className: isMine ? 'mine' : 'theirs' },
    create('p', {}, create('b', { dir: 'auto' }, name), ` · ${when}`),
    create('p', { className: 'bubble', dir: 'auto', lang }, text),
  );
}

function paintAsker(senderName: string): void {
  const [before = '', after = ''] = state.words.asks.split('{name}');
  byId('asks').replaceChildren(before, create('b', { dir: 'auto' }, senderName), after);
  setText('avatar', initials(senderName));
  byId('avatar').dataset.colour = String(colourIndex(senderName, AVATAR_COLOURS));
}

function paintCard({ title, details, notes, due, status, isOverdue }: LinkTask): void {
  document.title = `${shown(title).text} · Overto`;
  paintWording('title', title);
  byId('title').classList.toggle('long', shown(title).text.length > LONG_TITLE);
  paintWording('details', details);
  setVisible('dueRow', due);
  setText('due', due && say('due', dateOf(due)));
  setText('status', status === 'Cancelled' ? null : say(status));
  byId('status').className = `chip ${status}`;
  setVisible('overdue', isOverdue);

  const wordings = [title, details, ...notes.map(({ wording }) => wording)];
  const toggle = say(state.showsOriginal ? 'showTranslation' : 'showOriginal');
  setText('original', wordings.some(({ translation }) => translation !== null) ? toggle : null);
}

function paintNotes(id: string, notes: LinkNote[]): void {
  const list = create('ol', { id, hidden: notes.length === 0 }, ...notes.map(noteItem));
  if (!list.isEqualNode(byId(id))) byId(id).replaceWith(list);
}

/** A note that waits for the reader is what brought them here, so it stands above the buttons. */
function paintThread(notes: LinkNote[]): void {
  const newestFirst = [...notes].reverse();
  const waiting = newestFirst[0]?.isMine === false ? 1 : 0;
  paintNotes('unanswered', newestFirst.slice(0, waiting));
  paintNotes('notes', newestFirst.slice(waiting));
  setVisible('thread', notes.length > waiting);
}

export function paintTask(task: LinkTask, senderName: string): void {
  const { status, request, notes } = task;
  const isDone = status === 'Done';
  paintAsker(senderName);
  paintCard(task);

  setText(
    'request',
    request?.kind === 'time'
      ? say('askedTime', dateOf(request.due))
      : request && say('askedReopen'),
  );
  for (const id of ['answers', 'moreTime', 'cannot']) setVisible(id, !isDone);
  for (const id of ['finished', 'mistake']) setVisible(id, isDone && !request);
  byId('start').setAttribute('aria-pressed', String(status === 'Working'));
  paintThread(notes);
}
