import { wordSet } from '../../words/phrases';
import { keywordsOf } from '../topics';

const THANKS = wordSet('thanks thank thx ty cheers gracias');
const GREETINGS = wordSet('hi hello hey morning afternoon evening hola buenas buenos');
const PADDING = wordSet(`
  no you so very much many lot again all that help ok okay great good perfect cool nice there overto
  muchas mil vale genial perfecto todo ayuda dias tardes noches
`);

/** Thanks or a greeting, with no question in it. */
export function readCourtesy(text: string): 'thanks' | 'greeting' | null {
  const words = keywordsOf(text).filter(word => !PADDING.has(word));
  if (words.length === 0) return null;
  if (words.every(word => THANKS.has(word))) return 'thanks';
  return words.every(word => GREETINGS.has(word)) ? 'greeting' : null;
}
