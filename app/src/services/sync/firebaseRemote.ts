import { Failure } from '@overto/domain/api/failure';
import { fromDocument, toDocument } from '@overto/domain/storage/documents';
import { submitCommands, type CommandResult } from '@overto/domain/sync/submitCommands';
import type { Task } from '@overto/domain/tasks/task';
import { MINUTE } from '@overto/domain/time/durations';
import type { User as SignIn } from 'firebase/auth';
import {
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  disableNetwork,
  enableNetwork,
  type FirestoreError,
  type Query,
} from 'firebase/firestore';
import type { Backend } from '../../device/ports';
import type { OwnWrite } from '../../repositories/outbox';
import type { Account } from '../../store/session';
import { call } from '../call';
import { recordsOf } from '../listen';
import { activeTasks, finishedTasks } from '../queries/tasks';
import type { Remote } from './remote';
import { watchAccount, writtenAt } from './watchAccount';

const RECENT = 5 * MINUTE;
const ACTIVE_PAGE = 500;
const FINISHED_PAGE = 100;

async function pageOf(tasks: Query, size: number, after: unknown[] | null): Promise<Task[]> {
  const page = query(tasks, ...(after ? [startAfter(...after)] : []), limit(size));
  return recordsOf<Task>((await getDocsFromServer(page)).docs);
}

export function firebaseRemote(backend: Backend, account: Account, now: () => number): Remote {
  const { auth, db } = backend;

  /** Another tab can sign someone else in. Nothing of this account's is then sent as theirs. */
  function signIn(): SignIn {
    if (auth.currentUser?.uid !== account.id) throw new Failure('offline');
    return auth.currentUser;
  }

  async function tokenTime(refresh: boolean): Promise<number> {
    return Date.parse((await signIn().getIdTokenResult(refresh)).issuedAtTime);
  }

  async function write(change: OwnWrite): Promise<CommandResult> {
    const user = doc(db, 'users', signIn().uid);
    const [ref, fields] =
      change.type === 'mark'
        ? [doc(user, 'marks', change.mark.taskId), change.mark]
        : [user, change.profile];
    await setDoc(ref, { ...toDocument(fields), updatedAt: serverTimestamp() }, { merge: true });
    return { id: change.id, status: 'applied', rev: writtenAt(await getDocFromServer(ref)) };
  }

  return {
    async recentTime() {
      const cached = await tokenTime(false);
      return now() - cached < RECENT ? cached : tokenTime(true);
    },

    watch: (since, watcher) => watchAccount(db, account, since, watcher),
    reconnect: () => disableNetwork(db).then(() => enableNetwork(db)),
    write: changes => Promise.all(changes.map(write)),

    async submit(commands) {
      const request = { senderId: signIn().uid, sentAt: now(), commands };
      return (await call(backend, submitCommands, request)).results;
    },

    async loadActive(onPage) {
      let page: Task[] = [];
      do {
        const last = page.at(-1);
        page = await pageOf(activeTasks(db, account.id), ACTIVE_PAGE, last ? [last.id] : null);
        onPage(page);
      } while (page.length === ACTIVE_PAGE);
    },

    async loadTask(taskId) {
      try {
        const fields = (await getDocFromServer(doc(db, 'tasks', taskId))).data();
        return fields ? fromDocument<Task>(fields) : null;
      } catch (cause) {
        if ((cause as FirestoreError).code === 'permission-denied') return null;
        throw new Failure('offline', { cause });
      }
    },

    async loadFinished(after) {
      const tasks = await pageOf(
        finishedTasks(db, account.id),
        FINISHED_PAGE,
        after && [new Date(after.closedAt ?? 0), after.id],
      );
      return { tasks, isLast: tasks.length < FINISHED_PAGE };
    },
  };
}
