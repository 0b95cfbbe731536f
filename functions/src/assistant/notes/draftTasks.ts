import { Failure } from '@overto/domain/api/failure';
import { withinLimits, type NoteDraft, type NotesContext } from '@overto/domain/notes/draft';
import { dueOf } from '@overto/domain/notes/dueWords';
import { ownersIn } from '@overto/domain/notes/owners';
import { readNotes } from '@overto/domain/notes/readNotes';
import { fold } from '@overto/domain/text/fold';
import { tidyLine } from '@overto/domain/text/schemas';
import { askModel } from '../model/askModel';
import type { AssistantModel } from '../model/assistantModel';
import { NOTES_INSTRUCTIONS, notesReplySchema } from './prompt';
import { splitNotes } from './splitNotes';

/** The model only quotes names and dates. Code resolves them, and drops any that the notes lack. */
async function readWithModel(
  notes: string,
  context: NotesContext,
  model: AssistantModel,
): Promise<NoteDraft[]> {
  const owners = ownersIn(notes, context);
  const folded = fold(tidyLine(notes));
  const quoted = (words: string | null): string => {
    const quote = tidyLine(words ?? '');
    return quote === 'me' || folded.includes(fold(quote)) ? quote : '';
  };

  const drafts: NoteDraft[] = [];
  // One at a time: a small server would only queue the rest, and let them time out.
  for (const { lines, repeated } of splitNotes(notes)) {
    const input = lines.map((line, index) => `${index + 1}| ${line}`).join('\n');
    const { tasks } = await askModel(
      model,
      { instructions: NOTES_INSTRUCTIONS, input },
      notesReplySchema,
    );
    for (const task of tasks) {
      const [title, source] = [tidyLine(task.title), lines[task.line - 1]];
      if (title === '' || source === undefined) throw new Failure('unreadable');
      if (task.line <= repeated) continue;
      const owner = owners.called(quoted(task.who));
      drafts.push({
        title,
        owner,
        due: dueOf(quoted(task.due), context),
        source: tidyLine(source),
      });
    }
  }
  return drafts.map(withinLimits);
}

export async function draftTasks(
  notes: string,
  context: NotesContext,
  model: AssistantModel | null,
): Promise<NoteDraft[]> {
  return model ? readWithModel(notes, context, model) : readNotes(notes, context);
}
