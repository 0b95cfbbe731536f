import { NO_TOPICS } from '../topics';
import type { Setting } from './reading';
import { AUXILIARIES, FILLERS, QUESTION_WORDS } from './tables/senses';
import { firstBut, has, is, type Term } from './term';
import { readTerms } from './terms/readTerms';

function opensAnother(before: Term[], [joint, ...after]: Term[]): boolean {
  const [asked, next] = [before, after].map(side =>
    firstBut(side, ...FILLERS, 'and', 'pause', 'to'),
  );
  if (!asked || !next || /^don'?t$/.test(asked.word)) return false;
  // "Actually" and "sorry" correct only after a pause.
  if (is(joint, 'rather')) return is(before.at(-1), 'pause') || / |digo/.test(joint?.word ?? '');
  if (!is(joint, 'and', 'pause') || is(after[0], 'rather')) return false;
  if (is(next, ...AUXILIARIES))
    return is(asked, ...AUXILIARIES) && is(firstBut(after, ...AUXILIARIES), 'the', 'person');
  // In "las que vencen hoy y que no empezó", each "que" only describes the tasks.
  const describes = next.word === 'que' && has(before.slice(before.indexOf(asked) + 1), 'what');
  return is(asked, ...QUESTION_WORDS, ...AUXILIARIES) && is(next, ...QUESTION_WORDS) && !describes;
}

/** The questions in "what's late and who has the most", or "what's due Monday, I mean Friday". */
export function splitTurn(
  text: string,
  setting: Setting,
): { question: string; corrects: boolean }[] {
  const terms = readTerms(text, setting, NO_TOPICS);
  const cuts = [0];
  for (const at of terms.keys())
    if (opensAnother(terms.slice(cuts.at(-1), at), terms.slice(at))) cuts.push(at);

  return cuts.map((cut, place) => {
    const part = terms.slice(cut, cuts[place + 1]);
    // An "and" that is kept makes a follow-up, which gives "y qué le falta" its person.
    const lacksPerson = part.some(({ word }) => /^(?:le|tiene|lleva)$/.test(word));
    const isApart = place > 0 && is(part[0], 'and') && !lacksPerson;
    const question = text.slice(part[Number(isApart)]?.start, part.at(-1)?.end);
    return { question, corrects: is(part[0], 'rather') };
  });
}
