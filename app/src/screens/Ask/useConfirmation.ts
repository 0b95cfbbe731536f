import type { Draft } from '@overto/domain/ask/ask';
import { taskFieldsSchema, type AssigneeRef } from '@overto/domain/tasks/commands';
import { useTranslation } from 'react-i18next';
import { useAcquaintances, useMyself } from '../../hooks/useAcquaintances';
import { useAct, type TaskIntent } from '../../hooks/useAct';
import { useMe } from '../../hooks/useView';
import { useWords } from '../../hooks/useWords';
import { newId } from '../../services/newId';

interface Confirmation {
  assignee: AssigneeRef | undefined;
  label: string;
  /** Null while the draft lacks something that only the form can give. */
  confirm: (() => void) | null;
}

/** A confirmed draft takes the same path as any other tap. */
export function useConfirmation(
  draft: Exclude<Draft, { type: 'checkIn' }>,
  taskIds: string[],
): Confirmation {
  const { t } = useTranslation();
  const words = useWords();
  const act = useAct();
  const myself = useMyself();
  const { language } = useMe();
  const personId = 'personId' in draft ? draft.personId : null;
  const known = useAcquaintances().find(({ id }) => id === personId)?.assignee;
  const assignee = personId === myself.id ? myself : known;

  function intentOf(): TaskIntent | undefined {
    switch (draft.type) {
      case 'handOff': {
        const fields = taskFieldsSchema.safeParse({
          ...draft,
          details: '',
          sourceLang: language,
          groupId: null,
        }).data;
        return fields && assignee && { type: 'create', fields, assignee };
      }
      case 'reassign':
        return assignee && { type: 'reassign', assignee };
      case 'move':
        return { type: 'edit', fields: { due: draft.due } };
      case 'handBack':
        return { type: 'handBack', text: '' };
      default:
        return { type: draft.type };
    }
  }

  const intent = intentOf();
  const handOffLabel =
    assignee === myself
      ? t('form.addToMine')
      : t('form.handOff', { name: words.firstName(assignee?.name ?? null) });
  return {
    assignee,
    label: draft.type === 'handOff' ? handOffLabel : t(`ask.draft.${draft.type}`),
    confirm: intent ? () => act(intent.type === 'create' ? [newId()] : taskIds, intent) : null,
  };
}
