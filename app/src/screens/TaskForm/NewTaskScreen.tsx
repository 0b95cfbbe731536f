import type { AssigneeRef, TaskFields } from '@overto/domain/tasks/commands';
import { dueDateSchema } from '@overto/domain/tasks/due';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAcquaintances, useMyself } from '../../hooks/useAcquaintances';
import { useAct } from '../../hooks/useAct';
import { useGoBack } from '../../hooks/useGoBack';
import { useGoToArea } from '../../hooks/useGoToArea';
import { useGroup } from '../../hooks/useGroup';
import { useMe } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import { AREAS, type Routes, type ScreenProps } from '../../routes';
import { newId } from '../../services/newId';
import { FormScreen } from './components/FormScreen';
import { useTaskForm } from './useTaskForm';

interface Props extends NonNullable<Routes['NewTask']> {
  draftName: string;
  cameFromArea: boolean;
}

function NewTask({
  text = '',
  personId = '',
  groupId,
  day,
  time,
  draftName,
  cameFromArea,
}: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const act = useAct();
  const goBack = useGoBack();
  const goToArea = useGoToArea();
  const myself = useMyself();
  const base = {
    title: text,
    details: '',
    due: dueDateSchema.safeParse({ day, time: time ?? null }).data ?? null,
    sourceLang: useMe().language,
    groupId: useGroup(groupId)?.id ?? null,
    assignee: useAcquaintances().find(({ ids }) => ids.includes(personId))?.assignee ?? myself,
  };
  const form = useTaskForm(draftName, base, true);
  const isForMe = form.values.assignee.id === myself.id;

  function create(fields: TaskFields, assignee: AssigneeRef): void {
    act([newId()], { type: 'create', fields, assignee });
    if (cameFromArea) goToArea(isForMe ? 'Mine' : 'HandedOff');
    else goBack();
  }

  const saveLabel = isForMe
    ? t('form.addToMine')
    : t('form.handOff', { name: words.firstName(form.values.assignee.name) });
  return (
    <FormScreen
      isNew
      title={t('common.newTask')}
      form={form}
      saveLabel={saveLabel}
      sendsTask
      onSave={create}
    />
  );
}

export function NewTaskScreen({
  route: { params = {} },
  navigation,
}: ScreenProps<'NewTask'>): ReactElement {
  // A form opened for a person, a group or spoken words leaves the plain form's draft alone.
  const draftName = ['new', params.personId, params.groupId, params.text?.slice(0, 60)].join('/');
  const previous = navigation.getState().routes.at(-2)?.name;
  return (
    <NewTask
      key={draftName}
      {...params}
      draftName={draftName}
      cameFromArea={AREAS.some(area => area === previous)}
    />
  );
}
