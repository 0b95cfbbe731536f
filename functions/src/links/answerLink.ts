import type { RequestOf, ResponseOf } from '@overto/domain/api/endpoint';
import { Failure } from '@overto/domain/api/failure';
import { LIMITS } from '@overto/domain/limits';
import { isLive, type LinkToken } from '@overto/domain/links/linkToken';
import type { updateLink } from '@overto/domain/links/updateLink';
import type { TaskCommand } from '@overto/domain/tasks/commands';
import type { Actor } from '@overto/domain/tasks/decision';
import type { Task } from '@overto/domain/tasks/task';
import type { Language } from '@overto/domain/text/language';
import { DAY } from '@overto/domain/time/durations';
import { setStopByLink } from '../delivery/stops';
import { spend } from '../platform/quota';
import type { Server } from '../platform/server';
import { transact, type Work } from '../platform/work';
import { runCommands } from '../tasks/runCommands';
import { tasks } from '../tasks/store';
import { linkTokens } from './store';
import { linkRef } from './tokens';
import { viewLink } from './viewLink';

type Request = RequestOf<typeof updateLink>;

function linkActor(link: LinkToken, task: Task, language: Language): Actor {
  // A link's holder only ever asks for a date. The creator's answer sets it, in the creator's zone.
  return {
    kind: 'link',
    id: link.personId,
    name: task.assigneeName ?? '',
    language,
    timeZone: 'UTC',
  };
}

async function countTap(work: Work, { tokenHash }: LinkToken): Promise<void> {
  const quota = {
    name: 'linkChanges',
    subject: tokenHash,
    limit: LIMITS.linkChangesPerDay,
    window: DAY,
  };
  if (await spend(work, quota)) throw new Failure('tooManyLinkChanges');
}

async function applyChanges(work: Work, link: LinkToken, request: Request): Promise<boolean> {
  const { db } = work.server;
  const at = work.server.now();
  const handsBack = request.changes.some(({ change }) => change.type === 'handBack');
  const task = link.taskId === null ? null : await work.get(tasks(db).doc(link.taskId));
  // A hand-back ends its own link, so that is how its retry finds it.
  if (!task || !isLive(link, task, at)) return handsBack && link.wasHandedBack;

  const commands = request.changes
    .filter(({ change }) => change.type !== 'open' || task.openedAt === null)
    .map(({ id, change }): TaskCommand => ({ ...change, id, at, taskId: task.id }));
  const results = await runCommands(work, linkActor(link, task, request.language), commands);
  const applied = commands.filter((_, index) => results[index]?.status === 'applied');

  if (applied.some(({ type }) => type !== 'open')) await countTap(work, link);
  if (applied.some(({ type }) => type === 'handBack'))
    work.set(linkTokens(db).doc(link.tokenHash), { ...link, revoked: true, wasHandedBack: true });
  return results.every(({ status }) => status !== 'refused');
}

export async function answerLink(
  server: Server,
  request: Request,
): Promise<ResponseOf<typeof updateLink>> {
  const { token, language, changes, stopped } = request;
  const isSaved = await transact(server, async work => {
    const link = await work.get(linkRef(server.db, token));
    if (!link) throw new Failure('linkInactive');
    if (stopped !== undefined) await setStopByLink(work, link, stopped);
    return changes.length === 0 || applyChanges(work, link, request);
  });
  return { isSaved, view: await viewLink(server, { token, language, translate: false }) };
}
