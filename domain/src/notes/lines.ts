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
  /^(?:[•◦▪▫■●○‣⁃·➢➤►▶→\uf000-\uf0ff]\s*|(?:[-*+–—o§]|--?>|\(?(?:\d{1,3}(?:[./]\d{1,3})*|[a-z]|[ivx]{2,4})[.)]-?|\d{1,2}\.\d{1,2})\s+|-(?=\p{L}))/u;
const SUB_BULLET = /^(?:[o§◦▪○\uf0a7]|[a-z][.)])\s/;
const OPEN_BOX = /^(?:\[ ?\]|\( \)|[☐□▢◻⬜❏🔲]\ufe0f?)\s*/u;
const TICKED_BOX = /^(?:\[[xX✓✔]\]|\([xX]\)|[☑☒✅✔✓]\ufe0f?)\s*/u;

export function withoutMarkup(text: string): string {
  return tidyLine(
    text
      .replace(/\[([^[\]]*)\]\((?:https?|mailto):[^()\s]*\)/g, '$1')
      .replace(/\*\*|__|`|<\/v>|<br ?\/?>/g, mark => (mark.startsWith('<') ? ' ' : ''))
      .replace(/(^|[\s(])([*_])([^\s*_][^*_]*)\2(?![\p{L}\p{N}])/gu, '$1$3'),
  );
}

function headingLevelOf(line: string): number | null {
  const hashes = /^#{1,6}(?=\s)/.exec(line)?.[0].length;
  const standsOut = /^(\*\*?|__)[^*\s][^*]*\1:?$/.test(line) || /^[\p{Lu} &/]{4,40}:?$/u.test(line);
  return hashes ?? (standsOut ? 7 : null);
}

function readLayout(raw: string): NoteLine {
  const indent = /^[\s>]*/.exec(raw)?.[0] ?? '';
  const line = tidyLine(raw.slice(indent.length));
  const item = withoutMarkup(line.replace(/^#{1,6}\s/, '').replace(BULLET, ''));
  const isDone = TICKED_BOX.test(item) || /^(?:\[ \] )?~~?[^~]+~/.test(item);
  const openState = OPEN_BOX.test(item) ? 'open' : null;
  const state = isDone ? 'done' : openState;
  const isBullet = BULLET.test(line) || state !== null;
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

export function toLines(notes: string): NoteLine[] {
  return notes.split(/\r\n|[\r\n\v\f\u0085\u2028\u2029]/).map(readLayout);
}
