import type { DocumentReference } from 'firebase-admin/firestore';

export async function read<T>(ref: DocumentReference<T>): Promise<T | null> {
  return (await ref.get()).data() ?? null;
}
