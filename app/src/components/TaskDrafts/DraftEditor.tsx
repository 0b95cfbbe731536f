import { LIMITS } from '@overto/domain/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWords } from '../../hooks/useWords';
import { Button } from '../Button/Button';
import { DueChooser } from '../DateFields/DueChooser';
import { GrowingField } from '../TextField/GrowingField';
import { titleProblemOf, type TaskDraft } from './taskDraft';

interface Props {
  draft: TaskDraft;
  onChange(draft: TaskDraft): void;
  onDone(): void;
}

export function DraftEditor({ draft, onChange, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  return (
    <>
      <GrowingField
        label={t('form.what')}
        enterKeyHint="done"
        value={draft.title}
        error={words.problem(titleProblemOf(draft), LIMITS.title)}
        onChangeText={title => onChange({ ...draft, title })}
        onEnter={onDone}
      />
      <DueChooser value={draft.due} onChange={due => onChange({ ...draft, due })} />
      <Button main label={t('notes.drafts.finish')} onPress={onDone} />
    </>
  );
}
