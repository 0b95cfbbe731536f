import { wordSet } from './phrases';

/** Verbs that start a task and are seldom anything else. */
const PLAIN = wordSet(`
  add adjust agree amend analyse analyze announce apply approve arrange ask assemble assess assign
  attach attend bake begin bring buy calculate calibrate cancel carry chase choose circulate clarify
  clean collect compare compile complete configure confirm connect consolidate consult convert
  coordinate create debug decide declutter decorate define defrost delete deliver deploy determine
  develop disable discuss distribute do donate enable enrol enroll ensure escalate evaluate explain
  explore extend feed fetch figure fill finalise finalize find finish fix fold follow gather generate
  get give go hang identify implement improve inform inspect install introduce investigate invite
  join keep laminate learn let look make meet migrate mop move mow negotiate notify nudge obtain
  organise organize pay pick ping practise prep prepare prioritise prioritize proofread propose
  provide prune publish put raise reach read rebook rebuild reconcile recruit redo reduce refactor
  refill refresh register reimburse remember remind remove rename renegotiate renew reorder replace
  reply reprint reproduce rerun reschedule resend reserve resolve respond restart restock restore
  resubmit retest revert revise revisit revoke rewrite rotate rsvp scrub see select sell send set
  share shorten shred simplify speak submit summarise summarize sweep take talk teach tell tidy translate
  try unload unpack upload vacuum validate verify wash wipe write
`);

/** Verbs that start a task, and are nouns too: "book the room", "the 3rd book". */
const ALSO_NOUNS = wordSet(`
  address align answer archive audit back backfill benchmark block book brief brush build bump call
  capture change charge check clear close contact cook copy correct count cover cut demo design dig
  document double double-check download draft draw drive drop dust e-mail edit email empty enter estimate
  export file flag follow-up format forward grab hand handle help hire hold host import interview
  invoice iron issue label land launch lead line link list load lock log loop mail map mark measure
  merge message mock model monitor open order outline own pack paint patch phone photograph pitch
  place plan plant polish post practice present price print process profile pull purchase push quote
  rake record release rent repair report request research reset return review ring roll run scan
  schedule scope secure service setup ship shop sign sketch sort source split start stock study
  survey swap switch sync tag test text thank track train transfer triage trim turn tweak type update
  upgrade visit walk watch water weed work wrap
`);

/** Too many English words end in -er for a rule, so Spanish verbs that do are listed. */
const LISTED_INFINITIVES = wordSet(`
  aprender atender barrer comer correr coser dar devolver encender escoger establecer hacer ir leer
  mantener meter mover obtener ofrecer poner promover proponer recoger rehacer reponer resolver
  responder tender tener traer vender ver volver
`);

const NOT_INFINITIVES = wordSet(`
  their year calendar similar regular popular dear near clear solar sugar webinar seminar guitar chair
  hair pair fair repair lugar hogar familiar escolar celular particular oscar omar cesar edgar pilar
`);

function isSpanishInfinitive(word: string): boolean {
  const bare = word.replace(/(?<=r)(?:me|se|nos)?(?:l[aeo]s?)?$/, '');
  return (
    LISTED_INFINITIVES.has(bare) || (/^[a-z]{2,}[ai]r$/.test(bare) && !NOT_INFINITIVES.has(bare))
  );
}

export function isPlainVerb(word: string): boolean {
  return PLAIN.has(word) || isSpanishInfinitive(word);
}

export function isEnglishVerb(word: string): boolean {
  return [word, word.replace(/^re-?/, '')].some(verb => PLAIN.has(verb) || ALSO_NOUNS.has(verb));
}

/** Whether a task could begin with this word. */
export function isTaskVerb(word: string): boolean {
  return isEnglishVerb(word) || isSpanishInfinitive(word);
}
