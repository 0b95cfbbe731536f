import { fold } from '../text/fold';
import { anyOf } from '../words/phrases';
import type { Owner } from './draft';
import type { NoteLine } from './lines';
import type { Owners } from './owners';

/** What the lines under a heading are: things to do, things finished, or talk. */
export type Topic = 'actions' | 'done' | 'talk';

export interface Section {
  topic: Topic | null;
  owner: Owner | null;
}

interface Heading extends Section {
  /** A heading ends at the next one whose rank is no higher. */
  rank: number;
  line: NoteLine;
}

const TOPICS: [Topic, RegExp][] = [
  [
    'done',
    new RegExp(
      `^${anyOf(`done, completed?, finished, closed, shipped, wins, yesterday, last week, did,
    accomplish\\w+, hecho, complet[a-z]+, terminad\\w+, ayer`)}\\b|\\b(?:completed|done|completadas)$`,
    ),
  ],
  [
    'talk',
    new RegExp(
      `^${anyOf(`agenda, attend\\w+, present, apologies, participants, discuss\\w+, decisions?, notes, summary,
    block\\w+, risks?, updates?, next meeting, parking lot, (?:open )?questions, ideas, highlights, overview, details,
    key (?:points|takeaways|decisions), quick recap, announcements, topics, orden del dia, asistentes, resumen, notas,
    temas, decisiones, proxima reunion`)}\\b(?!.*(?:action|next steps))`,
    ),
  ],
  [
    'actions',
    new RegExp(
      `\\b${anyOf(`actions?, to[- ]?do'?s?, tasks?, next steps?, follow[- ]?ups?, assignments,
    homework, chores, jobs, deliverables, commitments, ais, who(?: is|'s)? do\\w+ what, tareas?, pendientes?, acciones,
    compromisos, (?:proximos|siguientes) pasos, pasos a seguir, por hacer`)}\\b|^${anyOf(`(?:up )?next(?: up)?, today,
    (?:this|next) week, plan(?:ned)?, will do, hoy, esta semana`)}$`,
    ),
  ],
];

const MAX_HEADING_WORDS = 7;
const PLAIN_RANK = 10;
const AROUND_NAME =
  /^(?:(?:action items|actions|tasks|to-?dos?|tareas|pendientes) )?(?:for|de|para) |(?:['’]s)? (?:action items|actions|tasks|to-?dos?|list|items|jobs|chores)$/gi;

function headingOf(line: NoteLine, next: NoteLine | undefined, owners: Owners): Heading | null {
  const label = line.text.replace(/ ?[:–—-]$/, '').replace(/^[=-]+ | [=-]+$/g, '');
  const words = label.split(' ').length;
  const isMarked = line.headingLevel !== null || label !== line.text;
  if (line.state || (words > MAX_HEADING_WORDS && !isMarked)) return null;

  const named = owners.named(label.replace(AROUND_NAME, ''));
  const topic = TOPICS.find(([, pattern]) => pattern.test(fold(label)))?.[0] ?? null;
  const opensList = next !== undefined && next.depth > line.depth;
  const isBareLabel = words <= 3 && !/[:.] ?/.test(label) && (opensList || !line.isBullet);
  const namesSection = topic
    ? isBareLabel
    : opensList && (named !== null || (isBareLabel && !line.isBullet));
  if (!isMarked && !namesSection) return null;

  const owner = named && (!topic || named.evidence !== 'capitals') ? named.owner : null;
  return { topic, owner, line, rank: line.headingLevel ?? PLAIN_RANK + line.depth };
}

/** Plain text shows no levels, so there a person and a topic nest in whichever order they come. */
function isInside(inner: Heading, outer: Heading, open: Heading[]): boolean {
  if (inner.rank !== outer.rank) return inner.rank > outer.rank;
  const sameKind = open.find(({ rank, owner }) => rank === inner.rank && !owner === !inner.owner);
  const isNested = inner.owner !== null || inner.topic !== null;
  return isNested && (!sameKind || open.indexOf(outer) < open.indexOf(sameKind));
}

function sectionUnder(open: Heading[]): Section {
  const topic = open.findLast(heading => heading.topic)?.topic ?? null;
  const owner = open.findLast(heading => heading.owner)?.owner ?? null;
  // "Kitchen" looks like a stranger's name. Only over a list of actions is it likely to be one.
  const isStranger = owner?.kind === 'unsure' && owner.candidateIds.length === 0;
  return { topic, owner: isStranger && topic !== 'actions' ? null : owner };
}

/** The section that each line stands in. A heading or an empty line has none. */
export function sectionsOf(lines: NoteLine[], owners: Owners): Map<NoteLine, Section> {
  const sections = new Map<NoteLine, Section>();
  const written = lines.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  let open: Heading[] = [];
  written.forEach((line, index) => {
    const heading = headingOf(line, written[index + 1], owners);
    const endsList = !heading && line.depth === 0 && written[index - 1]?.isBullet;
    open = open.filter(outer => {
      if (outer.line.isBullet) return line.depth > outer.line.depth;
      return heading ? isInside(heading, outer, open) : !endsList;
    });
    if (heading) open.push(heading);
    else sections.set(line, sectionUnder(open));
  });
  return sections;
}
