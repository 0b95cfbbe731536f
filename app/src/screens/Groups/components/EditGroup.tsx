import { zodResolver } from '@hookform/resolvers/zod';
import { changeGroup, groupDetailsSchema } from '@overto/domain/groups/changeGroup';
import type { Group } from '@overto/domain/groups/group';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { ErrorMessage } from '../../../components/Message/Message';
import { useChange } from '../../../hooks/useChange';
import { GroupFields } from './GroupFields';

export function EditGroup({ group, onSaved }: { group: Group; onSaved(): void }): ReactElement {
  const { t } = useTranslation();
  const { send, busy, error } = useChange(changeGroup);
  const { id: groupId, name, kind } = group;
  const { control, handleSubmit } = useForm({
    defaultValues: { name, kind },
    resolver: zodResolver(groupDetailsSchema),
  });
  const save = handleSubmit(details => send({ type: 'edit', groupId, ...details }, onSaved));
  return (
    <>
      <GroupFields control={control} />
      <ErrorMessage text={error} />
      <Button main label={t('common.save')} busy={busy} onPress={save} />
    </>
  );
}
