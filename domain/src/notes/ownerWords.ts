import { anyOf, phrase, wordSet } from '../words/phrases';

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
  going being doing using well cool vote proposal option link welcome fyi ps re subject cc sent backend frontend mobile web
  el la los las un una se hay que no si ya hoy ayer manana lunes martes miercoles jueves viernes
  sabado fecha hora lugar tema nota tarea pendiente urgente esto eso este esta ella ellos todo nadie
  os te le les lo nos
`);

/** Endings of plurals, participles and abstract nouns; "Carlos", "James" and "Ahmed" escape them. */
export const NOUN_ENDING =
  /(?:[^aiouse]s|(?<!jam|charl|mil|in|andr|agn|mos|jul|gil|franc|merced)es|.{3}ing|(?<!ahm|moham+|jar|fr|\bt|\bn)ed|[stc]ion|ment|ity|ship|ware|ure|dad)$/;
