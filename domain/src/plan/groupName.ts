import { upperFirst } from 'es-toolkit';
import { clip, lengthOf } from '../text/length';

/** What a board's title shows whole on a small phone. */
const LONGEST = 32;

const CLAUSE_END = /(?<=\p{L}{4})[.!?:](?:\s|$)|(?<=\S)(?:[,;]| [-–—])\s|(?<=\S) \(|\n/u;

/** Where what the event is gives way to where, when, with whom and for how many. */
const PARTICULARS =
  / (?:at|in|on|with|this|next|tomorrow|about|around|en|con|est[ae]|mañana|(?:el|la) (?:próxim[oa]|\d+|lunes|martes|mi[eé]rcoles|jueves|viernes|s[aá]bado|domingo)|(?:for|para) (?:about |around |un[oa]s )?\d+)(?: |$)/u;

const PREAMBLE =
  /^(?:(?:(?:i|we)(?:['’]m|['’]re| am| are| want to| need to) )?(?:plan(?:ning)?|organi[sz](?:e|ing)|host(?:ing)?|throw(?:ing)?|having) (?=an? |the |my |our |\S+['’]s )|(?:quiero |queremos |vamos a )?(?:organizar|planear|preparar) )?(?:(?:an?|una?) )?/iu;

/** A cut-off word, with the small words that led up to it. */
const LOOSE_END = /(?: \p{Ll}{1,4})* \S*…$/u;

/** What the event is, in a few words of the user's own. */
export function groupNameFor(description: string): string {
  const [clause = ''] = description.replace(PREAMBLE, '').split(CLAUSE_END);
  const [what = ''] = clause.split(PARTICULARS);
  // One word alone, as in "Dinner with the Lees", wouldn't tell two events apart.
  const name = (what.includes(' ') || lengthOf(clause) > LONGEST ? what : clause).trim();
  return upperFirst(clip(name || description, LONGEST).replace(LOOSE_END, ''));
}
