import { directionOf } from '@overto/domain/links/direction';
import { LANGUAGE_NAMES } from '@overto/domain/text/language';
import { say, state } from '../state';
import type { Word } from '../words/vocabulary';
import { byId, each, setText, setVisible } from './dom';
import { paintList } from './paintList';
import { paintTask } from './paintTask';

const BROKEN_LINK = 'M9 17H7A5 5 0 0 1 7 7M15 7h2a5 5 0 0 1 4 8M8 12h4M2 2l20 20';
const NOTICE_ICONS: Partial<Record<Word, string>> = {
  handedBack: 'M9 14 4 9l5-5M4 9h10.5a5.5 5.5 0 0 1 0 11H11',
  unreachable: 'M21 12a9 9 0 1 1-3-6.7L21 8M21 3v5h-5',
};

function paintLanguage(): void {
  const { language } = state;
  Object.assign(document.documentElement, { lang: language, dir: directionOf(language) });
  byId<HTMLSelectElement>('language').value = language;
  setText('languageName', LANGUAGE_NAMES[language]);
  each('[data-say]', element => {
    const text = say(element.dataset.say as Word);
    if (element.textContent !== text) element.textContent = text;
  });
  each('[data-label]', element =>
    element.setAttribute('aria-label', say(element.dataset.label as Word)),
  );
  byId<HTMLTextAreaElement>('note').placeholder = say('addNote');
}

function noticeWords(): [title: Word, text: Word] {
  const { view, failure } = state;
  if (view) return view.wasHandedBack ? ['handedBack', 'inactive'] : ['inactive', 'askSender'];
  if (failure === 'linkInactive') return ['inactive', 'askWhoever'];
  return failure === 'notFound' ? ['mangled', 'mangledHelp'] : ['unreachable', 'unreachableHelp'];
}

function paintNotice(): void {
  const [title, text] = noticeWords();
  const typed: string[] = [];
  each<HTMLTextAreaElement>('textarea', ({ value }) => typed.push(value));
  const unsent = state.view?.wasHandedBack ? '' : [...new Set(typed)].join('\n').trim();

  document.title = 'Overto';
  byId('noticeIcon').setAttribute('d', NOTICE_ICONS[title] ?? BROKEN_LINK);
  setText('noticeTitle', say(title));
  setText('noticeText', say(text));
  setVisible('retry', title === 'unreachable');
  setVisible('unsent', unsent);
  setText('unsentText', unsent);
  for (const id of ['timeSheet', 'backSheet']) byId<HTMLDialogElement>(id).close();
}

function paintFooter(): void {
  const { view } = state;
  setVisible('footer', view);
  setText('footnote', view?.stop ? say('stopped') : view?.task && say('openedIsSeen'));
  setVisible('stop', !view?.stop);
  setVisible('allow', view?.stop?.canUndo);
}

/** Brings the page in line with the state. No field is ever replaced, so typing is never cut off. */
export function paint(stage: 'unlabelled' | 'whole' = 'whole'): void {
  const { view } = state;
  document.body.className = stage;
  paintLanguage();
  if (view?.task) paintTask(view.task, view.senderName);
  else if (view?.listed.length) paintList(view.listed, view.senderName);
  else paintNotice();
  paintFooter();
  setVisible('switch', true);
  setVisible('loading', false);
  setVisible('task', view?.task);
  setVisible('list', view?.listed.length);
  setVisible('notice', !view?.task && !view?.listed.length);
}
