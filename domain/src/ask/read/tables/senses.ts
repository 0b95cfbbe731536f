export const QUESTION_WORDS = ['what', 'who', 'when', 'how', 'why', 'howMany', 'show'] as const;

/** `hold` is "have". `past` comes along with "did" and "was". */
export const AUXILIARIES = ['do', 'be', 'hold', 'past'] as const;

/** `others` is everyone but the asker. */
export const SOMEONE = ['I', 'me', 'my', 'mine', 'others', 'person'] as const;

/** The subject of `owe` has the task. That of the others asked for it. */
export const TRANSFERS = ['give', 'handOffs', 'await', 'need', 'owe'] as const;

export const PROGRESS = ['unstarted', 'started', 'finish', 'cancelled'] as const;
export const STATES = [
  ...PROGRESS,
  'active',
  'opened',
  'quiet',
  'due',
  'overdue',
  'onTime',
] as const;
export const DEGREES = ['most', 'least', 'first', 'next', 'last', 'oldest', 'newest'] as const;
export const JOINTS = ['not', 'except', 'and', 'or'] as const;
export const PREPOSITIONS = ['from', 'to', 'for', 'by', 'with', 'on', 'regarding', 'of'] as const;

/** These mostly mean nothing. A title may have a `soft` word, and `rather` may open a correction. */
export const FILLERS = ['filler', 'soft', 'rather', 'all'] as const;

/** What a name or a topic follows. */
export const LINKS = [...PREPOSITIONS, ...AUXILIARIES, ...TRANSFERS, ...JOINTS] as const;

type Grammar = typeof QUESTION_WORDS | typeof LINKS | typeof FILLERS;
type Grouped = (Grammar | typeof SOMEONE | typeof STATES | typeof DEGREES)[number];

/** A `task` is surely one, and a `thing` may be. A `holder` is a `list` if it is someone's. */
type Noun = 'task' | 'thing' | 'list' | 'holder' | 'team' | 'group' | 'kids' | 'anyone';

/** `about` asks how something stands. */
type Verb = 'handle' | 'must' | 'put' | 'say' | 'mention' | 'hear' | 'update' | 'about' | 'planned';

type Trait =
  | 'anyStatus'
  | 'needsMe'
  | 'chased'
  | 'wantsTime'
  | 'handedBack'
  | 'undelivered'
  | 'idle'
  | 'swamped';

/** An `age` is "3 days". `timing` is a "before" that no date follows. */
type Time = 'date' | 'age' | 'soon' | 'lately' | 'later' | 'earlier' | 'timing';

/** These point back: `those` narrows the last answer, and `instead` varies it. */
type Pointer = 'them' | 'then' | 'those' | 'it' | 'instead' | 'only';

/** `aside` opens a remark. */
type Structure = 'the' | 'number' | 'between' | 'whether' | 'aside' | 'pause';

/** No task records what is `untracked`. `elsewhere` is a sign of another subject. `word` is unknown. */
type Remainder = 'untracked' | 'elsewhere' | 'word';

/** What a word or phrase does in a question. English and Spanish share the rules. */
export type Sense = Grouped | Noun | Verb | Trait | Time | Pointer | Structure | Remainder;

/**
 * A language's phrases under the one or two senses that each has. Phrases are apart by commas and
 * have no accents, apostrophes or hyphens. "(a|b|)" gives choices, and "@" is "(o|a|os|as)".
 */
export type WordTable = Partial<Record<Sense | `${Sense} ${Sense}`, string>>;
