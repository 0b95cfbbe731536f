import type { User } from '@overto/domain/accounts/user';
import type { RequestOf, ResponseOf } from '@overto/domain/api/endpoint';
import { foreignTexts, passagesOf } from '@overto/domain/translation/passage';
import type { translateTask } from '@overto/domain/translation/translateTask';
import { inRun, startRun } from '../assistant/runs';
import { all } from '../platform/collection';
import type { Server } from '../platform/server';
import { visibleTask } from '../tasks/visibleTask';
import { changedOnly, fillCache, needsTranslator, readCache } from './cache';
import { latestEvents, latestMessages } from './store';

export async function handleTranslateTask(
  server: Server,
  user: User,
  { taskId }: RequestOf<typeof translateTask>,
): Promise<ResponseOf<typeof translateTask>> {
  const task = await visibleTask(server, user, taskId);
  const [events, messages] = await Promise.all([
    all(latestEvents(server.db, taskId)),
    all(latestMessages(server.db, taskId)),
  ]);
  const to = user.language;
  const job = {
    taskId,
    to,
    texts: foreignTexts([...passagesOf(task), ...events, ...messages], to),
  };
  const cached = await readCache(server, job);
  const translations = needsTranslator(server, job, cached)
    ? await inRun(await startRun(server, user.id, 'translate'), () =>
        fillCache(server, job, cached, user.id),
      )
    : cached;
  return { translations: [...changedOnly(translations)] };
}
