/** How a question opens. `do` and `be` are auxiliaries, and `about` asks how something stands. */
type Asking =
  'what' | 'who' | 'when' | 'how' | 'why' | 'howMany' | 'show' | 'do' | 'be' | 'whether';

/** `them` points back at someone, and `others` is everyone but the asker. */
type Someone = 'I' | 'me' | 'my' | 'mine' | 'them' | 'others' | 'anyone' | 'person';

/** A `task` is surely one, and a `thing` may be. A `holder` is a `list` if it is someone's. */
type Noun = 'task' | 'thing' | 'list' | 'holder' | 'team' | 'group' | 'kids' | 'handOffs';

/** The subject of `give`, `await` and `need` asked for the task. That of `owe` and `hold` has it. */
type Verb =
  | 'give'
  | 'await'
  | 'need'
  | 'owe'
  | 'hold'
  | 'handle'
  | 'must'
  | 'put'
  | 'say'
  | 'mention'
  | 'hear'
  | 'update'
  | 'about'
  | 'planned';

type State =
  | 'active'
  | 'unstarted'
  | 'started'
  | 'finish'
  | 'cancelled'
  | 'anyStatus'
  | 'overdue'
  | 'onTime'
  | 'quiet'
  | 'needsMe'
  | 'due'
  | 'opened'
  | 'chased'
  | 'wantsTime'
  | 'handedBack'
  | 'undelivered'
  | 'idle';

type Time = 'date' | 'age' | 'soon' | 'lately' | 'later' | 'earlier' | 'past';

type Degree = 'most' | 'least' | 'first' | 'next' | 'last' | 'oldest' | 'newest' | 'number';

/** `those` narrows the last answer, `instead` varies it, and `aside` opens a remark. */
type Joint =
  | 'not'
  | 'except'
  | 'and'
  | 'or'
  | 'those'
  | 'it'
  | 'instead'
  | 'only'
  | 'aside'
  | 'timing'
  | 'pause';

type Preposition =
  'from' | 'to' | 'for' | 'by' | 'with' | 'between' | 'on' | 'regarding' | 'of' | 'the';

/**
 * A `filler` means nothing, and a `soft` word means nothing unless a title has it. `untracked` is
 * something that no task records, `elsewhere` is a sign of another subject, and `word` is unknown.
 */
type Remainder = 'filler' | 'soft' | 'untracked' | 'elsewhere' | 'word';

export type Sense =
  Asking | Someone | Noun | Verb | State | Time | Degree | Joint | Preposition | Remainder;

/**
 * A language's phrases under the one or two senses that each has. Phrases are apart by commas and
 * have no accents, apostrophes or hyphens. "(a|b|)" gives choices, and "@" is "(o|a|os|as)".
 */
export type WordTable = Partial<Record<Sense | `${Sense} ${Sense}`, string>>;
