import type { User } from '@overto/domain/accounts/user';
import type { RequestOf } from '@overto/domain/api/endpoint';
import type { ask, Reply } from '@overto/domain/ask/ask';
import { converse } from '@overto/domain/ask/converse';
import { calendar, inZone } from '../../platform/calendar';
import type { Server } from '../../platform/server';
import { modelReader } from './modelReader';
import { visibleTasks } from './visibleTasks';

export function handleAsk(
  server: Server,
  { id, displayName, timeZone }: User,
  { turn, thread, ...known }: RequestOf<typeof ask>,
): Promise<Reply> {
  const now = server.now();
  const today = calendar.dayOf(now, timeZone);
  const clock = inZone(now, timeZone).toPlainTime().toString({ smallestUnit: 'minute' });
  const asker = { ...known, me: { id, name: displayName }, now, today, clock, timeZone, calendar };
  const fallback = server.model && modelReader(server.model);
  return converse(turn, thread, asker, visibleTasks(server.db, id), fallback);
}
