import type { AssigneeRef, TaskFields } from '@overto/domain/tasks/commands';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { Card } from '../../../components/Card/Card';
import { DueChooser } from '../../../components/DateFields/DueChooser';
import { ErrorMessage } from '../../../components/Message/Message';
import { Screen } from '../../../components/Screen/Screen';
import { useWords } from '../../../hooks/useWords';
import { toast } from '../../../services/toast';
import type { TaskForm } from '../useTaskForm';
import { HowItArrives } from './HowItArrives';
import { LineCard } from './LineCard';
import { MoreCard } from './MoreCard';
import { WhoCard } from './WhoCard';

interface Props {
  title: string;
  form: TaskForm;
  saveLabel: string;
  isNew?: boolean;
  /** Whether saving hands the task to someone. */
  sendsTask: boolean;
  onSave(fields: TaskFields, assignee: AssigneeRef): void;
}

/** The one form behind New task and Edit task. */
export function FormScreen({
  title,
  form,
  saveLabel,
  isNew,
  sendsTask,
  onSave,
}: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const scroll = useRef<ScrollView>(null);
  const isSaved = useRef(false);
  const [wasTried, setTried] = useState(false);
  const { fields, values, candidates, problems } = form;
  const isUndecided = candidates.length > 0;

  function save(): void {
    if (!fields || isUndecided) {
      setTried(true);
      return problems.details ? scroll.current?.scrollToEnd() : scroll.current?.scrollTo({ y: 0 });
    }
    // The screen can still be tapped while it slides away.
    if (isSaved.current) return;
    isSaved.current = true;
    onSave(values.assignee.kind === 'kid' ? { ...fields, groupId: null } : fields, values.assignee);
    form.reset();
  }

  function startOver(): void {
    const undo = form.reset();
    setTried(false);
    toast(t('form.cleared'), { label: t('actions.undo'), onPress: undo });
  }

  return (
    <Screen
      exit="close"
      title={title}
      scrollRef={scroll}
      action={
        form.isTouched && (
          <IconButton icon={RotateCcw} label={t('form.startOver')} onPress={startOver} />
        )
      }
      footer={
        <>
          {sendsTask && !isUndecided && <HowItArrives assignee={values.assignee} />}
          <Button main label={isUndecided ? t('form.chooseWho') : saveLabel} onPress={save} />
        </>
      }
    >
      <LineCard form={form} isNew={isNew} wasTried={wasTried} onEnter={save} />
      <WhoCard form={form} />
      <Card title={t('form.when')}>
        <DueChooser value={values.due} onChange={due => form.set({ due })} />
        <ErrorMessage text={problems.due && words.problem('date')} />
      </Card>
      <MoreCard form={form} />
    </Screen>
  );
}
