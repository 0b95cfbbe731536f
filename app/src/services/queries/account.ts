import { collection, query, where, type Firestore, type Query } from 'firebase/firestore';

export function personsChangedSince(db: Firestore, userId: string, since: number): Query {
  return query(
    collection(db, 'persons'),
    where('ownerId', '==', userId),
    where('updatedAt', '>', new Date(since)),
  );
}

export function marksChangedSince(db: Firestore, userId: string, since: number): Query {
  return query(collection(db, 'users', userId, 'marks'), where('updatedAt', '>', new Date(since)));
}

export function groupsOf(db: Firestore, userId: string): Query {
  return query(collection(db, 'groups'), where('participantIds', 'array-contains', userId));
}

export function kidsOf(db: Firestore, userId: string): Query {
  return query(collection(db, 'kids'), where('parentId', '==', userId));
}

/** Empty, rather than refused, when the delivery went to an address that the user may not see. */
export function ownDelivery(db: Firestore, userId: string, deliveryId: string): Query {
  return query(
    collection(db, 'deliveries'),
    where('creatorId', '==', userId),
    where('id', '==', deliveryId),
  );
}
