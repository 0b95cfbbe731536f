import { fold } from '../text/fold';
import { tokenize } from '../words/tokens';
import type { NotesContext, Owner } from './draft';
import { dueOf, wholeDateOf, withDue } from './dueWords';
import { readFields, SAYS_DONE } from './fields';
import type { NoteLine } from './lines';
import type { OwnerMatch, Owners } from './owners';
import { readSentence, type SentenceTask } from './readSentence';
import type { Finding } from './repeats';
import type { Section } from './sections';
import { sentencesOf } from './sentences';
import type { Speech } from './speakers';

/** "I'll do that" is no new task. */
const POINTS_BACK =
  /^(?:(?:do|take|handle|own|get|have|send|take care of|get on|look into) (?:it|that|this|them|those|so)\b(?! [a-z]{6})|hacerlo|do$|$)/;

/** "Sure, by Monday" dates what was just asked for. */
const AGREES = /^(?:sure|yes|yep|yeah|ok|okay|will do|claro|vale|s[ií]), (.+?)[.!]?$/i;

/** A list typed on a phone has no bullets, but it has no full stops or greetings either. */
const PROSE =
  /[.!?:](?: |$)|,$|\b(?:you|let (?:me|us)|take care|soon|have an? (?:good|great|nice))\b/i;

/** One line, with what its place in the notes says about it. */
export interface Passage {
  line: NoteLine;
  section: Section;
  speech: Speech | undefined;
  /** It is an entry in a list of things to do. */
  isEntry: boolean;
  /** The task just before it, which it may complete with "Due: Friday" or "I'll do that". */
  previous: Finding | undefined;
}

function ifKnown(match: OwnerMatch | null): Owner | null {
  return match?.evidence === 'known' ? match.owner : null;
}

function complete(task: Finding | undefined, { owner, due }: Omit<SentenceTask, 'title'>): void {
  if (!task) return;
  task.owner ??= owner;
  task.due ??= due;
}

export function readPassage(
  { line, section, speech, isEntry, previous }: Passage,
  owners: Owners,
  context: NotesContext,
): Finding[] {
  const findings: Finding[] = [];
  const speaker: Owner | null = speech ? speech.speaker : { kind: 'me' };
  let lastNamed: Owner | null = null;

  const isItem = line.isBullet || !(speech || PROSE.test(line.text));
  const sentences = sentencesOf(speech?.words ?? line.text);
  for (const [index, { text, isMarked }] of sentences.entries()) {
    const fields = readFields(text, owners, context);
    if (SAYS_DONE.test(text)) findings.pop();
    if (fields.isDone) continue;
    if (!/\p{L}/u.test(fields.rest)) {
      // In minutes, "Action: Ann" makes a task of the sentence before it.
      const minute =
        isMarked && findings.length === 0 && withDue(sentences[index - 1]?.text ?? '', context);
      if (minute && minute.title)
        findings.push({ ...minute, owner: null, isListed: true, source: line.text });
      complete(findings.at(-1) ?? previous, { owner: ifKnown(fields.named), due: fields.due });
      continue;
    }
    const [, answer] = AGREES.exec(text) ?? [];
    if (answer) complete(previous, { owner: null, due: wholeDateOf(answer, context) });
    lastNamed = ifKnown(owners.at(tokenize(text.replace(/^[^:]{1,50}: /, '')), 0)) ?? lastNamed;

    const isListed = isMarked || (isEntry && index === 0);
    const opensItem = isItem && index === 0;
    const setting = { owners, section, speaker, lastNamed, isListed, opensItem };
    for (const task of readSentence(fields, setting, context)) {
      const due = task.due ?? dueOf(section.deadline ?? '', context);
      if (POINTS_BACK.test(fold(task.title))) complete(findings.at(-1) ?? previous, task);
      else findings.push({ ...task, due, isListed, source: isListed ? line.text : text });
    }
  }
  return findings;
}
