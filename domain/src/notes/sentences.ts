import { anyOf } from '../words/phrases';

const ABBREVIATION = String.raw`\b(?:\p{Lu}|mrs?|ms|dra?|sra?|lic|ing|cllr|prof|rev|st|vs|no|approx|dept|e\.g|i\.e|jan|feb|mar|apr|aug|sept?|oct|nov|dec|mon|tues?|wed|thur?s?|fri)`;

const SENTENCE_END = new RegExp(String.raw`(?<=[!?]|(?<!${ABBREVIATION})\.) (?!\()`, 'iu');

const MARKER_WORD = anyOf(`[Aa]ction(?: [Ii]tem| [Pp]oint)?, ACTION(?: ITEM)?, A[IP],
  [Tt]o[- ]?[Dd]o, TO[- ]?DO, Task, Next steps?, Follow[- ]?up,
  Acci[oó]n, ACCI[OÓ]N, Tarea, TAREA, Pendiente, PENDIENTE, Compromiso`);
const NUMBER = String.raw`(?: #?\d+)?`;
const NAME_IN_BRACKETS = String.raw` ?[([]([^()[\]]{1,60})[)\]]:?`;
const MARKER_END = String.raw`(?:${NAME_IN_BRACKETS}| for ([^:]{1,40}):| ?[:\]]| [-–—])`;

/** "ACTION:", "TODO(ann):", "Task for Ann:" and the like. It captures the name. */
const MARKER = new RegExp(
  `(?<=^|[ ([])(?:${MARKER_WORD}${NUMBER}${MARKER_END}|TODO|ACTION|#action)(?: |$)`,
);

/** The first word of "For Ann: sign the lease". */
const ADDRESSED_TO = /^(?:For|Para) (?=\p{Lu}\S*(?: \p{Lu}\S*)?: )/u;

export interface Sentence {
  text: string;
  /** A marker before it says that it is a task. */
  isMarked: boolean;
}

export function sentencesOf(line: string): Sentence[] {
  return line.split(SENTENCE_END).flatMap(text => {
    const marker = MARKER.exec(text);
    if (!marker) return [{ text: text.replace(ADDRESSED_TO, ''), isMarked: false }];

    const before = text.slice(0, marker.index).replace(/[ ([]{1,3}$/, '');
    const name = marker[1] ?? marker[2];
    const task = text.slice(marker.index + marker[0].length);
    return [
      ...(before ? [{ text: before, isMarked: false }] : []),
      { text: name ? `[Owner: ${name}] ${task}` : task, isMarked: true },
    ];
  });
}
