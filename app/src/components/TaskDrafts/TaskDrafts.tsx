import type { AssigneeRef } from '@overto/domain/tasks/commands';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonPicker } from '../PersonPicker/PersonPicker';
import { Sheet } from '../Sheet/Sheet';
import { VirtualList } from '../VirtualList/VirtualList';
import { DraftCard } from './DraftCard';
import { DraftEditor } from './DraftEditor';
import { withAssignee, type TaskDraft } from './taskDraft';

interface Props {
  drafts: TaskDraft[];
  header?: ReactNode;
  /** Leaves people out of the picker. */
  hide?(id: string, assignee: AssigneeRef): boolean;
  onChange(drafts: TaskDraft[]): void;
}

/** Drafts to tick and edit, for a `fixed` screen. Rows are recycled, so they keep no state. */
export function TaskDrafts({ drafts, header, hide, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ id: string; kind: 'edit' | 'who' } | null>(null);
  const opened = drafts.find(({ id }) => id === sheet?.id);
  const close = (): void => setSheet(null);
  const replace = (next: TaskDraft): void =>
    onChange(drafts.map(draft => (draft.id === next.id ? next : draft)));

  function assign(draft: TaskDraft, assignee: AssigneeRef): void {
    onChange(withAssignee(drafts, draft, assignee));
    close();
  }

  return (
    <>
      <VirtualList
        items={drafts}
        header={header}
        keyExtractor={({ id }) => id}
        render={draft => (
          <DraftCard
            draft={draft}
            onToggle={() => replace({ ...draft, isChosen: !draft.isChosen })}
            onEdit={() => setSheet({ id: draft.id, kind: 'edit' })}
            onPickPerson={() => setSheet({ id: draft.id, kind: 'who' })}
            onAssign={assignee => assign(draft, assignee)}
          />
        )}
      />
      {sheet && opened && (
        <Sheet title={t(`notes.drafts.${sheet.kind}`)} tall={sheet.kind === 'who'} onClose={close}>
          {sheet.kind === 'edit' ? (
            <DraftEditor draft={opened} onChange={replace} onDone={close} />
          ) : (
            <PersonPicker
              newName={opened.unsure?.name}
              hide={hide}
              onPick={assignee => assign(opened, assignee)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
