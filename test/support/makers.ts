import { randomBytes } from 'node:crypto';
import { DEFAULT_NOTICES, PRO_TRIAL, type User } from '@overto/domain/accounts/user';
import { CONTACT_ID_PREFIX, type PersonDetails } from '@overto/domain/people/person';
import {
  submitCommands,
  type Command,
  type CommandResult,
} from '@overto/domain/sync/submitCommands';
import type { AssigneeRef, TaskCommand, TaskFields } from '@overto/domain/tasks/commands';
import type { Task } from '@overto/domain/tasks/task';
import { deburr, kebabCase } from 'es-toolkit';
import { users } from '../../functions/src/accounts/store';
import type { Server } from '../../functions/src/platform/server';
import { tasks } from '../../functions/src/tasks/store';
import type { Caller, Driver } from './driver';

export type Account = User & { password: string };
export type Contact = PersonDetails & { kind: 'contact'; id: string };

type Sender = Caller & { id: string };
type Without<T, K extends PropertyKey> = T extends unknown ? Omit<T, K> : never;

/** A command whose id and time may be left out. */
export type Draft = Without<Command, 'id' | 'at'> & { id?: string; at?: number };
export type Action = Without<TaskCommand, 'id' | 'at' | 'taskId'>;

export interface Makers {
  /** A verified account on its Pro trial. Its address is unique unless one is given. */
  account(displayName?: string, overrides?: Partial<Account>): Promise<Account>;
  /** Has a unique email address unless an address or a number is given. */
  contact(owner: Sender, name?: string, details?: Partial<PersonDetails>): Promise<Contact>;
  handOff(creator: User, to: User | AssigneeRef, fields?: Partial<TaskFields>): Promise<Task>;
  /** Applies one command, which must not be refused, and gives the task as it then stands. */
  act(who: Sender, task: Pick<Task, 'id'>, action: Action): Promise<Task>;
  /** Sends commands as one batch, and gives each one's result. */
  submit(who: Sender, ...drafts: Draft[]): Promise<CommandResult[]>;
  task(id: string): Promise<Task>;
}

export function newId(): string {
  return randomBytes(10).toString('hex');
}

export function newAddress(name = 'someone'): string {
  const mailbox = kebabCase(deburr(name).replace(/[^a-z ]/gi, '')).slice(0, 20) || 'someone';
  return `${mailbox}.${newId().slice(0, 6)}@example.com`;
}

export function createMakers(server: Server, { call }: Driver): Makers {
  async function submit(who: Sender, ...drafts: Draft[]): Promise<CommandResult[]> {
    const sentAt = server.now();
    const commands = drafts.map(draft => ({ id: newId(), at: sentAt, ...draft }));
    return (await call(submitCommands, who, { senderId: who.id, sentAt, commands })).results;
  }

  async function apply(who: Sender, draft: Draft): Promise<void> {
    const [result] = await submit(who, draft);
    if (result?.status === 'refused') throw new Error(`${draft.type} refused: ${result.reason}`);
  }

  async function task(id: string): Promise<Task> {
    const found = (await tasks(server.db).doc(id).get()).data();
    if (!found) throw new Error(`There is no task ${id}.`);
    return found;
  }

  return {
    submit,
    task,

    async account(displayName = 'Maya Chen', { password = 'correct horse', ...overrides } = {}) {
      const user: User = {
        id: newId(),
        email: newAddress(displayName),
        displayName,
        language: 'en',
        timeZone: 'UTC',
        companyValues: '',
        notices: DEFAULT_NOTICES,
        proUntil: server.now() + PRO_TRIAL,
        createdAt: server.now(),
        ...overrides,
      };
      const { id: uid, email } = user;
      await users(server.db).doc(uid).set(user);
      await server.auth.createUser({ uid, email, password, emailVerified: true });
      return { ...user, password };
    },

    async contact(owner, name = 'Sam Okafor', given = {}) {
      const email = given.phone ? null : newAddress(name);
      const details: PersonDetails = { name, email, phone: null, language: 'en', ...given };
      const id = CONTACT_ID_PREFIX + newId();
      await apply(owner, { type: 'savePerson', personId: id, details });
      return { kind: 'contact', id, ...details };
    },

    async handOff(creator, to, fields) {
      const taskId = newId();
      await apply(creator, {
        type: 'create',
        taskId,
        assignee: 'kind' in to ? to : { kind: 'account', id: to.id, name: to.displayName },
        fields: {
          title: 'Send the Q3 figures',
          details: '',
          due: null,
          sourceLang: creator.language,
          groupId: null,
          ...fields,
        },
      });
      return task(taskId);
    },

    async act(who, { id }, action) {
      await apply(who, { ...action, taskId: id });
      return task(id);
    },
  };
}
