import { LIMITS } from '@overto/domain/limits';
import { reasonSchema } from '@overto/domain/tasks/commands';
import type { DueDate } from '@overto/domain/tasks/due';
import { addDays } from '@overto/domain/time/days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TaskIntent } from '../../hooks/useAct';
import { useDraft } from '../../hooks/useDraft';
import { useToday } from '../../hooks/useSurroundings';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button/Button';
import { TaskComposer } from '../Composer/TaskComposer';
import { DueChooser } from '../DateFields/DueChooser';
import { ErrorMessage } from '../Message/Message';
import { Text } from '../Text/Text';
import { TextField } from '../TextField/TextField';
import { useFinish, type BodyProps } from './bodyProps';

export function AddNote({ task, close }: BodyProps): ReactElement {
  return <TaskComposer autoFocus taskId={task.id} type="note" onSent={close} />;
}

interface ReasonProps extends BodyProps {
  label: string;
  /** Null while something else is missing. */
  intentFor: ((reason: string) => TaskIntent) | null;
}

function WithReason({ label, intentFor, ...props }: ReasonProps): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const finish = useFinish(props);
  const [typed, setTyped] = useDraft(`reason/${props.task.id}`, '');
  const { data: reason, error } = reasonSchema.safeParse(typed);
  const intent = reason === undefined ? undefined : intentFor?.(reason);

  function send(): void {
    if (!intent) return;
    setTyped(null);
    finish(intent);
  }
  return (
    <>
      <TextField
        multiline
        label={t('task.reason')}
        value={typed}
        error={words.problem(error?.issues[0]?.message, LIMITS.note)}
        onChangeText={setTyped}
      />
      <Button main label={label} disabled={!intent} onPress={send} />
    </>
  );
}

export function HandBack(props: BodyProps): ReactElement {
  const { t } = useTranslation();
  const name = useWords().firstName(props.task.creatorName);
  return (
    <>
      <Text ink="muted">{t('task.handBack.body', { name })}</Text>
      <WithReason
        {...props}
        label={t('task.handBack.confirm', { name })}
        intentFor={text => ({ type: 'handBack', text })}
      />
    </>
  );
}

export function AskTime(props: BodyProps): ReactElement {
  const { t } = useTranslation();
  const name = useWords().firstName(props.task.creatorName);
  const today = useToday();
  const present = props.task.due?.day ?? today;
  const earliest = present > today ? present : today;
  const [due, setDue] = useState<DueDate | null>({
    day: addDays(earliest, 1),
    time: props.task.due?.time ?? null,
  });
  const isLater = due !== null && due.day >= earliest;
  return (
    <>
      <DueChooser from={addDays(earliest, 1)} value={due} onChange={setDue} />
      <ErrorMessage text={isLater ? undefined : t('task.askTime.tooEarly')} />
      <WithReason
        {...props}
        label={t('task.askTime.confirm', { name })}
        intentFor={isLater ? text => ({ type: 'askTime', due, text }) : null}
      />
    </>
  );
}
