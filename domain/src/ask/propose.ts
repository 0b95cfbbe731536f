import { isActive, isHandedOff, isMine, type Task } from '../tasks/task';
import type { Named } from '../words/findPeople';
import type { Draft, Reply } from './ask';
import { clarify, refuse, reply, type Exchange } from './exchange';
import { isOfKind, only, type Filter, type Query } from './query';
import type { NewTask } from './read/requests/readNewTask';
import type { Change, Request } from './read/requests/readRequest';
import { pickAmong } from './read/terms/pronouns';
import { sharesOf } from './run/rank';
import { runQuery } from './run/runQuery';
import { understand } from './understand';

type ChangeDraft = Exclude<Draft, { type: 'handOff' }>;

const isMineToDo = (task: Task, myId: string): boolean => isActive(task) && isMine(task, myId);
const isMineToSteer = (task: Task, myId: string): boolean =>
  isActive(task) && task.creatorId === myId;

/** Which tasks a draft is worth offering for. The rules of each command still have the last word. */
const APPLIES: Record<ChangeDraft['type'], (task: Task, myId: string) => boolean> = {
  checkIn: (task, myId) => isActive(task) && isHandedOff(task, myId),
  start: (task, myId) => task.status === 'Open' && isMine(task, myId),
  done: isMineToDo,
  handBack: isMineToDo,
  reopen: (task, myId) => task.status === 'Done' && task.creatorId === myId,
  cancel: isMineToSteer,
  move: isMineToSteer,
  reassign: isMineToSteer,
};

/** By preference. What someone else asked for can't be cancelled, but it can be handed back. */
function draftsFor({ action, due }: Change, to: Named | undefined): ChangeDraft[] {
  if (action === 'move') return due ? [{ type: action, due }] : [];
  if (action === 'reassign') return to ? [{ type: action, personId: to.id }] : [];
  return action === 'cancel' ? [{ type: 'cancel' }, { type: 'handBack' }] : [{ type: action }];
}

/** "Nudge Ben" means what has gone quiet with Ben, if anything has. */
async function targetsOf({ action }: Change, query: Query, exchange: Exchange): Promise<Task[]> {
  const find = async (filters: Filter[]): Promise<Task[]> =>
    (await runQuery({ ...query, filters }, exchange.asker, exchange.library)).tasks;
  const filters = [...query.filters, ...query.claims];
  const namesOnlyPeople = filters.every(filter => isOfKind(filter, 'assignee'));
  const quiet =
    action === 'checkIn' && namesOnlyPeople
      ? await find([...filters, only({ kind: 'quiet' })])
      : [];
  return quiet.length > 0 ? quiet : find(filters);
}

async function offer(draft: ChangeDraft, tasks: Task[], exchange: Exchange): Promise<Reply> {
  const { voice, library } = exchange;
  const cites = tasks.map(({ id }) => id);
  const [single] = cites.length === 1 ? await library.get(cites) : [];
  const text = voice.say(`draft.${draft.type}`, {
    what: single ? voice.quote(single.title) : voice.say('draft.these', voice.amount(cites.length)),
    names: voice.list(sharesOf(tasks, 'assignee').map(({ name }) => voice.short(name))),
    name: 'personId' in draft ? voice.nameOf(draft.personId) : '',
    day: 'due' in draft ? voice.day(draft.due.day) : '',
  });
  return reply(exchange, { outcome: 'draft', text, cites, draft });
}

/** Null if the words describe no task. */
async function proposeChange(change: Change, exchange: Exchange): Promise<Reply | null> {
  const reading = await understand(change.target, exchange);
  if (reading.kind === 'namesakes') return clarify(exchange, reading.among);
  if (reading.kind !== 'query' || reading.query.filters.length === 0) return null;
  // Only a check-in, which changes nothing, may go by the closest title.
  if (reading.skipped?.length && change.action !== 'checkIn') return null;
  const targets = await targetsOf(change, reading.query, exchange);
  if (targets.length === 0) return null;

  for (const draft of draftsFor(change, pickAmong(change.to ?? [], exchange.meant)[0])) {
    const tasks = targets.filter(task => APPLIES[draft.type](task, exchange.asker.me.id));
    if (tasks.length > 0) return offer(draft, tasks, exchange);
  }
  return { ...refuse(exchange, `cannot.${change.action}`), cites: targets.map(({ id }) => id) };
}

function proposeTask({ title, to, due }: NewTask, exchange: Exchange): Reply {
  const { voice, asker, meant } = exchange;
  const [person] = pickAmong(to, meant);
  const text = person
    ? voice.say(person.id === asker.me.id ? 'draft.handOff.you' : 'draft.handOff', {
        name: voice.short(person.name),
      })
    : voice.say('draft.handOff.nobody');
  const draft: Draft = { type: 'handOff', title, personId: person?.id ?? null, due };
  return reply(exchange, { outcome: 'draft', text, draft });
}

/** Answers a request with a draft. It saves and sends nothing. */
export async function propose({ change, newTask }: Request, exchange: Exchange): Promise<Reply> {
  const recipients = pickAmong((change ?? newTask)?.to ?? [], exchange.meant);
  if (recipients.length > 1) return clarify(exchange, recipients);

  const changed = change && (await proposeChange(change, exchange));
  if (changed && (changed.outcome !== 'unsupported' || !newTask)) return changed;
  if (!newTask) return refuse(exchange, 'cannot.find');
  return change
    ? propose({ kind: 'request', change: null, newTask }, exchange)
    : proposeTask(newTask, exchange);
}
