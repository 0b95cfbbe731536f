import { fold } from '../text/fold';
import { anyOf } from '../words/phrases';

/**
 * What stands under a heading: things to do, things finished, talk, or a `listing` such as an
 * agenda, whose entries can look like orders and are none.
 */
export type Topic = 'actions' | 'done' | 'talk' | 'listing';

const DONE =
  anyOf(`done, completed?, finished, closed, shipped, wins, yesterday, last week(?!'s), did,
  accomplish[a-z]+, hecho, complet[a-z]+, terminad[a-z]+, ayer, .* (?:completed|completadas)$`);

const LISTING =
  anyOf(`agenda, attend[a-z]+, present, absent, apologies, participants, invitees, decisions?,
  key decisions, next meeting, parking lot, (?:open )?questions, ideas, options, goals, orden del dia,
  asistentes, participantes, decisiones, proxima reunion`);

const TALK =
  anyOf(`discuss[a-z]+, notes, summary, block[a-z]+, risks?, updates?, highlights, overview, details,
  key (?:points|takeaways), quick recap, announcements, topics, outline, transcript, fyi, resumen, notas, temas`);

const ACTIONS =
  anyOf(`actions?, to[- ]?do'?s?, tasks?, next steps?, follow[- ]?ups?, assignments, homework,
  chores, jobs, (?:check ?|punch |snag )list, deliverables, commitments, ais, who(?: is|['’]s)? do[a-z]+ what, tareas?, pendientes?, acciones,
  compromisos, (?:proximos|siguientes) pasos, pasos a seguir, por hacer`);

const AHEAD = anyOf('(?:up )?next(?: up)?, (?:this|next) week, plan(?:ned)?, will do, esta semana');

const TOPICS: [Topic, RegExp][] = [
  ['done', new RegExp(`^${DONE}\\b`)],
  ['listing', new RegExp(`^${LISTING}\\b(?!.*${ACTIONS})`)],
  ['talk', new RegExp(`^${TALK}\\b(?!.*${ACTIONS})`)],
  ['actions', new RegExp(`\\b${ACTIONS}\\b|^${AHEAD}$`)],
];

/** "By Friday" dates the list under it. A bare date over notes is the day of the meeting. */
export function setsDeadline(heading: string): boolean {
  return /^(?:due |by |before |para el |antes del |(?:today|tomorrow|hoy|manana)$)/.test(
    fold(heading),
  );
}

export function topicOf(heading: string): Topic | null {
  const words = fold(heading);
  const [topic] = TOPICS.find(([, pattern]) => pattern.test(words)) ?? [];
  return topic ?? (setsDeadline(heading) ? 'actions' : null);
}
