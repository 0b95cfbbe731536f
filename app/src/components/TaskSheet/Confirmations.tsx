import { manageStops } from '@overto/domain/delivery/manageStops';
import { isActive, isSelfAssigned } from '@overto/domain/tasks/task';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/useCall';
import { useWords } from '../../hooks/useWords';
import { toast } from '../../services/toast';
import { ConfirmBody } from '../Sheet/Confirm';
import { useFinish, type BodyProps } from './bodyProps';

function Ending({ type, ...props }: BodyProps & { type: 'cancel' | 'delete' }): ReactElement {
  const { t } = useTranslation();
  const { task, close } = props;
  const finish = useFinish(props);
  const name = useWords().firstName(task.assigneeName);
  const isTold = isActive(task) && !isSelfAssigned(task) && task.delivery?.state === 'dispatched';
  const body = [t(`task.${type}.body`), isTold ? t('task.willBeTold', { name }) : ''].join(' ');
  return (
    <ConfirmBody
      body={body}
      confirmLabel={t(`actions.${type}`)}
      onConfirm={() => finish({ type })}
      onClose={close}
    />
  );
}

export const CancelTask = (props: BodyProps): ReactElement => <Ending type="cancel" {...props} />;

export const DeleteTask = (props: BodyProps): ReactElement => <Ending type="delete" {...props} />;

export function StopSender({ task, close }: BodyProps): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const stop = useCall(manageStops);
  const name = words.firstName(task.creatorName);

  function onSuccess(): void {
    close();
    toast(t('task.stop.done', { name }));
  }
  return (
    <ConfirmBody
      body={t('task.stop.body', { name })}
      confirmLabel={t('task.stop.confirm', { name })}
      busy={stop.isPending}
      error={words.failure(stop.error)}
      onConfirm={() => stop.mutate({ action: 'stop', taskId: task.id }, { onSuccess })}
      onClose={close}
    />
  );
}
