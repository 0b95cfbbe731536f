import { withinLimits, type NoteDraft, type NotesContext } from './draft';
import { SAYS_DONE } from './fields';
import { toLines, type NoteLine } from './lines';
import { ownersIn } from './owners';
import { readPassage } from './readPassage';
import { withoutRepeats, type Finding } from './repeats';
import { sectionsOf } from './sections';
import { speechIn } from './speakers';
import { unstackTables } from './stackedTables';
import { readTables } from './tables';

/** An answer may come this many lines after the request. */
const LINES_TO_ANSWER = 2;

/** "Front desk", over the tasks that belong to it. */
function namesGroup(line: NoteLine, next: NoteLine | undefined): boolean {
  return (
    next !== undefined &&
    next.depth > line.depth &&
    line.text.split(' ').length < 3 &&
    !next.text.includes(':')
  );
}

/** Finds the tasks in meeting notes, with no model. */
export function readNotes(notes: string, context: NotesContext): NoteDraft[] {
  const owners = ownersIn(notes, context);
  const allLines = unstackTables(toLines(notes), owners);
  const rows = readTables(allLines, owners, context);
  const lines = allLines.filter(({ text }) => /[\p{L}\p{N}]/u.test(text));
  const sections = sectionsOf(lines, owners);
  const speeches = speechIn(lines, owners);

  const findings: Finding[] = [];
  /** The latest line that gave tasks. The lines indented under it only add detail. */
  let parent = { index: -Infinity, depth: Infinity, firstFinding: 0 };

  lines.forEach((line, index) => {
    const [section, row] = [sections.get(line), rows.get(line)];
    const isDetail = line.depth > parent.depth;
    if (!isDetail) parent.depth = Infinity;
    if (isDetail && SAYS_DONE.test(line.text)) findings.splice(parent.firstFinding);
    if (line.state === 'done' || (section?.topic === 'done' && line.state !== 'open')) return;
    if (row) findings.push(...row.map(draft => ({ ...draft, isListed: true })));
    if (row || !section) return;

    const isListEntry =
      section.topic === 'actions' && !isDetail && !namesGroup(line, lines[index + 1]);
    const passage = {
      line,
      section,
      speech: speeches.get(line),
      isEntry: isListEntry || line.state === 'open',
      previous: isDetail || index - parent.index <= LINES_TO_ANSWER ? findings.at(-1) : undefined,
    };
    const found = readPassage(passage, owners, context);
    if (found.length > 0) parent = { index, depth: line.depth, firstFinding: findings.length };
    findings.push(...found);
  });
  return withoutRepeats(findings).map(withinLimits);
}
