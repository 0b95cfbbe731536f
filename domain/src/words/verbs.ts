import { wordSet } from './phrases';

/** Verbs that start a task and are seldom anything else. */
const PLAIN = wordSet(`
  accept acquire activate add adjust advertise agree allocate amend analyse analyze announce apply
  appoint approve arrange ask assemble assess assign attach attend authorise authorize bake begin
  borrow bring buy calculate calibrate cancel carry certify chase choose circulate clarify clean
  collect compare compile complete compose configure confirm congratulate connect consolidate
  consult contribute convert coordinate create debug decide declutter decorate define defrost delete
  deliver deploy descale describe determine develop disable disconnect discuss dismantle dispose
  distribute do donate enable encourage engage enquire enrol enroll ensure escalate establish
  evaluate examine expand explain explore extend feed fetch figure fill finalise finalize find
  finish fix fold follow gather generate get give go hang haul identify implement improve inform
  initiate inquire inspect install insure integrate introduce investigate invite join keep laminate
  learn lend let liaise locate look maintain make meet migrate modify mop move mow negotiate
  nominate notify nudge obtain optimise optimize organise organize pay perform persuade pick ping
  poke pour practise prep prepare prioritise prioritize produce proofread propose provide prune publish
  put raise reach read reassign rebook rebuild recharge recheck recommend reconcile recruit recycle
  redesign redo reduce refactor refill refresh register reimburse relocate remember remind remove
  rename renegotiate renew reorder repaint replace replenish reply reprint reproduce rerun
  reschedule resend reserve resolve respond restart restock restore restructure resubmit retest
  retrieve revert revise revisit revoke rewrite rotate rsvp sanitize scrub see seek select sell send
  set settle sew share sharpen shorten shred simplify sow speak specify submit suggest summarise
  summarize supervise sweep take talk teach tell tidy tighten translate try unblock unclog uninstall
  unload unlock unpack upload vacuum validate verify wash wipe withdraw write
`);

/** Verbs that start a task, and are nouns too: "book the room", "the 3rd book". */
const ALSO_NOUNS = wordSet(`
  address align answer archive audit back backfill benchmark block book brief brush build bump call
  capture caulk change charge check claim clear close contact cook copy correct count cover cut demo
  deposit design dig document double double-check download draft draw drive drop dry dump dust
  e-mail edit email empty enter estimate export file flag flush follow-up format forward frame grab
  grade grout hand handle help hire hold host import interview inventory invoice iron issue label
  land launch lay lead line link list load lock log loop mail map mark measure merge message mock
  model monitor mount mulch open order outline own pack paint patch phone photograph pin pitch
  place plan plant polish post practice present price print process profile pull purchase push quote
  rake record refund release rent repair report request research reset return review ring rinse roll
  run sand scan schedule scope seal search secure serve service setup ship shop shovel sign sketch
  sort source split stack stain start stock store study supply survey swap switch sync tag tape test
  text thank track train transfer triage trim turn tweak type update upgrade visit walk watch water
  weed weigh wire work wrap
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
