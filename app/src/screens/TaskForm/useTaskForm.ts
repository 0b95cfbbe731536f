import { LIMITS } from '@overto/domain/limits';
import type { Acquaintance } from '@overto/domain/people/acquaintances';
import { leadingStranger } from '@overto/domain/people/leadingStranger';
import { taskFieldsSchema, type AssigneeRef, type TaskFields } from '@overto/domain/tasks/commands';
import { localTime } from '@overto/domain/time/days';
import { readLine, type LineReading } from '@overto/domain/words/line/readLine';
import { omit } from 'es-toolkit';
import { useMemo } from 'react';
import * as z from 'zod';
import { useAcquaintances, useMyself } from '../../hooks/useAcquaintances';
import { useDraft } from '../../hooks/useDraft';
import { useNow, useToday } from '../../hooks/useSurroundings';
import { useWords } from '../../hooks/useWords';

export interface TaskValues extends TaskFields {
  assignee: AssigneeRef;
}

/** Only what the user has touched, so an edit never undoes a change made elsewhere. */
interface Touched extends Partial<TaskValues> {
  leave?: { who?: boolean; due?: boolean };
  /** The assignee was picked by hand, so the line can name only them. */
  isSettled?: boolean;
}

export interface TaskForm {
  /** The title field as typed. */
  line: string;
  /** What was taken out of that line. */
  reading: LineReading<Acquaintance>;
  values: TaskValues;
  /** People who share the typed name, until one is picked. */
  candidates: Acquaintance[];
  /** A name that leads the line, and that belongs to nobody the user has added. */
  stranger: string | null;
  /** Tidied fields, or null while there are `problems`. */
  fields: TaskFields | null;
  problems: Partial<Record<keyof TaskFields, string[]>>;
  isTouched: boolean;
  set(patch: Partial<TaskValues>): void;
  /** Returns the words of the person or the date to the title. */
  giveBack(part: 'who' | 'due'): void;
  /** Gives a way to undo it. */
  reset(): () => void;
}

/** The state of New and Edit task. It is kept on the device until it is saved or reset. */
export function useTaskForm(draftName: string, base: TaskValues, readsLine: boolean): TaskForm {
  const everyone = useAcquaintances();
  const myself = useMyself();
  const today = useToday();
  const clock = localTime(useNow());
  const { tag } = useWords();
  const [touched, setTouched] = useDraft<Touched>(draftName, {});
  const { leave, isSettled = base.assignee.id !== myself.id, ...chosen } = touched;
  const line = chosen.title ?? base.title;
  const onlyId = isSettled ? (chosen.assignee ?? base.assignee).id : null;
  const people = useMemo(
    () => (onlyId ? everyone.filter(({ ids }) => ids.includes(onlyId)) : everyone),
    [everyone, onlyId],
  );

  const reading = useMemo(() => {
    // A paste far past the limit only needs its error.
    if (!readsLine || line.length > 4 * LIMITS.title)
      return { title: line, who: null, due: null, stranger: null };
    const context = { today, clock, locale: tag, people, myName: myself.name, leave };
    const read = readLine(line, context);
    return { ...read, stranger: read.who || isSettled ? null : leadingStranger(line, context) };
  }, [isSettled, readsLine, line, today, clock, tag, people, myself, leave]);

  const { who, due, title, stranger } = reading;
  const values: TaskValues = {
    ...base,
    ...(who?.kind === 'person' && { assignee: who.person.assignee }),
    ...(due && { due: { day: due.day, time: due.time } }),
    ...chosen,
    title,
  };
  const { data, error } = taskFieldsSchema.safeParse(values);

  return {
    line,
    reading,
    values,
    candidates: who?.kind === 'several' && !chosen.assignee ? who.candidates : [],
    stranger,
    fields: data ?? null,
    problems: error ? z.flattenError(error).fieldErrors : {},
    isTouched: Object.keys(touched).length > 0,
    set(patch) {
      // What was picked by hand is not overruled by words typed afterwards.
      setTouched({
        ...touched,
        ...patch,
        ...('assignee' in patch && !who && { isSettled: true }),
        ...('due' in patch && !due && { leave: { ...leave, due: true } }),
      });
    },
    giveBack(part) {
      setTouched({
        ...(part === 'who' && isSettled
          ? touched
          : omit(touched, [part === 'who' ? 'assignee' : 'due'])),
        leave: { ...leave, [part]: true },
      });
    },
    reset() {
      setTouched(null);
      return () => setTouched(touched);
    },
  };
}
