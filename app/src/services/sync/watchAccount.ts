import type { Group } from '@overto/domain/groups/group';
import type { Kid } from '@overto/domain/kids/kid';
import type { Person } from '@overto/domain/people/person';
import { fromDocument } from '@overto/domain/storage/documents';
import type { Removal } from '@overto/domain/sync/removal';
import type { Mark } from '@overto/domain/tasks/mark';
import type { Task } from '@overto/domain/tasks/task';
import {
  doc,
  onSnapshot,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type Timestamp,
} from 'firebase/firestore';
import type { Unsubscribe } from '../../device/ports';
import { rowOf, WHOLE, type Changes, type Row } from '../../repositories/copy';
import type { Account } from '../../store/session';
import { listen, recordsOf } from '../listen';
import { groupsOf, kidsOf, marksChangedSince, personsChangedSince } from '../queries/account';
import { removalsSince, tasksChangedSince } from '../queries/tasks';
import type { Remote, Watcher } from './remote';

/** One listener. `isCurrent` says that the server has vouched for all it has reported. */
type Source = (
  report: (changes: Changes, isCurrent: boolean) => void,
  fail: () => void,
) => Unsubscribe;

const WITH_METADATA = { includeMetadataChanges: true };

/** Documents that their owner writes have no revision. The time of the write serves as one. */
export function writtenAt(document: DocumentSnapshot): number {
  return (document.get('updatedAt') as Timestamp | null)?.toMillis() ?? 0;
}

function timedRow<T>(id: string, document: QueryDocumentSnapshot): Row<T> {
  return { id, version: writtenAt(document), value: fromDocument<T>(document.data()) };
}

function changesIn(
  query: Query,
  toChanges: (documents: QueryDocumentSnapshot[]) => Changes,
): Source {
  return (report, fail) =>
    onSnapshot(
      query,
      WITH_METADATA,
      snapshot => {
        // A document that leaves the query is not gone for certain. Removal records say that.
        const changed = snapshot
          .docChanges(WITH_METADATA)
          .filter(change => change.type !== 'removed' && !change.doc.metadata.hasPendingWrites);
        report(
          changed.length > 0 ? toChanges(changed.map(change => change.doc)) : {},
          !snapshot.metadata.fromCache,
        );
      },
      fail,
    );
}

function wholeOf<T>(query: Query, toChanges: (rows: Row<T[]>[]) => Changes): Source {
  return (report, fail) =>
    listen<T>(query, value => report(toChanges([{ id: WHOLE, version: null, value }]), true), fail);
}

function ownDocument(db: Firestore, { id, kind }: Account): Source {
  return (report, fail) =>
    onSnapshot(
      doc(db, kind === 'kid' ? 'kids' : 'users', id),
      WITH_METADATA,
      document => {
        if (document.metadata.fromCache || document.metadata.hasPendingWrites) return;
        if (document.exists()) report({ [kind]: [timedRow(WHOLE, document)] }, true);
        else fail();
      },
      fail,
    );
}

export function watchAccount(
  db: Firestore,
  account: Account,
  ...[since, watcher]: Parameters<Remote['watch']>
): Unsubscribe {
  const { id } = account;
  const sources = [
    ownDocument(db, account),
    changesIn(tasksChangedSince(db, id, since.tasks), documents => ({
      tasks: recordsOf<Task>(documents).map(rowOf),
    })),
    changesIn(removalsSince(db, id, since.rest), documents => ({
      tasks: recordsOf<Removal>(documents).map(({ taskId, rev }) => ({
        id: taskId,
        version: rev,
        value: null,
      })),
    })),
  ];
  if (account.kind === 'user') {
    sources.push(
      changesIn(personsChangedSince(db, id, since.rest), documents => ({
        persons: recordsOf<Person>(documents).map(rowOf),
      })),
      changesIn(marksChangedSince(db, id, since.rest), documents => ({
        marks: documents.map(document => timedRow<Mark>(document.id, document)),
      })),
      wholeOf<Group>(groupsOf(db, id), groups => ({ groups })),
      wholeOf<Kid>(kidsOf(db, id), kids => ({ kids })),
    );
  }
  return watchAll(sources, watcher);
}

function watchAll(sources: Source[], watcher: Watcher): Unsubscribe {
  const behind = new Set(sources);
  const stops = sources.map(source =>
    source((changes, isCurrent) => {
      if (Object.keys(changes).length > 0) watcher.changed(changes);
      if (isCurrent && behind.delete(source) && behind.size === 0) watcher.caughtUp();
    }, watcher.failed),
  );
  return () => stops.forEach(stop => stop());
}
