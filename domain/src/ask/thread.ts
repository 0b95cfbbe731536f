import { findPeople } from '../words/findPeople';
import type { InWords, Thread } from './ask';
import type { Asker } from './asker';
import { namedPerson, only, type Query } from './query';
import { isOwner, sharesOf } from './run/rank';
import type { Findings } from './run/runQuery';

/** After "who has the most?", "those" are that person's tasks, whoever has most of the rest. */
function withLeaderNamed({ query, tasks }: Findings): Query {
  const kind = query.rank?.by;
  if (!kind || !isOwner(kind)) return query;
  const [leader, ...tied] = sharesOf(tasks, kind);
  if (!leader || tied.length > 0) return query;
  return { ...query, filters: [...query.filters, only({ kind, id: leader.id })], rank: null };
}

/** "She" is the person who was named or, failing that, the one who has all of the tasks. */
export function threadAfter(findings: Findings, myId: string): Thread {
  const [holder, another] = sharesOf(findings.tasks, 'assignee');
  const person = namedPerson(findings.query.filters, myId) ?? (another ? null : holder);
  return { query: withLeaderNamed(findings), personId: person?.id ?? null, waiting: null };
}

const MOST_WORDS_OF_A_CHOICE = 5;
const NEW_QUESTION = /^\W*(?:wh(?:at|o|ich|en|ere)s?|how|qu[eé]|qui[eé]n|cu[aá]\w+)[ '’]/i;
const ORDINALS = [/\b(?:first|former|primer[ao])\b/i, /\b(?:second|latter|segund[ao])\b/i];

/** "Okoro" or "the first one", said after "which Daniel?", asks the waiting question again. */
export function resumed(said: InWords, { waiting }: Thread, { me, people }: Asker): InWords {
  const { question } = said;
  const isChoice =
    question.split(' ').length <= MOST_WORDS_OF_A_CHOICE && !NEW_QUESTION.test(question);
  if (!waiting || !isChoice) return said;

  const among = waiting.among.flatMap(id => [me, ...people].find(person => person.id === id) ?? []);
  const chosen =
    findPeople(question, among).find(name => name.people.length === 1)?.people[0] ??
    among[ORDINALS.findIndex(ordinal => ordinal.test(question))];
  return chosen ? { question: waiting.question, meant: [...waiting.meant, chosen.id] } : said;
}
