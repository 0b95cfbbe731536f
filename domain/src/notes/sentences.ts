const ABBREVIATION = String.raw`\b(?:\p{Lu}|mrs?|ms|dra?|sra?|lic|ing|cllr|prof|rev|st|vs|no|approx|dept|e\.g|i\.e|jan|feb|mar|apr|aug|sept?|oct|nov|dec|mon|tues?|wed|thur?s?|fri)`;

const SENTENCE_END = new RegExp(String.raw`(?<=[!?]|(?<!${ABBREVIATION})\.) (?!\()`, 'iu');

/** "ACTION:", "TODO(ann):" and the like. It captures the name in brackets. */
const MARKER =
  /(?:^|(?<=[ ([]))(?:(?:[Aa]ction(?: [Ii]tem| [Pp]oint)?|ACTION(?: ITEM)?|[Tt]o[- ]?[Dd]o|TO[- ]?DO|A[IP]|Task|Next steps?|Follow[- ]?up|Acci[oó]n|ACCI[OÓ]N|Tarea|TAREA|Pendiente|PENDIENTE|Compromiso)(?: #?\d+)?(?: ?[([]([^()[\]]{1,60})[)\]]:?| for ([^:]{1,40}):| ?[:\]]| [-–—])|TODO|ACTION|#action)(?: |$)/;

export interface Sentence {
  text: string;
  /** A marker before it says that it is a task. */
  isMarked: boolean;
}

export function sentencesOf(line: string): Sentence[] {
  return line.split(SENTENCE_END).flatMap(text => {
    const marker = MARKER.exec(text);
    if (!marker) return [{ text, isMarked: false }];

    const before = text.slice(0, marker.index).replace(/[ ([]{1,3}$/, '');
    const name = marker[1] ?? marker[2];
    const task = text.slice(marker.index + marker[0].length);
    return [
      ...(before ? [{ text: before, isMarked: false }] : []),
      { text: name ? `[Owner: ${name}] ${task}` : task, isMarked: true },
    ];
  });
}
