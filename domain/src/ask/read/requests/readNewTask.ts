import type { DueDate } from '../../../tasks/due';
import type { Named } from '../../../words/findPeople';
import { readLine } from '../../../words/line/readLine';
import { titleWithout } from '../../../words/title';
import { tokenize } from '../../../words/tokens';
import { isTaskVerb } from '../../../words/verbs';
import type { Asker } from '../../asker';
import { after, contains, findRecipient, without, withoutPreamble } from './requestText';
import * as words from './requestWords';

export interface NewTask {
  title: string;
  /** Everyone whom the name could mean. */
  to: Named[];
  due: DueDate | null;
}

export function fromLine(line: string, asker: Asker): NewTask {
  const { title, who, due } = readLine(line, { ...asker, myName: asker.me.name });
  const task = { title: title.replace(/\?$/, ''), due: due && { day: due.day, time: due.time } };
  if (!who) return { ...task, to: [] };
  if (who.kind === 'several') return { ...task, to: who.candidates };
  return { ...task, to: [who.kind === 'me' ? asker.me : who.person] };
}

/** A title with its person wherever they stand: "the retro to Kofi", "Kofi a task to run the retro". */
function withRecipient(text: string, asker: Asker): NewTask | null {
  const recipient = findRecipient(text, asker);
  if (!recipient) return null;
  return { ...fromLine(titleWithout(text, [recipient]), asker), to: recipient.people };
}

/** "Add milk to my list", "set a reminder to call the vet". */
function readEntry(text: string, asker: Asker): NewTask | null {
  const line = withoutPreamble(without(text, words.ON_A_LIST));
  const added = after(line, words.ADDS);
  const isAdded = added !== null || contains(text, words.WANTS_LISTED);
  const isListed = isAdded && (contains(text, words.ON_A_LIST) || contains(text, words.AN_ENTRY));
  if (!isListed && !contains(text, words.WANTS_NOTED)) return null;

  // The line reader knows most openings, and leaves the others in the title.
  const whole = fromLine(line, asker);
  const { title, to, due } =
    added !== null && whole.to.length === 0 ? fromLine(added, asker) : whole;
  const task = { title: without(title, words.ENTRY_REMAINS), to, due };
  return to.length > 0 ? task : { ...task, to: [asker.me] };
}

export function readNewTask(text: string, asker: Asker): NewTask | null {
  const asLine = fromLine(text.replace(/^let (\S+) know/i, 'tell $1'), asker);
  const isForAnother = asLine.to.some(({ id }) => id !== asker.me.id);
  const handed = after(text, words.HANDS_OFF);
  if ((isForAnother && handed !== null) || after(text, words.ASKS_SOMEONE) !== null) return asLine;

  const given = after(text, words.GIVES);
  const task = (given !== null && withRecipient(given, asker)) || readEntry(text, asker);
  if (task) return task;

  // "Kofi to book the room" hands off, and "Kofi open tasks" asks.
  const [verb = '', ...object] = tokenize(asLine.title).map(({ word }) => word);
  const isErrand =
    isTaskVerb(verb) &&
    object.length > 0 &&
    (object.length > 2 || object[0] === 'the' || !/^(?:open|update|work|list)$/.test(verb)) &&
    !contains(text, words.ABOUT_TASKS);
  const isOwner = tokenize(text)[1]?.word === "'s";
  // "I need to pay the rent" is a plan if it has a day, and may be a wish for help if not.
  const isPlanned = asLine.to.length > 0 && asLine.due !== null && !/^(?:see|find|get)$/.test(verb);
  return (isForAnother || isPlanned) && isErrand && !isOwner ? asLine : null;
}
