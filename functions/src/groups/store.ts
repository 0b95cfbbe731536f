import type { Group } from '@overto/domain/groups/group';
import type { CollectionReference, Firestore, Query } from 'firebase-admin/firestore';
import { collectionOf } from '../platform/collection';

export function groups(db: Firestore): CollectionReference<Group> {
  return collectionOf(db, 'groups');
}

export function groupsOf(db: Firestore, userId: string): Query<Group> {
  return groups(db).where('participantIds', 'array-contains', userId);
}
