import { isOverdue } from '../../tasks/quiet';
import { counterpartOf, isMine, type Task } from '../../tasks/task';
import { clip } from '../../text/length';
import { firstName } from '../../text/names';
import type { Day } from '../../time/days';
import { voiceOf, type Reader, type Voice } from '../voice';
import { namedTasks, type CheckInTasks } from './coverage';
import { en } from './en';
import { es } from './es';
import { isAwaitingAnswer, standingOf, standingSince } from './standing';

/** Short enough that the longest list still fits in a note. */
const TITLE_IN_A_LINE = 70;

type CheckInVoice = Voice<typeof en>;

/** The day that the assignee asked for, unless that has passed too. */
function askedDay({ request }: Task, { today }: CheckInVoice): Day | null {
  return request?.kind === 'time' && request.due.day >= today ? request.due.day : null;
}

function question(task: Task, voice: CheckInVoice): string {
  const asked = askedDay(task, voice);
  if (asked) return voice.say('ask.askedForTime', { asked: voice.day(asked) });
  const standing = standingOf(task);
  const needsDate = standing === 'askedForTime' || isOverdue(task, voice.now);
  return voice.say(needsDate ? `ask.${standing}.late` : `ask.${standing}`);
}

function since(task: Task, voice: CheckInVoice): string {
  return voice.on(voice.dayOf(standingSince(task)));
}

function shortQuestion(task: Task, voice: CheckInVoice): string {
  return voice.say(`line.${standingOf(task)}`, { when: since(task, voice) });
}

function outlook(task: Task, voice: CheckInVoice): string {
  const asked = askedDay(task, voice);
  if (asked) return voice.say('update.askedForTime', { asked: voice.day(asked) });
  if (!task.due) return voice.say('update.undated');
  if (isOverdue(task, voice.now)) return voice.say('update.late');
  return voice.say('update.due', { day: voice.day(task.due.day) });
}

function update(task: Task, voice: CheckInVoice): string {
  const progress =
    task.startedAt === null
      ? voice.say('update.open')
      : voice.say('update.started', { when: voice.on(voice.dayOf(task.startedAt)) });
  return `${progress} ${outlook(task, voice)}`;
}

function askAboutOne(task: Task, voice: CheckInVoice): string[] {
  const due = isOverdue(task, voice.now) ? 'due.late' : 'due';
  return [
    voice.say(`about.${standingOf(task)}`, { title: task.title, when: since(task, voice) }),
    ...(task.due ? [voice.say(due, { day: voice.on(task.due.day) })] : []),
    question(task, voice),
  ];
}

function reportOnOne(task: Task, voice: CheckInVoice): string[] {
  const opening = isAwaitingAnswer(task) ? 'update.opening.asked' : 'update.opening';
  return [voice.say(opening, { title: task.title }), update(task, voice)];
}

function bullet(task: Task, voice: CheckInVoice): string {
  const title = clip(task.title, TITLE_IN_A_LINE);
  if (!task.due) return voice.say('line.undated', { title });
  const day = voice.day(task.due.day);
  return voice.say(isOverdue(task, voice.now) ? 'line.late' : 'line.due', { title, day });
}

function lines(tasks: Task[], voice: CheckInVoice, remark: typeof question): string[] {
  const named = namedTasks(tasks).map(task => `${bullet(task, voice)} ${remark(task, voice)}`);
  const count = tasks.length - named.length;
  return named.length > 0 && count > 0 ? [...named, voice.say('line.more', { count })] : named;
}

function askAboutSeveral(tasks: Task[], voice: CheckInVoice): string[] {
  const count = tasks.length;
  const list = lines(tasks, voice, shortQuestion);
  const opening = voice.say(list.length > 0 ? 'several.opening' : 'several.unnamed', { count });
  const isLate = tasks.some(task => isOverdue(task, voice.now));
  return [opening, ...list, voice.say(isLate ? 'several.closing.late' : 'several.closing')];
}

function reportOnSeveral(tasks: Task[], voice: CheckInVoice): string[] {
  return [voice.say('update.several', { count: tasks.length }), ...lines(tasks, voice, update)];
}

/** A friendly question about hand-offs, or an update for whoever handed the user these tasks. */
export function writeCheckIn(tasks: CheckInTasks, userId: string, reader: Reader): string {
  const voice = voiceOf({ en, es }, reader);
  const [first] = tasks;
  const isUpdate = isMine(first, userId);
  const name = firstName(counterpartOf(first, userId).name ?? '');
  const body =
    tasks.length === 1
      ? (isUpdate ? reportOnOne : askAboutOne)(first, voice).join(' ')
      : (isUpdate ? reportOnSeveral : askAboutSeveral)(tasks, voice).join('\n');
  return `${voice.say('greeting', { name })} ${body}`;
}
