import { hasArrived } from '../../tasks/arrival';
import { isOverdue, isSilent } from '../../tasks/quiet';
import { isActive, isHandedOff, isMine, isSelfAssigned, type Task } from '../../tasks/task';
import { DAY } from '../../time/durations';
import { isOfKind, requiredId, type Query } from '../query';
import { notesOf } from '../run/conditions';
import { keywordsOf } from '../topics';
import type { Speaker } from './speaker';

/** The ending of the keys that speak to the asker about themselves. */
const toYou = (isMe: boolean): '.you' | '' => (isMe ? '.you' : '');

export function standing(task: Task, voice: Speaker): string {
  const isOwn = isMine(task, voice.asker.me.id);
  const at = task.closedAt ?? task.startedAt ?? task.openedAt;
  const about = { title: task.title, name: voice.short(task.assigneeName) };
  if (at === null && !isOwn)
    return voice.say(hasArrived(task) ? 'task.unopened' : 'task.undelivered', about);
  const when = voice.on(voice.dayOf(at ?? task.assignedAt));
  return voice.say(`task.${task.status}${toYou(isOwn)}`, { ...about, when });
}

export function deadline(task: Task, voice: Speaker, form: '' | '.titled' = ''): string {
  const { due, title } = task;
  if (!due) return form && voice.say('task.undated.titled', { title });
  const day = voice.day(due.day);
  const time =
    due.time &&
    new Date(`${due.day}T${due.time}Z`).toLocaleTimeString(voice.language, {
      timeStyle: 'short',
      timeZone: 'UTC',
    });
  return voice.say(`task.${isOverdue(task, voice.now) ? 'late' : 'due'}${form}`, {
    title,
    day: time ? voice.say('task.at', { day, time }) : day,
  });
}

/** The latest note, by the person and with the words that were asked about if there is one. */
export function quoteNote(task: Task, query: Query, voice: Speaker, form: '' | '.titled'): string {
  const authorId = requiredId(query.filters, 'author');
  const notes = authorId
    ? task.recentNotes.filter(note => note.actorId === authorId)
    : notesOf(task);
  const sought = query.filters.flatMap(({ any }) =>
    any.flatMap(condition => (condition.kind === 'mention' ? keywordsOf(condition.words) : [])),
  );
  const note =
    notes.findLast(({ text = '' }) => keywordsOf(text).some(word => sought.includes(word))) ??
    notes.at(-1);
  if (!note?.text) return '';
  return voice.say(`task.note${form}${toYou(note.actorId === voice.asker.me.id)}`, {
    title: task.title,
    name: voice.short(note.actorName),
    when: voice.on(voice.dayOf(note.at)),
    text: note.text,
  });
}

function withReason(sentence: string, text: string | undefined, voice: Speaker): string {
  return text ? `${sentence}: ${voice.quote(text)}` : `${sentence}.`;
}

export function tellRequest(task: Task, voice: Speaker): string {
  const { request, title } = task;
  if (request?.kind !== 'time') return '';
  const about = { title, name: voice.short(task.assigneeName), day: voice.day(request.due.day) };
  const sentence = voice.say(`task.wantsTime${toYou(isMine(task, voice.asker.me.id))}`, about);
  return withReason(sentence, request.text, voice);
}

export function tellHandBack({ title, lastEvent }: Task, voice: Speaker): string {
  const { type, actorId, actorName, at, text } = lastEvent;
  if (type !== 'handed_back') return '';
  const about = { title, name: voice.short(actorName), when: voice.on(voice.dayOf(at)) };
  const sentence = voice.say(`task.handedBack${toYou(actorId === voice.asker.me.id)}`, about);
  return withReason(sentence, text, voice);
}

function origin(task: Task, voice: Speaker): string {
  if (isSelfAssigned(task)) return '';
  const isMineToSteer = task.creatorId === voice.asker.me.id;
  return voice.say(`task.from${toYou(isMineToSteer)}`, {
    title: task.title,
    name: voice.short(isMineToSteer ? task.assigneeName : task.creatorName),
    when: voice.on(voice.dayOf(task.assignedAt)),
  });
}

/** The one further thing that is most worth knowing. */
function news(task: Task, query: Query, voice: Speaker): string {
  const isTheirs = isHandedOff(task, voice.asker.me.id);
  const silence = voice.amount(Math.floor((voice.now - task.lastEventAt) / DAY));
  if (task.chasedAt && [...query.filters, ...query.claims].some(each => isOfKind(each, 'chased')))
    return voice.say('task.chased', { when: voice.on(voice.dayOf(task.chasedAt)) });
  return (
    tellRequest(task, voice) ||
    quoteNote(task, query, voice, '') ||
    (isTheirs && isSilent(task, voice.now) ? voice.say('task.silent', silence) : '')
  );
}

/** One task in a few sentences, led by what was asked. Some may be empty. */
export function describeTask(task: Task, query: Query, voice: Speaker): string[] {
  const { focus, rank } = query;
  if (focus === 'when' && isActive(task)) {
    const holder = { name: voice.short(task.assigneeName) };
    const isOwn = isMine(task, voice.asker.me.id);
    return [deadline(task, voice, '.titled'), voice.say(`task.with${toYou(isOwn)}`, holder)];
  }
  const due = isActive(task) ? deadline(task, voice) : '';
  if (focus === 'origin' || rank?.by === 'assigned')
    return [origin(task, voice), standing(task, voice), due];
  return [
    standing(task, voice),
    due,
    focus === 'notes' ? voice.say('task.noNotes') : news(task, query, voice),
  ];
}
