import type { Owner } from './draft';
import type { NoteLine } from './lines';
import type { OwnerMatch, Owners } from './owners';
import { setsDeadline, topicOf, type Topic } from './topics';

/** What the headings over a line say of it. */
export interface Section {
  topic: Topic | null;
  owner: Owner | null;
  /** A heading's words for when its list is due. */
  deadline: string | null;
}

interface Label {
  words: string;
  topic: Topic | null;
  person: OwnerMatch | null;
}

interface Heading extends Label {
  /** A heading ends at the next one whose rank is no higher. */
  rank: number;
  line: NoteLine;
}

const MARKDOWN_LEVELS = 6;
const PLAIN_RANK = 10;
const AROUND_NAME =
  /^(?:(?:action items|actions|tasks|to-?dos?|tareas|pendientes) )?(?:for|de|para) |(?:['’]s)? (?:action items|actions|tasks|to-?dos?|list|items|jobs|chores)$/gi;

function headingOf(line: NoteLine, next: NoteLine | undefined, owners: Owners): Heading | null {
  const words = line.text.replace(/ ?[:–—-]$/, '').replace(/^[=-]+ | [=-]+$/g, '');
  const topic = topicOf(words);
  const named = owners.named(words.replace(AROUND_NAME, '').replace(/^my$/i, 'me'));
  const person = topic && named?.evidence === 'capitals' ? null : named;

  const opensList = next !== undefined && next.depth > line.depth;
  const isTitle = opensList && !line.isBullet;
  const isShort =
    words.split(' ').length <= (isTitle ? 6 : 3) && !/[:.?]| to (?!do)| will /i.test(words);
  const isMarked = line.headingLevel !== null || words !== line.text;
  const standsOver = topic || person ? opensList || !line.isBullet : isTitle;
  const isTask = line.state !== null && !(isShort && topic === 'actions');
  const isHeading = !isTask && (isMarked || (isShort && standsOver));
  return isHeading
    ? { words, topic, person, line, rank: line.headingLevel ?? PLAIN_RANK + line.depth }
    : null;
}

/** Plain text shows no levels, so there a person and a topic nest in whichever order they come. */
function isInside(inner: Heading, outer: Heading, open: Heading[]): boolean {
  if (inner.rank !== outer.rank || inner.rank <= MARKDOWN_LEVELS) return inner.rank > outer.rank;
  const sameKind = open.find(
    ({ rank, person }) => rank === inner.rank && !person === !inner.person,
  );
  const isNested = inner.person !== null || inner.topic !== null;
  return isNested && (!sameKind || open.indexOf(outer) < open.indexOf(sameKind));
}

/** "Today: write the script" is a heading and its one entry. */
function ownLabelOf({ text }: NoteLine): Label[] {
  const words = /^(\p{L}\S*(?: \S+)?): /u.exec(text)?.[1] ?? '';
  const topic = topicOf(words);
  return topic === 'actions' || topic === 'done' ? [{ words, topic, person: null }] : [];
}

function sectionUnder(labels: Label[]): Section {
  return {
    topic: labels.findLast(({ topic }) => topic)?.topic ?? null,
    owner: labels.findLast(({ person }) => person)?.person?.owner ?? null,
    deadline: labels.findLast(({ words }) => setsDeadline(words))?.words ?? null,
  };
}

/** The section that each line stands in. A heading has none. */
export function sectionsOf(lines: NoteLine[], owners: Owners): Map<NoteLine, Section> {
  const headings = lines.map((line, index) => headingOf(line, lines[index + 1], owners));
  const ranksOfPeople = new Set(
    headings.map(heading => heading?.person?.evidence === 'known' && heading.rank),
  );
  const sections = new Map<NoteLine, Section>();
  let open: Heading[] = [];

  /** "Kitchen" looks like a stranger's name, and a list of attendees like a row of headings. */
  function ownsSection({ person, rank, line }: Heading, next: NoteLine | undefined): boolean {
    const { topic } = sectionUnder(open);
    if (topic === 'listing' && line.headingLevel === null && !next?.isBullet) return false;
    return person?.evidence !== 'capitals' || ranksOfPeople.has(rank);
  }

  lines.forEach((line, index) => {
    const heading = headings[index];
    const endsList = line.depth === 0 && lines[index - 1]?.isBullet;
    open = open.filter(outer => {
      if (outer.line.isBullet) return line.depth > outer.line.depth;
      return heading ? isInside(heading, outer, open) : !endsList;
    });
    if (!heading) sections.set(line, sectionUnder([...open, ...ownLabelOf(line)]));
    else if (ownsSection(heading, lines[index + 1])) open.push(heading);
    else open.push({ ...heading, person: heading.person && { ...heading.person, owner: null } });
  });
  return sections;
}
