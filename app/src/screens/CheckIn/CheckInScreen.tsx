import { LIMITS } from '@overto/domain/limits';
import { noteSchema } from '@overto/domain/tasks/commands';
import { counterpartOf, type Task } from '@overto/domain/tasks/task';
import { draftCheckIn } from '@overto/domain/writers/draftCheckIn';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Languages from 'lucide-react-native/icons/languages';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { Card } from '../../components/Card/Card';
import { ErrorMessage, Message } from '../../components/Message/Message';
import { UpgradePrompt } from '../../components/ProGate/ProGate';
import { Screen } from '../../components/Screen/Screen';
import { WithTask } from '../../components/TaskDetail/WithTask';
import { TextField } from '../../components/TextField/TextField';
import { useAct } from '../../hooks/useAct';
import { useAnswer } from '../../hooks/useCall';
import { useDraft } from '../../hooks/useDraft';
import { useGoBack } from '../../hooks/useGoBack';
import { useIsOnline } from '../../hooks/useSurroundings';
import { useHasPro, useMe } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import type { ScreenProps } from '../../routes';
import { toast } from '../../services/toast';
import { Subjects } from './components/Subjects';
import { useRelatedTasks } from './useRelatedTasks';

function CheckIn({ task, also }: { task: Task; also: string[] }): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const act = useAct();
  const goBack = useGoBack();
  const hasPro = useHasPro();
  const isOnline = useIsOnline();
  const name = words.firstName(counterpartOf(task, useMe().id).name);
  const related = useRelatedTasks(task, also);
  const [coversAll, setCoversAll] = useState(also.length > 0);
  const subjects = coversAll ? related : [task];
  const taskIds = subjects.map(({ id }) => id);
  const draft = useAnswer(draftCheckIn, hasPro ? { taskIds } : null);
  const redraft = useEffectEvent(() => void (draft.isError && draft.refetch()));
  useEffect(() => {
    // After the effects above this screen, one of which tells the sync of the connection.
    if (isOnline) queueMicrotask(() => redraft());
  }, [isOnline]);
  const isSent = useRef(false);
  const [own, setOwn] = useDraft<{ text: string } | null>(`checkIn/${task.id}`, null);
  const typed = own?.text ?? draft.data?.text ?? '';
  const { data: text, error } = noteSchema.safeParse(typed);

  function send(): void {
    if (!text || isSent.current) return;
    isSent.current = true;
    setOwn(null);
    goBack();
    if (task.delivery?.channel !== 'sms')
      toast(t(isOnline ? 'checkIn.sent' : 'checkIn.queued', { name }));
    // An edited draft is still in the recipient's language. Words that replaced it are the user's.
    const drafted = draft.data && text.startsWith(draft.data.text.slice(0, 4)) ? draft.data : null;
    act(taskIds, { type: 'checkIn', text, ...(drafted && { language: drafted.language }) });
  }

  return (
    <Screen
      exit="close"
      title={t('checkIn.title', { name })}
      footer={
        <Button
          main
          icon={Send}
          label={t('checkIn.send', { name })}
          disabled={!text}
          onPress={send}
        />
      }
    >
      <Card title={t('checkIn.message')}>
        <TextField
          multiline
          hideLabel
          label={t('checkIn.message')}
          placeholder={t(draft.isFetching ? 'checkIn.drafting' : 'checkIn.writeOwn')}
          hint={t('checkIn.hint')}
          numberOfLines={7}
          value={typed}
          error={typed.trim() ? words.problem(error?.issues[0]?.message, LIMITS.note) : undefined}
          onChangeText={next => setOwn({ text: next })}
        />
        {!own && draft.data?.meaning ? (
          <Message icon={Languages} text={draft.data.meaning} />
        ) : null}
        {own && draft.data && (
          <Button kind="quiet" label={t('checkIn.useDraft')} onPress={() => setOwn(null)} />
        )}
        {hasPro && !isOnline && !draft.data && (
          <Message icon={CloudOff} text={t('checkIn.offline')} />
        )}
        {isOnline && <ErrorMessage text={words.failure(draft.error)} />}
        {draft.isError && isOnline && (
          <Button kind="quiet" label={t('common.retry')} onPress={draft.refetch} />
        )}
      </Card>
      <Subjects tasks={subjects} possible={related.length} onCoverAll={setCoversAll} />
      {!hasPro && <UpgradePrompt body={t('checkIn.needsPro')} />}
    </Screen>
  );
}

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>): ReactElement {
  return (
    <WithTask taskId={route.params.taskId}>
      {task => <CheckIn key={task.id} task={task} also={route.params.also?.split(',') ?? []} />}
    </WithTask>
  );
}
