import { tidyLine } from '../text/schemas';

/** One line of notes, with what its layout says set apart from its words. */
export interface NoteLine {
  /** With its tabs and bars, for a table to split. */
  raw: string;
  text: string;
  depth: number;
  isBullet: boolean;
  /** Set by a checkbox or by being struck out. */
  state: 'open' | 'done' | null;
  /** 1 to 6 for Markdown's headings, and 7 for a line in bold or in capitals. */
  headingLevel: number | null;
}

// Word's bullets are private-use characters, and a letter "o" one level down.
const BULLET =
  /^(?:[•◦▪▫■●○‣⁃·➢➤►▶→\uf000-\uf0ff]\s*|(?:[-*+–—o§]|--?>|\(?(?:\d{1,3}(?:[./]\d{1,3})*|[a-zA-Z]|[ivxIVX]{2,4})[.)]-?|\d{1,2}\.\d{1,2})\s+|-(?=\p{L}))/u;
const SUB_BULLET = /^(?:[o§◦▪○\uf0a7]|[a-z][.)])\s/;
const OPEN_BOX = /^(?:\[ ?\]|\( \)|[☐□▢◻⬜❏🔲]\ufe0f?)\s*/u;
const TICKED_BOX = /^(?:\[[xX✓✔]\]|\([xX]\)|[☑☒✅✔✓]\ufe0f?)\s*/u;

/** A spreadsheet quotes a cell that holds a line break. */
const QUOTED_CELL = /(?<=^|[\t,;])"(?:[^"]|""){1,1000}"(?=$|[\t,;])/gm;

const WRAPPED_LENGTH = 55;
const LEFT_HANGING = / (?:the|an?|to|of|by|for|with|and|will|el|la|de|del|para|y|que) ?$/;

export function withoutMarkup(text: string): string {
  return tidyLine(
    text
      .replace(/\[([^[\]]*)\]\((?:https?|mailto):[^()\s]*\)/g, '$1')
      .replace(/\\(?=[[\]_.#-])|\*\*|__|`|<\/v>|<br ?\/?>/g, mark =>
        mark.startsWith('<') ? ' ' : '',
      )
      .replace(/(^|[\s(])([*_])([^\s*_][^*_]*)\2(?![\p{L}\p{N}])/gu, '$1$3'),
  );
}

function headingLevelOf(line: string): number | null {
  const hashes = /^#{1,6}(?=\s)/.exec(line)?.[0].length;
  const standsOut = /^(\*\*?|__)[^*\s][^*]*\1:?$/.test(line) || /^[\p{Lu} &/]{4,40}:?$/u.test(line);
  return hashes ?? (standsOut ? 7 : null);
}

export function readLayout(raw: string): NoteLine {
  const indent = /^[\s>]*/.exec(raw)?.[0] ?? '';
  const line = tidyLine(raw.slice(indent.length));
  const item = withoutMarkup(line.replace(/^#{1,6}\s/, '').replace(BULLET, ''));
  const isDone = TICKED_BOX.test(item) || /^(?:\[ \] )?~~?[^~]+~/.test(item);
  const openState = OPEN_BOX.test(item) ? 'open' : null;
  const state = isDone ? 'done' : openState;
  const isBullet = BULLET.test(line) || (state !== null && !line.startsWith('#'));
  return {
    raw,
    text: item
      .replace(OPEN_BOX, '')
      .replace(TICKED_BOX, '')
      .replace(/^(?:\p{Extended_Pictographic}\ufe0f? ?)+/u, ''),
    depth: indent.replace(/\t/g, '    ').length + Number(isBullet) + Number(SUB_BULLET.test(line)),
    isBullet,
    state,
    headingLevel: headingLevelOf(line),
  };
}

/** Mail and editors break a long line in the middle of a sentence. */
function runsOn(line: string, next: string): boolean {
  if (line.length < WRAPPED_LENGTH || /[|\t]/.test(next.trim()) || !/^\s*[\p{L}\d]/u.test(next))
    return false;
  if (BULLET.test(next.trim()) || !/[\p{L}\d,] ?$/u.test(line)) return false;
  return (
    LEFT_HANGING.test(line) ||
    (/^\s*\p{Ll}\S*[^:] (?!to |will |[-–] )|^\s*\p{Ll}\S*$/u.test(next) && /\p{Lu}/u.test(line))
  );
}

export function toLines(notes: string): NoteLine[] {
  const typed = notes
    .replace(QUOTED_CELL, cell => cell.replace(/\s+/g, ' '))
    .split(/\r\n|[\r\n\v\f\u0085\u2028\u2029]/);
  const unwrapped = typed.map(
    (line, index) => line + (runsOn(line, typed[index + 1] ?? '') ? ' ' : '\n'),
  );
  return unwrapped.join('').split('\n').map(readLayout);
}
