import type { DueDate } from '../../../tasks/due';
import { findDue } from '../../../words/dates/findDue';
import { findPeople, type Named } from '../../../words/findPeople';
import { titleWithout } from '../../../words/title';
import type { Asker } from '../../asker';
import { NO_TOPICS } from '../../topics';
import type { Setting } from '../reading';
import { tidyQuestion } from '../terms/tidy';
import { readNewTask, type NewTask } from './readNewTask';
import { after, findRecipient, without, withoutPreamble } from './requestText';
import { ACTION_TAIL, ACTIONS, ASKS, ON_A_LIST, type Action } from './requestWords';

/** Something to do to the tasks that `target` describes. */
export interface Change {
  action: Action;
  target: string;
  to?: Named[];
  due?: DueDate;
}

/** "Give the lease to Ben" is a change if there is such a task, and a new task if not. */
export interface Request {
  kind: 'request';
  change: Change | null;
  newTask: NewTask | null;
}

function targetIn(text: string): string {
  const target = without(text, ACTION_TAIL, ON_A_LIST);
  // In "everything on my list", the list is what says which.
  return /^(?:off )?(?:everything|all(?: \S+)?|todo)$/i.test(target)
    ? without(text, ACTION_TAIL)
    : target;
}

function readChange(text: string, action: Action, asker: Asker): Change | null {
  const rest = after(text, ACTIONS[action]);
  if (rest === null) return null;
  if (action === 'move') {
    const worded = rest.replace(/ (?:to|until) /gi, ' by ').replace(/ al (?=\S+$)/i, ' para el ');
    const due = findDue(worded, asker);
    return due && { action, target: targetIn(titleWithout(worded, due.spans)), due: due.date };
  }
  if (action !== 'reassign') return { action, target: targetIn(rest) };
  const recipient = findRecipient(rest, asker);
  return recipient
    ? { action, target: targetIn(titleWithout(rest, [recipient])), to: recipient.people }
    : null;
}

function readAsTyped(question: string, asker: Asker): Request | null {
  const text = withoutPreamble(question);
  // "Que Nuria llame" is an order, though "que" opens most questions.
  const isOrder = /^que /i.test(text) && findPeople(text, asker.people)[0]?.start === 'que '.length;
  if (!isOrder && after(text, ASKS) !== null) return null;
  const actions = Object.keys(ACTIONS) as Action[];
  const [change = null] = actions.flatMap(action => readChange(text, action, asker) ?? []);
  const newTask = readNewTask(text, asker) ?? readNewTask(question, asker);
  return change || newTask ? { kind: 'request', change, newTask } : null;
}

/** The verb and the name. What follows is the user's own title, and is never respelled. */
const OPENING = /^(?:\S+ ){0,3}\S+/;

/** Null for a question. */
export function readRequest(question: string, setting: Setting): Request | null {
  const mended = question.replace(OPENING, opening => tidyQuestion(opening, setting, NO_TOPICS));
  return readAsTyped(question, setting.asker) ?? readAsTyped(mended, setting.asker);
}
