import type { Group } from '@overto/domain/groups/group';
import type { Task } from '@overto/domain/tasks/task';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';
import { tasks } from '../tasks/store';

export function groups(db: Firestore): CollectionReference<Group> {
  return collectionOf(db, 'groups');
}

export function groupsOf(db: Firestore, userId: string): Query<Group> {
  return groups(db).where('participantIds', 'array-contains', userId);
}

export function groupsWithPerson(db: Firestore, personId: string): Query<Group> {
  return groups(db).where('memberPersonIds', 'array-contains', personId);
}

export function tasksOfGroup(db: Firestore, groupId: string): Query<Task> {
  return tasks(db).where('groupId', '==', groupId);
}

/** A change to a large group that has yet to reach all its tasks. */
export interface GroupJob {
  groupId: string;
}

export function groupJobs(db: Firestore): CollectionReference<GroupJob> {
  return collectionOf(db, 'groupJobs');
}

export function jobsOfGroup(db: Firestore, groupId: string): Query<GroupJob> {
  return groupJobs(db).where('groupId', '==', groupId);
}
