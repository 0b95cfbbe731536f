import { anyOf, anyPhrase, phrase } from '../phrases';

const PLEASE = anyOf('please, pls, plz, kindly, (?:por|x) favor, porfa, xfa');
const HESITATION = anyOf('u+[mh]+, e+[rh]m?, hm+');
const CAN_YOU = anyOf(
  '(?:can|could|would|will) (?:you|u)(?: mind(?= [a-z]+ing ))?, (?:me )?(?:puedes|podrias|puede|podria)',
);

/** What people say before they get to the point. */
export const PREAMBLE =
  anyPhrase(`${PLEASE}, ${CAN_YOU}, ${HESITATION}, oh, ok, okay, so, and, also, yeah, hey, hi,
  hello, yo(?= [,]), overto, siri, alexa, google(?= [,]| remind| set), just, help me(?= set| make| create),
  i (?:want|need|would like) you to, i'd like you to, (?:can|could) we, let 's, lets,
  (?:don't forget|dont forget|remember|be sure|make sure) to, oye, hola, bueno, pues, vale, a ver,
  [,.:;!¿¡*•-]`);

const ENTRY = anyOf(
  'reminder, task, to-do, todo, alert, notification, alarm, recordatorio, tarea, aviso, alarma',
);
const MAKE =
  anyOf(`set up, set, create, add, make, put in, put, schedule, (?:give|send)(?= me), i (?:need|want|would like), i'd like,
  (?:can|could) i (?:get|have), ponme, pon, poner, ponerme, crea, creame, crear, anade, agrega, programa, establece, configura, haz, hazme`);
const WISH = anyOf("i (?:need|want|would like) to, i'd like to, quiero, necesito");

/** "Set a reminder", "new task". It captures the kind of entry. */
export const NEW_ENTRY = phrase(
  `(?:${WISH} )?(?:${MAKE} (?:me )?)?(?:an? |una? )?(?:new |nuev[ao] )?(${ENTRY})(?: ${ENTRY})?` +
    '(?= (?:to|for|about|that|of|as|so|para|de|que|sobre|[.:,-]) | $)|(?:set (?:a )?)?reminder(?! emails? | letters? | texts? )',
);

/** Words that say a person has something to do: Maya "needs to". */
export const OBLIGED =
  anyOf(`(?:needs?|has|have|is|am|ought|got|is going|am going) to, will need to,
  will, 'll, should, must, can, could, gotta, tiene que, tengo que, debe, debo, deberia, le toca, va a, voy a,
  (?:se|me) (?:encarga|encargo|ocupa|ocupo)(?:ra|re)? de`);

export const FOR_MYSELF =
  anyPhrase(`(?:remind|remid|remine|rmind|remnd|reminde|alert|notify) (?:me|myself), note to self,
  (?:tell|ping|nudge) me(?= to ), make sure (?:that )?i(?! do(?:n't|nt| not) ), i (?:must not|mustn't|(?:don't|dont) want to) forget,
  (?:don't|dont|do not) let me forget, help me (?:to )?remember,
  ${WISH} (?:(?:be|get) (?:reminded|notified)|remember), i ${OBLIGED}(?! not)(?: remember)?, i've got to,
  (?:i'm|im) (?:going to|gonna), @ me, (?:for )?(?:me|myself)(?= to | [:,-] ), (?:yo|para mi)(?= [:-] ),
  recuerd[ae]me, me recuerdas, recordarme, recordame, acuerdame, avisame, hazme acordar, (?:quiero|necesito) que me recuerdes,
  que no se me olvide, (?:yo )?(?:tengo que|debo|voy a|me toca)`);

/** "Remind me" later in a line: "the rent is due, can you remind me?" */
export const REMIND_ME = phrase(`(?:(?:${PLEASE}|${CAN_YOU}|so) )*(?:remind me|recuerdame(?:lo)?)`);

export const TO =
  anyPhrase(`(?:that )?i (?:need|have) to, (?:de )?que (?:tengo que|debo|hay que), to (?:remind|alert|tell) me, for (?:me|myself),
  so (?:that )?i (?:don't forget|dont forget|remember), to,
  about, of, that, for, as, de que, que, de, para, sobre, ${PLEASE}, ${HESITATION}, [:,-]`);

