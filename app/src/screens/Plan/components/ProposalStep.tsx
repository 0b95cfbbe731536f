import { LIMITS } from '@overto/domain/limits';
import { meansHome } from '@overto/domain/plan/atHome';
import type { PlannedEvent } from '@overto/domain/plan/planEvent';
import { nameSchema } from '@overto/domain/text/schemas';
import Info from 'lucide-react-native/icons/info';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card/Card';
import { Column } from '../../../components/Layout/Layout';
import { ErrorMessage, Message } from '../../../components/Message/Message';
import { Screen } from '../../../components/Screen/Screen';
import { Eyebrow } from '../../../components/Section/Section';
import { StartOver } from '../../../components/StartOver/StartOver';
import { CreateDrafts } from '../../../components/TaskDrafts/CreateDrafts';
import { creationsOf } from '../../../components/TaskDrafts/taskDraft';
import { TaskDrafts } from '../../../components/TaskDrafts/TaskDrafts';
import { TextField } from '../../../components/TextField/TextField';
import { useAddMembers } from '../../../hooks/useAddMembers';
import { useSubmit } from '../../../hooks/useSession';
import { useMe } from '../../../hooks/useView';
import { useWords } from '../../../hooks/useWords';
import { membersOf, type Proposal } from '../proposal';
import { SurroundingsCard } from './SurroundingsCard';

interface Props {
  event: PlannedEvent;
  proposal: Proposal;
  /** Null throws the proposal away. */
  onChange(proposal: Proposal | null): void;
  onCreated(groupId: string): void;
}

export function ProposalStep({ event, proposal, onChange, onCreated }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const me = useMe();
  const submit = useSubmit();
  const { add, busy, error } = useAddMembers();
  const { groupId, groupName, drafts, surroundings } = proposal;
  const members = membersOf(proposal, me.id);
  const names = members.map(member => member.name).join(', ');
  const name = nameSchema.safeParse(groupName);

  function saveTasks(): void {
    submit(...creationsOf(drafts, { sourceLang: me.language, groupId }));
    onCreated(groupId);
  }

  // The tasks follow the group even if the user has left the screen by then.
  function create(): void {
    add({ type: 'create', kind: 'event', groupId, name: groupName, members }, saveTasks);
  }

  const header = (
    <Column gap="m">
      {surroundings && <SurroundingsCard surroundings={surroundings} day={event.day} />}
      {!surroundings && event.location !== '' && !meansHome(event.location) && (
        <Message icon={Info} text={t('plan.unknownPlace')} />
      )}
      <Card title={t('plan.group')}>
        <TextField
          hideLabel
          label={t('plan.groupName')}
          value={groupName}
          error={words.problem(name.error?.issues[0]?.message, LIMITS.name)}
          onChangeText={text => onChange({ ...proposal, groupName: text })}
        />
        <Message icon={Users} text={names ? t('plan.members', { names }) : t('plan.onlyYou')} />
      </Card>
      <Eyebrow>{t('plan.checklist', { day: words.day(event.day) })}</Eyebrow>
    </Column>
  );

  const footer = (
    <>
      <ErrorMessage text={error && name.error ? t('plan.needsName') : error} />
      <CreateDrafts
        drafts={drafts}
        label={t('plan.create', { count: drafts.filter(({ isChosen }) => isChosen).length })}
        busy={busy}
        onCreate={create}
      />
    </>
  );

  return (
    <Screen
      fixed
      title={t('plan.title')}
      action={<StartOver onConfirm={() => onChange(null)} />}
      footer={footer}
    >
      <TaskDrafts
        drafts={drafts}
        header={header}
        hide={(_, { kind }) => kind === 'kid'}
        onChange={edited => onChange({ ...proposal, drafts: edited })}
      />
    </Screen>
  );
}
