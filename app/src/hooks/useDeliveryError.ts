import type { Delivery } from '@overto/domain/delivery/delivery';
import { LIMITS } from '@overto/domain/limits';
import { holdUpOf } from '@overto/domain/tasks/arrival';
import type { Task } from '@overto/domain/tasks/task';
import { useTranslation } from 'react-i18next';
import { useLive } from './useLive';
import { useWords } from './useWords';

/** Why a task's message failed, in words, for its creator. Undefined if it didn't. */
export function useDeliveryError(task: Task): string | undefined {
  const { id, creatorId, assigneeName, delivery } = task;
  const { t } = useTranslation();
  const name = useWords().firstName(assigneeName);
  const deliveryId = delivery?.id ?? '';
  const hasFailed = holdUpOf(task) === 'failed';
  const found = useLive<Delivery>(
    `${id}/delivery/${deliveryId}`,
    (db, { ownDelivery }) => ownDelivery(db, creatorId, deliveryId),
    hasFailed,
  );
  return hasFailed
    ? t(`task.deliveryErrors.${found?.[0]?.error ?? 'unknown'}`, { ...LIMITS, name })
    : undefined;
}
