import { useEffect, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowSheet } from '../../hooks/useSheet';
import { useTask } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import type { OpenSheet, TaskSheetKind } from '../../store/sheet';
import { SheetPanel } from '../Sheet/SheetPanel';
import type { BodyProps } from './bodyProps';
import { CancelTask, DeleteTask, StopSender } from './Confirmations';
import { ChangeDue, Snooze } from './DateSheets';
import { OwnText } from './OwnText';
import { Reassign } from './Reassign';
import { AddNote, AskTime, HandBack } from './Replies';
import { Resend } from './Resend';
import { TaskMenu } from './TaskMenu';

const BODIES: Record<TaskSheetKind, ComponentType<BodyProps>> = {
  menu: TaskMenu,
  note: AddNote,
  due: ChangeDue,
  reassign: Reassign,
  askTime: AskTime,
  handBack: HandBack,
  snooze: Snooze,
  resend: Resend,
  cancel: CancelTask,
  delete: DeleteTask,
  stop: StopSender,
};

/** One sheet whose content changes, because iOS can't present one while another is closing. */
export function TaskSheet({ sheet }: { sheet: NonNullable<OpenSheet> }): ReactElement | null {
  const { t } = useTranslation();
  const words = useWords();
  const showSheet = useShowSheet();
  const task = useTask(sheet.kind === 'text' ? '' : sheet.taskId);
  const close = (): void => showSheet(null);

  // Otherwise the sheet would come back by itself if the task ever did.
  const isOrphaned = sheet.kind !== 'text' && !task;
  useEffect(() => {
    if (isOrphaned) showSheet(null);
  }, [isOrphaned, showSheet]);

  if (sheet.kind === 'text') {
    return (
      <SheetPanel title={t('task.text.title', { name: sheet.name })} onClose={close}>
        <OwnText text={sheet} close={close} />
      </SheetPanel>
    );
  }
  if (!task) return null;
  const Body = BODIES[sheet.kind];
  const title =
    sheet.kind === 'menu'
      ? task.title
      : t(`task.sheets.${sheet.kind}`, { name: words.firstName(task.creatorName) });
  return (
    <SheetPanel title={title} tall={sheet.kind === 'reassign'} onClose={close}>
      <Body task={task} close={close} />
    </SheetPanel>
  );
}
