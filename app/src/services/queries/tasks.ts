import { ACTIVE_STATUSES } from '@overto/domain/tasks/task';
import {
  collection,
  documentId,
  orderBy,
  query,
  where,
  type Firestore,
  type Query,
} from 'firebase/firestore';

function tasksOf(db: Firestore, userId: string): Query {
  return query(collection(db, 'tasks'), where('participantIds', 'array-contains', userId));
}

export function activeTasks(db: Firestore, userId: string): Query {
  return query(tasksOf(db, userId), where('status', 'in', ACTIVE_STATUSES), orderBy(documentId()));
}

export function finishedTasks(db: Firestore, userId: string): Query {
  return query(
    tasksOf(db, userId),
    where('closedAt', '>', new Date(0)),
    orderBy('closedAt', 'desc'),
    orderBy(documentId(), 'desc'),
  );
}

export function tasksChangedSince(db: Firestore, userId: string, since: number): Query {
  return query(tasksOf(db, userId), where('updatedAt', '>', new Date(since)));
}

export function removalsSince(db: Firestore, userId: string, since: number): Query {
  return query(
    collection(db, 'users', userId, 'removals'),
    where('updatedAt', '>', new Date(since)),
  );
}

export function historyOf(db: Firestore, taskId: string): Query {
  return collection(db, 'tasks', taskId, 'events');
}

export function chatOf(db: Firestore, taskId: string): Query {
  return collection(db, 'tasks', taskId, 'messages');
}
