import { addressOf } from '@overto/domain/people/person';
import { writtenAddress } from '@overto/domain/people/writtenAddress';
import { assigneeRefOf } from '@overto/domain/tasks/decide';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeliveryError } from '../../hooks/useDeliveryError';
import { ownTextTo, useShowSheet } from '../../hooks/useSheet';
import { useView } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button/Button';
import { ErrorMessage } from '../Message/Message';
import { EditPerson } from '../PersonPicker/EditPerson';
import { Text } from '../Text/Text';
import { useFinish, type BodyProps } from './bodyProps';

export function Resend(props: BodyProps): ReactElement {
  const { t } = useTranslation();
  const { task, close } = props;
  const finish = useFinish(props);
  const showSheet = useShowSheet();
  const name = useWords().firstName(task.assigneeName);
  const error = useDeliveryError(task);
  const contact = useView(view => view.persons.get(task.assigneePersonId) ?? null);
  const [isCorrecting, setCorrecting] = useState(false);
  if (contact && isCorrecting) return <EditPerson person={contact} onSaved={close} />;

  const address = contact && addressOf(contact);
  return (
    <>
      <ErrorMessage text={error} />
      <Text ink="muted">
        {contact
          ? t('task.resend.bodyTo', { name, to: writtenAddress(contact) })
          : t('task.resend.body', { name })}
      </Text>
      <Button main label={t('actions.resend')} onPress={() => finish({ type: 'resend' })} />
      {address && (
        <Button
          main
          kind="secondary"
          label={t(`task.resend.correct.${address.channel}`)}
          onPress={() => setCorrecting(true)}
        />
      )}
      {error && address?.channel === 'sms' && (
        <Button
          kind="quiet"
          label={t('task.resend.textInstead')}
          onPress={() => showSheet(ownTextTo(assigneeRefOf(task), [task.id]))}
        />
      )}
    </>
  );
}
