import { isSameDue, type DueDate } from '@overto/domain/tasks/due';
import { deviceCalendar } from '@overto/domain/time/calendar';
import { addDays } from '@overto/domain/time/days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSubmit } from '../../hooks/useSession';
import { useToday } from '../../hooks/useSurroundings';
import { useMe } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button/Button';
import { DueChooser } from '../DateFields/DueChooser';
import { Text } from '../Text/Text';
import { useFinish, type BodyProps } from './bodyProps';

export function ChangeDue(props: BodyProps): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const finish = useFinish(props);
  const [due, setDue] = useState<DueDate | null>(props.task.due);
  return (
    <>
      <DueChooser value={due} onChange={setDue} />
      <Button
        main
        disabled={isSameDue(due, props.task.due)}
        label={due ? t('actions.moveTo', { when: words.due(due) }) : t('actions.keepUndated')}
        onPress={() => finish({ type: 'edit', fields: { due } })}
      />
    </>
  );
}

export function Snooze({ task, close }: BodyProps): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const submit = useSubmit();
  const { timeZone } = useMe();
  const tomorrow = addDays(useToday(), 1);
  const [day, setDay] = useState(tomorrow);

  function snooze(): void {
    close();
    const hiddenUntil = deviceCalendar.instantOf(day, '00:00', timeZone);
    submit({ type: 'mark', mark: { taskId: task.id, snooze: { rev: task.rev, hiddenUntil } } });
  }
  return (
    <>
      <Text ink="muted">{t('task.snooze.body')}</Text>
      <DueChooser
        dayOnly
        from={tomorrow}
        value={{ day, time: null }}
        onChange={due => setDay(due?.day ?? day)}
      />
      <Button
        main
        disabled={day < tomorrow}
        label={t('task.snooze.confirm', { when: words.day(day) })}
        onPress={snooze}
      />
    </>
  );
}
