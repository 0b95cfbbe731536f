import { LIMITS } from '@overto/domain/limits';
import { use, useCallback } from 'react';
import { I18nContext } from 'react-i18next';
import { typedTextOf } from '../../repositories/outbox';
import { noticesFor } from '../../services/notices';
import type { SyncEvents } from '../../services/sync/sync';
import { toast } from '../../services/toast';
import { usePorts } from '../usePorts';
import type { Session } from '../useSession';

/** Tells the user what sync meets along the way. */
export function useSyncEvents(): (session: () => Session) => SyncEvents {
  const { notices } = usePorts();
  // The instance itself, which stays the same when the language changes and so keeps sync running.
  const { i18n } = use(I18nContext);
  return useCallback(
    session => ({
      refused({ change, refusal = 'invalid' }) {
        const why = i18n.t(`refusals.${refusal}`, LIMITS);
        const task = 'taskId' in change && session().sync.view.tasks.get(change.taskId);
        const what = task
          ? i18n.t('sync.refusedFor', { title: task.title, why })
          : i18n.t('sync.refused', { why });
        toast(typedTextOf(change) ? `${what} ${i18n.t('sync.kept')}` : what);
      },
      notStored: () => toast(i18n.t('sync.notStored')),
      accountGone() {
        toast(i18n.t(`sync.gone.${session().account.kind}`));
        void session().signOut();
      },
      async news(tasks) {
        const { user } = session().sync.view;
        const due = user ? noticesFor(tasks, user, i18n.t) : [];
        if (due.length > 0 && (await notices.permission()) === 'granted')
          await Promise.all(due.map(notices.show));
      },
    }),
    [notices, i18n],
  );
}
