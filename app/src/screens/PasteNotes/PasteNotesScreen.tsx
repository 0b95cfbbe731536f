import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { creationsOf, type TaskDraft } from '../../components/TaskDrafts/taskDraft';
import { useDraft } from '../../hooks/useDraft';
import { useGoToArea } from '../../hooks/useGoToArea';
import { useSubmit } from '../../hooks/useSession';
import { useMe } from '../../hooks/useView';
import { toast } from '../../services/toast';
import { NotesStep } from './components/NotesStep';
import { ReviewStep } from './components/ReviewStep';

interface Review {
  drafts: TaskDraft[];
  leftOut: number;
  /** False while the user is back at the notes. */
  isShown: boolean;
}

/** The notes and the edited drafts both stay on the device until the tasks are created. */
export function PasteNotesScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  const submit = useSubmit();
  const goToArea = useGoToArea();
  const [notes, setNotes] = useDraft('notes/text', '');
  const [review, setReview] = useDraft<Review | null>('notes/review', null);

  function changeNotes(text: string): void {
    setNotes(text);
    if (review) setReview(null);
  }

  function create(drafts: TaskDraft[]): void {
    const creations = creationsOf(drafts, { sourceLang: me.language, groupId: null });
    submit(...creations);
    changeNotes('');
    goToArea(creations.every(({ assignee }) => assignee.id === me.id) ? 'Mine' : 'HandedOff');
    toast(t('notes.created', { count: creations.length }));
  }

  return review?.isShown ? (
    <ReviewStep
      drafts={review.drafts}
      leftOut={review.leftOut}
      onChange={drafts => setReview({ ...review, drafts })}
      onBack={() => setReview({ ...review, isShown: false })}
      onCreate={() => create(review.drafts)}
    />
  ) : (
    <NotesStep
      notes={notes}
      onChange={changeNotes}
      onDrafted={(drafts, leftOut) => setReview({ drafts, leftOut, isShown: true })}
      onResume={review ? () => setReview({ ...review, isShown: true }) : undefined}
    />
  );
}
