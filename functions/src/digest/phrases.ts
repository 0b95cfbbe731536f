import type { AppLanguage } from '@overto/domain/text/language';

/** How far a quiet task had got. */
export type Progress = 'undelivered' | 'unopened' | 'opened' | 'started' | 'unfinished';

export interface DigestPhrases {
  heading(count: number): string;
  progress: Record<Progress, (name: string) => string>;
  formerMember: string;
  late(days: number): string;
  quiet(days: number): string;
  more(count: number): string;
  open: string;
  footer: string;
}

export const DIGEST_PHRASES: Record<AppLanguage, DigestPhrases> = {
  en: {
    heading: count => (count === 1 ? 'A task has gone quiet' : `${count} tasks have gone quiet`),
    progress: {
      undelivered: name => `It hasn’t reached ${name}`,
      unopened: name => `${name} hasn’t opened it yet`,
      opened: name => `${name} opened it, hasn’t started`,
      started: name => `${name} is working on it`,
      unfinished: name => `${name} hasn’t finished it yet`,
    },
    formerMember: 'It was with a former member',
    late: days => ['Overdue', '1 day late'][days] ?? `${days} days late`,
    quiet: days => `Quiet ${days} days`,
    more: count => `And ${count} more.`,
    open: 'Open Needs you',
    footer: 'You get this only on mornings when something has newly gone quiet.',
  },
  es: {
    heading: count => (count === 1 ? 'Una tarea sin noticias' : `${count} tareas sin noticias`),
    progress: {
      undelivered: name => `No le ha llegado a ${name}`,
      unopened: name => `${name} aún no la ha abierto`,
      opened: name => `${name} la abrió, pero no ha empezado`,
      started: name => `${name} está en ello`,
      unfinished: name => `${name} aún no la ha terminado`,
    },
    formerMember: 'La tenía un antiguo miembro',
    late: days => ['Atrasada', '1 día de retraso'][days] ?? `${days} días de retraso`,
    quiet: days => `${days} días sin noticias`,
    more: count => `Y ${count} más.`,
    open: 'Ver lo que te necesita',
    footer: 'Solo lo recibes las mañanas en que algo acaba de quedarse sin noticias.',
  },
};
