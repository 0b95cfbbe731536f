import { ABOUT_THEM } from '../words/line/leadWords';
import { matchAt, phrase } from '../words/phrases';
import { tokenize } from '../words/tokens';
import type { Fields } from './fields';
import { openingAt, type Setting } from './openings';
import { topicOf } from './topics';
import { firstWord, isOrder, isStatement } from './wording';

const ASK = phrase('ask|remind|get');

/** Drops "Next:", and a short form of the task itself such as "Order Mulch:". */
function withoutLabel(text: string): string {
  const [, label = '', rest = text] = /^([^:]{1,50}): (.+)/.exec(text) ?? [];
  const isEcho = isOrder(label) && firstWord(label) === firstWord(rest);
  return isEcho || topicOf(label) === 'actions' ? rest : text;
}

/** Finds the owner in "ann book the room" and "ask Ann to book the room", where no mark parts them. */
export function withLeadingName(fields: Fields, setting: Setting): Fields {
  const { owners, isListed } = setting;
  const text = withoutLabel(fields.rest);
  const tokens = tokenize(text);
  const request = matchAt(tokens, 0, ASK);
  const named = fields.named ? null : owners.at(tokens, request?.next ?? 0);
  if (named?.evidence !== 'known' || matchAt(tokens, named.next, ABOUT_THEM))
    return { ...fields, rest: text };

  const rest = text.slice(tokens[named.next]?.start ?? text.length);
  // In a list of things to do, the verb need not be a known one.
  const isEntry =
    isListed && /^\p{Ll}/u.test(rest) && !isStatement(rest) && !openingAt(tokens, 0, setting);
  const leads = request ? rest.startsWith('to ') : isOrder(rest) || isEntry;
  return leads ? { ...fields, named, rest } : { ...fields, rest: text };
}
