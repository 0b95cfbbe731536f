import type { exportData, ExportPage, ExportSection } from '@overto/domain/accounts/exportData';
import type { User } from '@overto/domain/accounts/user';
import type { RequestOf, ResponseOf } from '@overto/domain/api/endpoint';
import type { Task } from '@overto/domain/tasks/task';
import { chunk, difference, groupBy, range, sortBy, uniq } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { stoppedSenders } from '../delivery/manageStops';
import { stillSeenBy } from '../groups/hasLeftGroup';
import { groupsOf } from '../groups/store';
import { kidsOf, stampsOfParent } from '../kids/store';
import { contactsOf } from '../people/store';
import { all, readByIds, readEach } from '../platform/collection';
import type { Server } from '../platform/server';
import { events, tasks, tasksSeenBy } from '../tasks/store';
import { exported } from './exportFields';
import { pageOf, readSlice, wholePage, type Slice } from './exportPages';
import { aiRunsOf, deliveriesOwnedBy, eventsBy, marks, messagesBy, messagesOn } from './store';

/** Firestore's limit for one `in` filter. */
const IDS_PER_QUERY = 30;

function byTask<T extends { taskId: string }>(records: T[]): Map<string, T[]> {
  return new Map(Object.entries(groupBy(records, ({ taskId }) => taskId)));
}

async function pageOfTasks(db: Firestore, userId: string, slice: Slice<Task>): Promise<ExportPage> {
  const listed = slice.documents.map(({ record }) => record);
  const found = await stillSeenBy(db, userId, listed);
  // Events are keyed by revision, so one round trip fetches the histories of a whole page.
  const eventRefs = found.flatMap(({ id, lastEvent }) =>
    range(1, lastEvent.rev + 1).map(rev => events(db, id).doc(String(rev))),
  );
  const [histories, ...chats] = await Promise.all([
    readEach(db, eventRefs),
    ...chunk(found, IDS_PER_QUERY).map(some => all(messagesOn(db, ...some.map(({ id }) => id)))),
  ]);
  const eventsOf = byTask(histories);
  const messagesOf = byTask(sortBy(chats.flat(), ['at']));
  const withHistory = (task: Task): object => ({
    ...exported.task(task),
    events: (eventsOf.get(task.id) ?? []).map(exported.event),
    messages: (messagesOf.get(task.id) ?? []).map(exported.message),
  });
  return pageOf(slice, task => (found.includes(task) ? withHistory(task) : null));
}

/** The user's own words, on tasks that they can no longer see. */
async function pageOfWordsElsewhere<T extends { taskId: string; text?: string }>(
  db: Firestore,
  userId: string,
  slice: Slice<T>,
  shape: (record: T) => object,
): Promise<ExportPage> {
  const taskIds = uniq(slice.documents.flatMap(({ record }) => (record.text ? record.taskId : [])));
  const written = await readByIds(tasks(db), taskIds);
  const left = difference(written, await stillSeenBy(db, userId, written)).map(({ id }) => id);
  return pageOf(slice, record =>
    record.text && left.includes(record.taskId) ? shape(record) : null,
  );
}

export async function handleExportData(
  server: Server,
  user: User,
  { wanted }: RequestOf<typeof exportData>,
): Promise<ResponseOf<typeof exportData>> {
  const { db } = server;
  const { id } = user;
  const sections: Record<ExportSection, (after: string | null) => Promise<ExportPage>> = {
    users: async () => wholePage([exported.user(user)]),
    persons: async after => pageOf(await readSlice(contactsOf(db, id), after), exported.person),
    tasks: async after =>
      pageOfTasks(db, id, await readSlice(tasksSeenBy(db, id), after, task => task.lastEvent.rev)),
    notesElsewhere: async after =>
      pageOfWordsElsewhere(db, id, await readSlice(eventsBy(db, id), after), exported.event),
    messagesElsewhere: async after =>
      pageOfWordsElsewhere(db, id, await readSlice(messagesBy(db, id), after), exported.message),
    marks: async after => pageOf(await readSlice(marks(db, id), after), exported.mark),
    groups: async after => pageOf(await readSlice(groupsOf(db, id), after), exported.group),
    kids: async after => pageOf(await readSlice(kidsOf(db, id), after), exported.kid),
    stamps: async after => pageOf(await readSlice(stampsOfParent(db, id), after), exported.stamp),
    deliveries: async after =>
      pageOf(await readSlice(deliveriesOwnedBy(db, id), after), exported.delivery),
    stoppedSenders: async () => wholePage(await stoppedSenders(server, user.email)),
    aiRuns: async after => pageOf(await readSlice(aiRunsOf(db, id), after), exported.aiRun),
  };
  const pages = wanted.map(async ({ section, after }) => ({
    section,
    ...(await sections[section](after)),
  }));
  return { pages: await Promise.all(pages) };
}
