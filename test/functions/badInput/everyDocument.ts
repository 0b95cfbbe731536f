import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

const SUBCOLLECTIONS = ['events', 'messages', 'marks', 'removals'];

export async function everyDocument(db: Firestore): Promise<DocumentSnapshot[]> {
  const names = [...(await db.listCollections()).map(({ id }) => id), ...SUBCOLLECTIONS];
  const found = await Promise.all(names.map(name => db.collectionGroup(name).get()));
  return found.flatMap(({ docs }) => docs);
}
