import type { User } from '@overto/domain/accounts/user';
import type { RequestOf, ResponseOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import { LIMITS } from '@overto/domain/limits';
import { counterpartOf, isActive, type Task } from '@overto/domain/tasks/task';
import { appLanguageOf, type Language } from '@overto/domain/text/language';
import { requiredText, tidyLine } from '@overto/domain/text/schemas';
import { SECOND } from '@overto/domain/time/durations';
import {
  fitOneCheckIn,
  namedTasks,
  type CheckInTasks,
} from '@overto/domain/writers/checkIn/coverage';
import { writeCheckIn } from '@overto/domain/writers/checkIn/writeCheckIn';
import type { draftCheckIn } from '@overto/domain/writers/draftCheckIn';
import { uniq } from 'es-toolkit';
import * as z from 'zod';
import { users } from '../../accounts/store';
import { persons } from '../../people/store';
import { calendar } from '../../platform/calendar';
import { read } from '../../platform/collection';
import type { Server } from '../../platform/server';
import { visibleTask } from '../../tasks/visibleTask';
import { recipientTranslator } from '../../translation/recipientTranslator';
import { askModel } from '../model/askModel';
import { checkInInstructions } from './prompts';
import { withModel } from './withModel';

type Recipient = Pick<User, 'language' | 'timeZone'>;

const replySchema = z.object({ message: requiredText(LIMITS.note) });

async function recipientOf({ db }: Server, sender: User, task: Task): Promise<Recipient> {
  const { id } = counterpartOf(task, sender.id);
  const account = await read(users(db).doc(id));
  if (account) return account;
  const contact = await read(persons(db).doc(id));
  return { language: contact?.language ?? sender.language, timeZone: sender.timeZone };
}

/** Quotes each title as the recipient saw it on their link or in their mail. */
function withTitlesIn(server: Server, tasks: CheckInTasks, to: Language): Promise<CheckInTasks> {
  const named = namedTasks(tasks);
  const translate = recipientTranslator(server, to, 3 * SECOND);
  async function retitle(task: Task): Promise<Task> {
    const passages = named.includes(task) ? [{ text: task.title, language: task.sourceLang }] : [];
    const translations = await translate(task.id, passages, task.creatorId);
    return { ...task, title: tidyLine(translations.get(task.title) ?? task.title) };
  }
  const [first, ...rest] = tasks;
  return Promise.all([retitle(first), ...rest.map(retitle)]);
}

export async function handleDraftCheckIn(
  server: Server,
  user: User,
  { taskIds }: RequestOf<typeof draftCheckIn>,
): Promise<ResponseOf<typeof draftCheckIn>> {
  const asked = await Promise.all(uniq(taskIds).map(id => visibleTask(server, user, id)));
  // A task that was finished a moment ago needs no chasing, and shouldn't hold up the others.
  const tasks = asked.filter(isActive);
  if (!fitOneCheckIn(tasks, user.id)) throw new Failure('notAllowed');

  const { language: theirs, timeZone } = await recipientOf(server, user, tasks[0]);
  const occasion = { timeZone, calendar, now: server.now() };
  const mine = appLanguageOf(user.language);
  const written = appLanguageOf(theirs) === theirs ? theirs : mine;
  const retitled = await withTitlesIn(server, tasks, theirs);
  const draft = writeCheckIn(retitled, user.id, { ...occasion, language: written });

  const reworded = await withModel(server, model =>
    askModel(model, { instructions: checkInInstructions(theirs), input: draft }, replySchema),
  );
  const language = reworded ? theirs : written;
  const isReadable = language === user.language || (!reworded && language === mine);
  return {
    text: reworded?.message ?? draft,
    language,
    meaning: isReadable ? null : writeCheckIn(tasks, user.id, { ...occasion, language: mine }),
  };
}
