import type { User } from '@overto/domain/accounts/user';
import { Failure } from '@overto/domain/api/failure';
import type { Narrowing } from '@overto/domain/ask/run/reach';
import { isLeader, type Group } from '@overto/domain/groups/group';
import { assigneeIdOf, type Task } from '@overto/domain/tasks/task';
import { startOfWeek } from '@overto/domain/time/days';
import { DAY } from '@overto/domain/time/durations';
import type { Report } from '@overto/domain/writers/report';
import { ONE_ON_ONE_DAYS, writeOneOnOne } from '@overto/domain/writers/reports/oneOnOne';
import { writeReview } from '@overto/domain/writers/reports/review';
import { SUMMARY_DAYS, writeSummary } from '@overto/domain/writers/reports/summary';
import { writeWeek } from '@overto/domain/writers/reports/week';
import type { Reader } from '@overto/domain/writers/voice';
import type { ReportRequest } from '@overto/domain/writers/writeReport';
import { uniqBy } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { groups } from '../../groups/store';
import { read } from '../../platform/collection';
import { visibleTasks } from '../ask/visibleTasks';

/** Decoding documents is most of a report's time, so it reads only what the writers look at. */
const FIELDS: (keyof Task)[] = [
  'id',
  'title',
  'status',
  'isChore',
  'groupId',
  'groupName',
  'creatorId',
  'creatorName',
  'assigneePersonId',
  'assigneeUserId',
  'assigneeName',
  'due',
  'dueAt',
  'closedAt',
  'lastEventAt',
];

const FIELDS_FOR_A_TALK: (keyof Task)[] = [
  ...FIELDS,
  'assignedAt',
  'startedAt',
  'request',
  'recentNotes',
];

async function groupLedBy(db: Firestore, user: User, groupId: string): Promise<Group> {
  const group = await read(groups(db).doc(groupId));
  if (!group?.participantIds.includes(user.id)) throw new Failure('notFound');
  if (!isLeader(group, user.id)) throw new Failure('notAllowed');
  return group;
}

/** Reads the tasks that a report rests on, among those that the user can see, and writes it. */
export async function gatherReport(
  db: Firestore,
  user: User,
  request: ReportRequest,
  reader: Reader,
): Promise<Report> {
  const { now, calendar, timeZone } = reader;
  const startOf = (day: string): number => calendar.instantOf(day, '00:00', timeZone);
  const source = visibleTasks(db, user.id);

  async function seenSince(
    from: number,
    narrowing: Narrowing = {},
    fields = FIELDS,
  ): Promise<Task[]> {
    const found = await Promise.all([
      source.scanClosed({ from, to: now }, fields),
      source.scanActive(narrowing, fields),
    ]);
    // A task that is finished between the two reads comes from both.
    return uniqBy(found.flat(), task => task.id);
  }

  switch (request.kind) {
    case 'review': {
      const end = calendar.instantOf(request.to, null, timeZone);
      const tasks = await source.scanClosed({ from: startOf(request.from), to: end }, FIELDS);
      return writeReview(tasks, user.id, request, reader);
    }
    case 'week': {
      const monday = startOfWeek(calendar.dayOf(now, timeZone));
      return writeWeek(await seenSince(startOf(monday)), user.id, reader);
    }
    case 'summary': {
      const { id, name } = await groupLedBy(db, user, request.groupId);
      const seen = await seenSince(now - SUMMARY_DAYS * DAY, { groupId: id });
      const inGroup = seen.filter(task => task.groupId === id);
      return writeSummary(inGroup, name, reader);
    }
    case 'oneOnOne': {
      const { groupId, personId, companyValues } = request;
      const { members } = await groupLedBy(db, user, groupId);
      const member = members.find(one => one.personId === personId);
      if (!member) throw new Failure('notFound');
      const from = now - ONE_ON_ONE_DAYS * DAY;
      const seen = await seenSince(from, { assigneeIds: [personId] }, FIELDS_FOR_A_TALK);
      // What they finished before signing up stays under the contact that they were added as.
      const ids = [personId, member.contact?.id];
      const theirs = seen.filter(task => ids.includes(assigneeIdOf(task)));
      return writeOneOnOne(
        theirs,
        { leaderId: user.id, memberName: member.name, companyValues },
        reader,
      );
    }
  }
}
