import { OBLIGED } from '../words/line/leadWords';
import { anyOf, phrase, wordSet } from '../words/phrases';

const ADVERB = anyOf(`also, then, now, just, still, kindly, please, pls, both, definitely, probably,
  quickly, personally, therefore, really, tambien, ademas`);

/** Between a person and what they have taken on. */
export const COMMITS = phrase(
  `(?:(?:said|says|confirmed|noted|mentioned) (?:that )?(?:s?he|they)(?:'ll|'d| would| will| can)|(?:${ADVERB} )?` +
    anyOf(`(?:has |have )?(?:kindly )?(?:agreed|volunteered|offered|promised|committed|undertook|signed up) to,
      (?:agrees|volunteers|offers|plans|intends|was asked|has been asked|was assigned|was requested) to,
      (?:has|took|takes|accepted) (?:the|an) action(?: item)? to, (?:is|was) tasked with, (?:'s|are) going to,
      (?:is|will be) (?:responsible for|in charge of), is (?:handling|taking care of), owns,
      ${OBLIGED}, shall, (?:se )?(?:compromete|comprometio|ofrece|ofrecio) (?:a|para), me comprometo a,
      (?:queda|quedo) (?:en|de|encargad[oa] de|a cargo de), debera, tendra que, van a, puedo,
      dijo que (?:va|iba) a, es responsable de`) +
    ')',
);

export const ASKS = phrase(
  anyOf(`(?:[,:-] )?(?:can|could|would|will) you(?: mind)?, (?:[,:-] )?(?:please|pls|por favor),
    [,] (?:i need you|you need|you're going) to, [,] you'll, (?:[,] )?(?:¿ )?(?:puedes|podrias|te encargas de)`),
);

/** Words between the commitment and the task: I'll "go ahead and". */
export const RUN_UP = phrase(
  anyOf(`${ADVERB}, go ahead and, (?:try|make sure|be sure|remember|aim|need|have) (?:to|and|i), u[mh],
    take (?:an|the) action(?: item)? to, take that(?: one)? and, [,], por favor`),
);

/** "Will" before these describes, predicts or makes small talk. */
export const NO_TASK = phrase(
  anyOf(`not, never, no, be(?! [a-z]+ing), be (?:leaving|joining|travell?ing|starting|missing|working (?:from|remotely)),
    have (?:been|a baby), miss, stay, remain, attend, join, leave(?! an? | the ), retire, turn [0-9]+, arrive, like, love,
    say, admit, bet, guess, think, imagine, hear, believe, understand, live, agree(?! an? | the ), know, wait,
    see(?! if| about| whether), tell you, (?:talk|speak) to you, catch you, let you (?:go|all go|get), stop, pause,
    (?:drop|jump|hop|head)(?: off| out| in)?(?= [.,]| now| at| for| early| here| $), go(?= [.,]| first| next| now| $),
    start(?= [.,]| with| by| us| as| on [a-z]+day| $), kick (?:us|things) off, keep (?:it|this), share my screen,
    (?:hand|turn|pass) (?:it |things )?(?:over|back), step down, return(?= from| to| on| next), continue (?:as|to be),
    take (?:place|effect|[a-z]+day off|the day off|a day off), run(?= [.,]| $), ser, estar, seguir, faltar`),
);

/** Things do these too, so they don't show that "Registration" or "Lunch" is a person. */
export const THINGS_DO = wordSet(`
  open close start begin run move go launch ship change cover keep apply get look help need reduce
  improve replace drop follow meet work land hold finish return
`);

export const SOMEBODY = phrase(
  anyOf(`(?:we|someone|somebody|everyone|everybody)(?: still| also)? (?:needs? to|ha(?:ve|s) to|must),
    (?:someone|somebody|everyone) should, (?:can|could) (?:someone|somebody), (?:still |also )?need to,
    (?:don't forget|remember) to, hay que, tenemos que, alguien (?:tiene que|debe), falta(?= [a-z]+r )`),
);

/** Owners that are no one person. */
export const EVERYONE = phrase(
  anyOf(`(?:the |all |whole )*(?:team(?: members)?|group|members|attendees|participants|staff|committee),
    all, everyone, everybody, we, someone, somebody, anyone, nobody, tb[acd], unassigned, none, n / a,
    (?:todo )?(?:el )?equipo, tod[oa]s, alguien, (?:por|sin) (?:definir|asignar)`),
);

export const HONORIFIC = phrase(
  `${anyOf(`cllr, councillor, councilor, mr, mrs, ms, miss, dr, dra, prof, professor, rev, pastor, coach, chair,
    president, treasurer, secretary, trustee, director, (?:el |la )?(?:sr|sra|senor|senora|lic|ing), don, dona`)}(?: [.])?`,
);

/** Capitalised words that are not somebody's name. */
export const NOT_NAMES = wordSet(`
  a an the this that these those it he she they you there here who what which when where why how and
  but or so if then also not no yes ok okay our my your his her their its each every both some any
  one two three next new last first other more most nothing today tomorrow tonight yesterday monday
  tuesday wednesday thursday friday saturday sunday mon tue tues wed thu thurs fri sat sun january
  february march july september october november december eod eow eom asap due deadline owner status
  priority high medium low urgent important optional open done note todo task item issue topic idea
  goal risk agenda summary date time venue budget finance legal design product security support
  admin board council school office website app api server data content social media lunch dinner
  food weather traffic revenue rent power access progress remember reminder need want nice good great
  happy hard easy ready able back up out from with for in on at by to please maybe sure yeah right
  well cool vote proposal option link welcome fyi ps re subject cc sent backend frontend mobile web
  el la los las un una se hay que no si ya hoy ayer manana lunes martes miercoles jueves viernes
  sabado fecha hora lugar tema nota tarea pendiente urgente esto eso este esta ella ellos todo nadie
`);

/** Endings of plurals, participles and abstract nouns; "Carlos", "James" and "Ahmed" escape them. */
export const NOUN_ENDING =
  /(?:[^aiouse]s|(?<!jam|charl|mil|in|andr|agn|mos|jul|gil|franc|merced)es|.{3}ing|(?<!ahm|moham+|jar|fr|\bt|\bn)ed|[stc]ion|ment|ity|ship|ware|ure|dad)$/;
