import { isByAssignee, type Task } from '../../tasks/task';
import { fold } from '../../text/fold';
import { DAY } from '../../time/durations';
import type { CompanyValue } from './companyValues';
import { wasOnTime } from './states';

/** The virtues that a task's own record can show, and the words that companies use for them. */
const VIRTUES = [
  {
    kind: 'speed',
    words:
      /\b(fast|speed|action\b|urgen|quick|agil|momentum|proactiv|initiative|rapid|veloc|accion|iniciativa)/,
    isShownBy: (task: Task) =>
      (task.startedAt ?? task.closedAt ?? Infinity) - task.assignedAt <= DAY,
  },
  {
    kind: 'openness',
    words:
      /\b(transparen|comm?unica|open(ness|ly)?\b|candou?r|candid|honest|speak|feedback|clarity|say\b|franq|sincer|claridad)/,
    isShownBy: (task: Task) => task.recentNotes.some(note => isByAssignee(task, note)),
  },
  {
    kind: 'teamwork',
    words: /\b(team|together|coll?abora|each other|equipo|juntos|companer)/,
    isShownBy: (task: Task) => task.status === 'Done' && task.groupId !== null,
  },
  {
    kind: 'reliability',
    words:
      /\b(own(er|ers|ership)?\b|accountab|reliab|dependab|deliver|commit|promis|result|finish|follow.through|trust|respons[ai]b|compromiso|cumpl|confia)/,
    isShownBy: wasOnTime,
  },
] as const;

/** Long words that say nothing of a value's subject. */
const FILLER = /^(always|before|better|every|other|thing|nuestr|primero|siempre)/;

export interface Evidence {
  kind: 'topic' | (typeof VIRTUES)[number]['kind'];
  tasks: Task[];
}

function subjectsOf(text: string): string[] {
  return (fold(text).match(/\p{L}{6,}/gu) ?? [])
    .filter(word => !FILLER.test(word))
    .map(word => word.replace(/s$/, ''));
}

/** Finds the tasks that show a value: by how they were handled, or else by what they were about. */
export function evidenceFinder(tasks: Task[]): (value: CompanyValue) => Evidence | undefined {
  const subjects = tasks.map(task => subjectsOf(task.title));

  const byVirtue = (text: string): Evidence[] =>
    VIRTUES.filter(({ words }) => words.test(fold(text))).map(({ kind, isShownBy }) => ({
      kind,
      tasks: tasks.filter(isShownBy),
    }));

  function byTopic(text: string): Evidence {
    const wanted = subjectsOf(text);
    const about = tasks.filter((_, index) => subjects[index]?.some(word => wanted.includes(word)));
    return { kind: 'topic', tasks: about };
  }

  return ({ name, gloss }) =>
    [...byVirtue(name), byTopic(name), ...byVirtue(gloss)].find(found => found.tasks.length > 0);
}
