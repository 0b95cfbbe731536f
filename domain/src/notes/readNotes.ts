import { fold } from '../text/fold';
import { tokenize } from '../words/tokens';
import { withinLimits, type NoteDraft, type NotesContext, type Owner } from './draft';
import { readFields } from './fields';
import { toLines, type NoteLine } from './lines';
import { ownersIn, type Owners } from './owners';
import { readSentence } from './readSentence';
import { withoutRepeats, type Finding } from './repeats';
import { sectionsOf, type Section } from './sections';
import { sentencesOf } from './sentences';
import { speechIn, type Speech } from './speakers';
import { readTables } from './tables';

/** A title that only points back at the task before it. */
const POINTS_BACK =
  /^(?:(?:do|take|handle|own|get|have|send|take care of|get on|look into) (?:it|that|this|them|those|so)\b(?! [a-z]{6})|hacerlo|$)/;

interface Passage {
  line: NoteLine;
  section: Section;
  speech: Speech | undefined;
  /** It is an entry in a list of things to do. */
  isEntry: boolean;
  /** The task just before it, which "Due: Friday" or "I'll do that" would be about. */
  previous: Finding | undefined;
}

function readPassage(
  { line, section, speech, isEntry, previous }: Passage,
  owners: Owners,
  context: NotesContext,
): Finding[] {
  const findings: Finding[] = [];
  const speaker: Owner | null = speech ? speech.speaker : { kind: 'me' };
  let lastNamed: Owner | null = null;

  for (const [index, { text, isMarked }] of sentencesOf(speech?.words ?? line.text).entries()) {
    const fields = readFields(text, owners, context);
    if (fields.isDone) return [];
    const subject = owners.at(tokenize(text.replace(/^[^:]{1,50}: /, '')), 0);
    if (subject?.evidence === 'known') lastNamed = subject.owner;

    const isListed = isMarked || (isEntry && index === 0);
    const takesOrders = line.isBullet && section.topic === null && index === 0;
    const setting = { owners, speaker, lastNamed, isListed, takesOrders, owner: section.owner };
    const drafts = /\p{L}/u.test(fields.rest)
      ? readSentence(fields, setting, context)
      : [
          {
            title: '',
            owner: fields.named?.evidence === 'known' ? fields.named.owner : null,
            due: fields.due,
          },
        ];

    for (const draft of drafts) {
      const earlier = findings.at(-1) ?? previous;
      if (!POINTS_BACK.test(fold(draft.title))) {
        findings.push({ ...draft, isListed, source: isListed ? line.text : text });
      } else if (earlier) {
        earlier.owner ??= draft.owner;
        earlier.due ??= draft.due;
      }
    }
  }
  return findings;
}

/** Finds the tasks in meeting notes, with no model. */
export function readNotes(notes: string, context: NotesContext): NoteDraft[] {
  const owners = ownersIn(notes, context);
  const lines = toLines(notes);
  const rows = readTables(lines, owners, context);
  const sections = sectionsOf(lines, owners);
  const speeches = speechIn(lines, owners);

  const findings: Finding[] = [];
  const written = lines.filter(({ text }) => text !== '');
  let latest = { index: -Infinity, depth: Infinity };
  written.forEach((line, index) => {
    const section = sections.get(line);
    const row = rows.get(line);
    if (line.depth <= latest.depth) latest.depth = Infinity;
    if (line.state === 'done' || (section?.topic === 'done' && line.state !== 'open')) return;
    if (row) findings.push(...row.map(draft => ({ ...draft, isListed: true })));
    if (row || !section) return;

    const isDetail = line.depth > latest.depth;
    const isGroupName =
      (written[index + 1]?.depth ?? 0) > line.depth && line.text.split(' ').length < 3;
    const isEntry =
      line.state === 'open' || (section.topic === 'actions' && !isDetail && !isGroupName);
    const previous = isDetail || index - latest.index <= 2 ? findings.at(-1) : undefined;
    const found = readPassage(
      { line, section, speech: speeches.get(line), isEntry, previous },
      owners,
      context,
    );
    if (found.length > 0) latest = { index, depth: line.depth };
    findings.push(...found);
  });
  return withoutRepeats(findings).map(withinLimits);
}
