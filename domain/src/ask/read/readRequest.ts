import type { DueDate } from '../../tasks/due';
import { findDue } from '../../words/dates/findDue';
import { findPeople, type Named } from '../../words/findPeople';
import { PREAMBLE } from '../../words/line/leadWords';
import { readLine } from '../../words/line/readLine';
import { matchAt, skip } from '../../words/phrases';
import { titleWithout } from '../../words/title';
import { spanOf, tokenize, type Span } from '../../words/tokens';
import { isTaskVerb } from '../../words/verbs';
import type { Asker } from '../asker';
import * as words from './requestWords';

/** A new task. `to` holds everyone whom the name could mean. */
export interface NewTask {
  title: string;
  to: Named[];
  due: DueDate | null;
}

/** Something to do to the tasks that `target` describes. */
export interface Change {
  action: words.Action;
  target: string;
  to: Named[];
  due: DueDate | null;
}

/** "Give the lease to Ben" is a change if there is such a task, and a new task if not. */
export interface Request {
  kind: 'request';
  change: Change | null;
  newTask: NewTask | null;
}

function spansOf(text: string, pattern: RegExp): Span[] {
  const tokens = tokenize(text);
  return tokens.flatMap((_, at) => {
    const match = matchAt(tokens, at, pattern);
    return match ? [spanOf(tokens, at, match.next)] : [];
  });
}

/** What follows the phrase that a text opens with. */
function after(text: string, opening: RegExp): string | null {
  const tokens = tokenize(text);
  const match = matchAt(tokens, 0, opening);
  return match && text.slice(tokens[match.next]?.start ?? text.length);
}

function withoutPreamble(text: string): string {
  const tokens = tokenize(text);
  const at = skip(tokens, skip(tokens, skip(tokens, 0, PREAMBLE), words.WISH), PREAMBLE);
  return text.slice(tokens[at]?.start ?? text.length);
}

/** The name after the last "to" or "for", or the one that the text opens with. */
function findRecipient(text: string, asker: Asker): (Span & { people: Named[] }) | undefined {
  return findPeople(text, asker.people)
    .flatMap(name => {
      const lead = /(?:^|(?:^| )(?:to|for|a|para|on) )$/i.exec(text.slice(0, name.start));
      return lead ? [{ ...name, start: lead.index }] : [];
    })
    .at(-1);
}

function readChange(text: string, action: words.Action, asker: Asker): Change | null {
  const rest = after(text, words.ACTIONS[action]);
  if (rest === null) return null;
  const due = action === 'move' ? findDue(rest.replace(/ (to|until) /gi, ' by '), asker) : null;
  const recipient = action === 'reassign' ? findRecipient(rest, asker) : undefined;
  if ((action === 'move' && !due) || (action === 'reassign' && !recipient)) return null;

  const source = due ? rest.replace(/ (to|until) /gi, ' by ') : rest;
  const taken = [
    ...spansOf(source, words.ACTION_TAIL),
    ...spansOf(source, words.ON_A_LIST),
    ...(due?.spans ?? []),
    ...(recipient ? [recipient] : []),
  ];
  const target = titleWithout(source, taken);
  const isWholeList = /^(?:everything|all(?: \S+)?|todo)$/i.test(target);
  return {
    action,
    target: isWholeList ? rest : target,
    to: recipient?.people ?? [],
    due: due?.date ?? null,
  };
}

export function fromLine(line: string, asker: Asker, otherwise: Named[]): NewTask {
  const { title, who, due } = readLine(line, { ...asker, myName: asker.me.name });
  const task = { title: title.replace(/\?$/, ''), due: due && { day: due.day, time: due.time } };
  if (!who) return { ...task, to: otherwise };
  if (who.kind === 'several') return { ...task, to: who.candidates };
  return { ...task, to: [who.kind === 'me' ? asker.me : who.person] };
}

/** A title with its person wherever they stand: "the retro to Kofi", "Kofi the retro". */
function withRecipient(text: string, asker: Asker): NewTask | null {
  const recipient = findRecipient(text, asker);
  if (!recipient) return null;
  return { ...fromLine(titleWithout(text, [recipient]), asker, []), to: recipient.people };
}

function readNewTask(text: string, asker: Asker): NewTask | null {
  const plain = tokenize(text)
    .map(({ word }) => word)
    .join(' ');
  const line = titleWithout(text, spansOf(text, words.ON_A_LIST));
  const asLine = fromLine(line, asker, []);
  const isForAnother = asLine.to.some(({ id }) => id !== asker.me.id);
  const handed = after(line, words.HANDS_OFF);
  if (isForAnother && handed !== null) return asLine;

  const added = after(line, words.ADDS);
  const isListed =
    words.NAMES_LIST.test(plain) && (added !== null || words.WANTS_LISTED.test(plain));
  if (isListed || words.WANTS_NOTED.test(plain)) {
    const isLeadRead = after(asLine.title, words.ADDS) === null;
    return fromLine(isLeadRead ? line : (added ?? line), asker, [asker.me]);
  }
  if (after(text, words.ASKS_SOMEONE) !== null) return asLine;
  if (handed !== null) return /^me\b/i.test(handed) ? null : withRecipient(handed, asker);

  // "Kofi to book the room" hands off, and "Kofi open tasks" asks.
  const [verb = '', ...object] = tokenize(asLine.title).map(({ word }) => word);
  const isErrand = isTaskVerb(verb) && object.length > 0 && !words.NAMES_LIST.test(plain);
  return isForAnother && isErrand && !/^(?:open|update|work)$/.test(verb) ? asLine : null;
}

/** Null for a question. */
export function readRequest(question: string, asker: Asker): Request | null {
  const text = withoutPreamble(question);
  if (after(text, words.ASKS) !== null) return null;
  const actions = Object.keys(words.ACTIONS) as words.Action[];
  const [change = null] = actions.flatMap(action => readChange(text, action, asker) ?? []);
  const newTask = readNewTask(text, asker);
  return change || newTask ? { kind: 'request', change, newTask } : null;
}
