import { LIMITS } from '@overto/domain/limits';
import type { Acquaintance } from '@overto/domain/people/acquaintances';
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
type Touched = Partial<TaskValues> & { leave?: { who?: boolean; due?: boolean } };

export interface TaskForm {
  /** The title field as typed. */
  line: string;
  /** What was taken out of that line. */
  reading: LineReading<Acquaintance>;
  values: TaskValues;
  /** People who share the typed name, until one is picked. */
  candidates: Acquaintance[];
  /** Tidied fields, or null while there are `problems`. */
  fields: TaskFields | null;
  problems: Partial<Record<keyof TaskFields, string[]>>;
  isTouched: boolean;
  set(patch: Partial<TaskValues>): void;
  /** Returns the words of the person or the date to the title. */
  giveBack(part: 'who' | 'due'): void;
  reset(): void;
}

/** The state of New and Edit task. It is kept on the device until it is saved or reset. */
export function useTaskForm(draftName: string, base: TaskValues, readsLine: boolean): TaskForm {
  const people = useAcquaintances();
  const myself = useMyself();
  const today = useToday();
  const clock = localTime(useNow());
  const { tag } = useWords();
  const [touched, setTouched] = useDraft<Touched>(draftName, {});
  const { leave, ...chosen } = touched;
  const line = chosen.title ?? base.title;
  const isForSomeone = base.assignee.id !== myself.id;

  const reading = useMemo(() => {
    // A paste far past the limit only needs its error.
    if (!readsLine || line.length > 4 * LIMITS.title) return { title: line, who: null, due: null };
    return readLine(line, {
      today,
      clock,
      locale: tag,
      people,
      myName: myself.name,
      leave: { who: isForSomeone, ...leave },
    });
  }, [readsLine, line, today, clock, tag, people, myself, isForSomeone, leave]);

  const { who, due, title } = reading;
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
    fields: data ?? null,
    problems: error ? z.flattenError(error).fieldErrors : {},
    isTouched: Object.keys(touched).length > 0,
    set(patch) {
      // What was picked by hand is not overruled by words typed afterwards.
      const settled = {
        ...('assignee' in patch && !who && { who: true }),
        ...('due' in patch && !due && { due: true }),
      };
      setTouched({ ...chosen, ...patch, leave: { ...leave, ...settled } });
    },
    giveBack(part) {
      setTouched({
        ...omit(chosen, [part === 'who' ? 'assignee' : 'due']),
        leave: { ...leave, [part]: true },
      });
    },
    reset: () => setTouched(null),
  };
}
