import { LIMITS } from '@overto/domain/limits';
import { draftFromNotes } from '@overto/domain/notes/draftFromNotes';
import { calendar } from '../../platform/calendar';
import type { Feature } from '../../platform/feature';
import { assistantCallable } from '../assistantCallable';

export const notesFunctions: Feature = getServer => ({
  [draftFromNotes.name]: assistantCallable(
    getServer,
    draftFromNotes,
    'notes',
    async (server, user, { text, locale, people }) => {
      const { draftTasks } = await import('./draftTasks');
      const today = calendar.dayOf(server.now(), user.timeZone);
      const found = await draftTasks(
        text,
        { today, locale, people, myName: user.displayName },
        server.model,
      );
      const drafts = found.slice(0, LIMITS.tasksPerPaste);
      return { drafts, leftOut: found.length - drafts.length };
    },
  ),
});
