import type { User } from '@overto/domain/accounts/user';
import { Failure } from '@overto/domain/api/failure';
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
import type { Firestore, Query } from 'firebase-admin/firestore';
import { groups } from '../../groups/store';
import { all } from '../../platform/collection';
import { activeTasksSeenBy, closedTasksSeenBy } from '../store';
import { activeTasksInGroup, closedTasksInGroup } from './store';

async function groupLedBy(db: Firestore, user: User, groupId: string): Promise<Group> {
  const group = (await groups(db).doc(groupId).get()).data();
  if (!group?.participantIds.includes(user.id)) throw new Failure('notFound');
  if (!isLeader(group, user.id)) throw new Failure('notAllowed');
  return group;
}

/** A task that is finished between two reads comes from both, and counts once. */
async function together(...queries: Query<Task>[]): Promise<Task[]> {
  return uniqBy((await Promise.all(queries.map(all))).flat(), task => task.id);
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
  const seenSince = (from: number): Promise<Task[]> =>
    together(closedTasksSeenBy(db, user.id, from, now), activeTasksSeenBy(db, user.id));

  switch (request.kind) {
    case 'review': {
      const end = calendar.instantOf(request.to, null, timeZone);
      const tasks = await all(closedTasksSeenBy(db, user.id, startOf(request.from), end));
      return writeReview(tasks, user.id, request, reader);
    }
    case 'week': {
      const monday = startOfWeek(calendar.dayOf(now, timeZone));
      return writeWeek(await seenSince(startOf(monday)), user.id, reader);
    }
    case 'summary': {
      const { id, name } = await groupLedBy(db, user, request.groupId);
      const closed = closedTasksInGroup(db, user.id, id, now - SUMMARY_DAYS * DAY, now);
      return writeSummary(
        await together(closed, activeTasksInGroup(db, user.id, id)),
        name,
        reader,
      );
    }
    case 'oneOnOne': {
      const { groupId, personId, companyValues } = request;
      const { members } = await groupLedBy(db, user, groupId);
      const member = members.find(one => one.personId === personId);
      if (!member) throw new Failure('notFound');
      const seen = await seenSince(now - ONE_ON_ONE_DAYS * DAY);
      const theirs = seen.filter(task => assigneeIdOf(task) === personId);
      return writeOneOnOne(
        theirs,
        { leaderId: user.id, memberName: member.name, companyValues },
        reader,
      );
    }
  }
}
