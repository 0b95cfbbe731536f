import { LIMITS } from '@overto/domain/limits';
import { draftFromNotes, MAX_PEOPLE, pastedNotesSchema } from '@overto/domain/notes/draftFromNotes';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button/Button';
import { Card } from '../../../components/Card/Card';
import { ErrorMessage, Message } from '../../../components/Message/Message';
import { UpgradePrompt } from '../../../components/ProGate/ProGate';
import { Screen } from '../../../components/Screen/Screen';
import type { TaskDraft } from '../../../components/TaskDrafts/taskDraft';
import { TextField } from '../../../components/TextField/TextField';
import { useAcquaintances, useMyself } from '../../../hooks/useAcquaintances';
import { useCall } from '../../../hooks/useCall';
import { useHasPro } from '../../../hooks/useView';
import { useWords } from '../../../hooks/useWords';
import { toTaskDraft } from '../toTaskDraft';

/** Tall enough to invite a paste, and short enough to scroll inside above a keyboard. */
const FIELD = { height: 280 };

interface Props {
  notes: string;
  onChange(notes: string): void;
  onDrafted(drafts: TaskDraft[], leftOut: number): void;
  /** Given while these notes already have drafts. */
  onResume?(): void;
}

export function NotesStep({ notes, onChange, onDrafted, onResume }: Props): ReactElement {
  const { t } = useTranslation();
  const words = useWords();
  const hasPro = useHasPro();
  const acquaintances = useAcquaintances();
  const myself = useMyself();
  const reading = useCall(draftFromNotes);
  const { data: text, error } = pastedNotesSchema.safeParse(notes);

  function change(next: string): void {
    reading.reset();
    onChange(next);
  }

  function read(): void {
    if (!text) return;
    const people = acquaintances.slice(0, MAX_PEOPLE).map(({ id, name }) => ({ id, name }));
    reading.mutate(
      { text, people, locale: words.tag },
      {
        onSuccess({ drafts, leftOut }) {
          if (drafts.length === 0) return;
          onDrafted(
            drafts.map(draft => toTaskDraft(draft, acquaintances, myself)),
            leftOut,
          );
        },
      },
    );
  }

  const footer = onResume ? (
    <Button main label={t('notes.resume')} onPress={onResume} />
  ) : (
    <>
      <ErrorMessage text={words.failure(reading.error)} />
      {reading.data?.drafts.length === 0 && (
        <Message role="status" icon={SearchX} ink="text" text={t('notes.noneFound')} />
      )}
      <Button
        main
        icon={Sparkles}
        label={t(reading.isPending ? 'notes.reading' : 'notes.find')}
        busy={reading.isPending}
        disabled={!text || !hasPro}
        onPress={read}
      />
    </>
  );

  return (
    <Screen title={t('notes.title')} footer={footer}>
      {!hasPro && <UpgradePrompt />}
      <Card title={t('notes.label')}>
        <TextField
          multiline
          hideLabel
          label={t('notes.label')}
          placeholder={t('notes.example')}
          hint={t('notes.hint')}
          style={FIELD}
          value={notes}
          error={
            notes.trim() ? words.problem(error?.issues[0]?.message, LIMITS.pastedNotes) : undefined
          }
          onChangeText={change}
        />
      </Card>
    </Screen>
  );
}