/** What ties a name to its task: "Maya:", "Maya to", "Maya, can you". */
export const HANDS_OVER =
  anyPhrase(`[:,>→¿=-], --?>, =>, to, also, probably, ${HESITATION}, ${PLEASE}, ${CAN_YOU}, ${OBLIGED}(?! not | be (?!able)), que,
  (?:i need you|you need|you have|remember|don't forget|dont forget|be sure|make sure) to,
  's (?:going to|gonna|to), tienes que, acuerdate de, no olvides, necesito que`);

interface Request {
  before: RegExp;
  /** What must follow the name. With none, a verb must. */
  after?: RegExp;
}

const NOTHING_MORE = /^/;

/** Ways to ask for something of someone, as the words on each side of the name. */
export const REQUESTS: Request[] = [
  {
    before: phrase(
      `(?:(?:${WISH}|need to) )?` +
        anyOf(`ask, aks, tell, remind, get, nudge, ping, task, (?:i |we )?(?:need|want), i'd like,
          i would like`),
    ),
    after: phrase(
      'to|2|:|not to forget|(?:if|whether) (?:s?he|they) (?:can|could|will|would)|(?:that )?(?:s?he|they) (?:(?:needs?|has|have|.s got) to|should|must)',
    ),
  },
  { before: phrase('remind'), after: /^(?:(?:about|of|re|that) |(?!and |or |[,&] |$))/ },
  { before: phrase('let'), after: phrase('know to') },
  { before: phrase('see if|check if|si'), after: phrase('can|could|puede') },
  { before: phrase('have|let|can|could|would|ask|tell|puede|podria') },
  {
    before: phrase(
      '(?:assign|delegate|hand off|hand|over)(?: this| it)?(?: to)?|(?:asigna|asignar|asignale) a|make sure(?: that)?',
    ),
    after: NOTHING_MORE,
  },
  {
    before: phrase('for|to|para|a'),
    after: phrase('to|[:,-]|le toca|dile|pidele|recuerdale|encargale'),
  },
  {
    before: phrase(
      `(?:hay que )?${anyOf(`pide, pidele, pedir, pedirle, pedile, di, dile, decir, decirle, decile, recuerda,
        recuerdale, recordar, recordarle, encarga, encargale, encargar, encargarle, avisa, avisale,
        digale, pidale, recuerdele`)} a`,
    ),
    after: phrase('(?:de |para )?(?:que|q)(?: tiene que| debe)?|si puede|:'),
  },
  { before: phrase('(?:recuerda|recordar|encarga|encargar)le a'), after: NOTHING_MORE },
  { before: phrase('(?:pide|pedir|recuerda|recordar|encarga|encargar)(?:le)? a') },
  { before: phrase('pregunta(?:r|le|rle)? a'), after: phrase('si puede') },
  { before: phrase('(?:necesito |quiero |haz )?que'), after: NOTHING_MORE },
];

/** After a name, these make it the topic: "Maya and Ben", "Maya said", "Maya birthday gift". */
export const ABOUT_THEM =
  anyPhrase(`and, or, &, [+/], is, isn't, was, has, had, will, may, might, can, can't, won't, doesn't, didn't, says, said,
  wants, needs, likes, owes, thinks, told, sent, gave, got, left, leaves, starts, arrives, comes, from,
  in, at, on, with, for, about, re, out, off, ooo, birthday, bday, b-day, wedding, anniversary,
  farewell, leaving, party, gift, meeting, appointment, dentist, lunch, dinner, onboarding,
  performance, 1:1, 1on1, [a-z]{2,}[^e ]ed(?<!shred|embed), y, o, es, esta, tiene, dijo, dice, quiere,
  necesita, cumple, cumpleanos, llega, viene, me, no, de, en, con`);

const NOT_A_VERB =
  anyOf(`all, and, or, about, at, down, for, from, in, off, on, out, over, round, to, up, with, is, was,
  be, has, have, need, know, of, if, whether, that, what, when, where, why, how, who, que, si, para, de, sobre`);

/** A verb that no list holds shows itself by its object. */
export const VERB_WITH_OBJECT = phrase(
  `(?!${NOT_A_VERB} )[a-z]+ (?:the|an?|our|el|l[ao]s?|una?|al)|don'?t forget`,
);
