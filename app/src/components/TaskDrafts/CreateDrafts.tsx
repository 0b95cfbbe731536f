import { clip } from '@overto/domain/text/length';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button/Button';
import { ErrorMessage } from '../Message/Message';
import { titleProblemOf, type TaskDraft } from './taskDraft';

interface Props {
  drafts: TaskDraft[];
  label: string;
  busy?: boolean;
  onCreate(): void;
}

/** The main button under drafts. While a chosen one is unfinished, it says which instead. */
export function CreateDrafts({ drafts, label, busy, onCreate }: Props): ReactElement {
  const { t } = useTranslation();
  const [wasTried, setTried] = useState(false);
  const chosen = drafts.filter(({ isChosen }) => isChosen);
  const unassigned = chosen.find(({ assignee }) => !assignee);
  const titleProblem = chosen.some(titleProblemOf) ? t('notes.drafts.needsTitle') : undefined;
  const problem = unassigned
    ? t('notes.drafts.needsPerson', { title: clip(unassigned.title, 40) })
    : titleProblem;
  return (
    <>
      <ErrorMessage text={wasTried ? problem : undefined} />
      <Button
        main
        label={label}
        busy={busy}
        disabled={chosen.length === 0}
        onPress={problem ? () => setTried(true) : onCreate}
      />
    </>
  );
}
