import { OBLIGED } from '../words/line/leadWords';
import { anyOf, phrase } from '../words/phrases';

const ADVERB = anyOf(`also, then, now, just, still, kindly, please, pls, both, definitely, probably,
  quickly, personally, therefore, really, tambien, ademas`);

/** Between a person and what they have taken on. */
export const COMMITS = phrase(
  `(?:(?:said|says|confirmed|noted|mentioned) (?:that )?(?:s?he|they)(?: 'll|'d| would| will| can)|(?:${ADVERB} )?` +
    anyOf(`(?:has |have )?(?:kindly )?(?:agreed|volunteered|offered|promised|committed|undertook|signed up) to,
      (?:agrees|volunteers|offers|plans|intends|was asked|has been asked|was assigned|was requested) to,
      (?:has|took|takes|accepted) (?:the|an) action(?: item)? to, (?:is|was) tasked with, (?:'s|are) going to,
      (?:is|will be) (?:responsible for|in charge of), is (?:handling|taking care of|on point for), owns,
      (?:is|'s|are)(?= (?:bring|book|do|get|mak|order|pick|tak)ing (?:the|an?|up) ),
      ${OBLIGED}, shall, (?:se )?(?:compromete|comprometio|ofrece|ofrecio) (?:a|para), me comprometo a,
      (?:queda|quedo) (?:en|de|encargad[oa] de|a cargo de), debera, tendra que, van a, puedo,
      dijo que (?:va|iba) a, es responsable de`) +
    ')',
);

export const ASKS = phrase(
  anyOf(`(?:[,:-] )?(?:can|could|would|will) you(?: mind)?, (?:[,:-] )?(?:please|pls|por favor),
    [,] (?:i need you|you need|you're going) to, [,] you 'll, [,] (?:it would|it'd) be [a-z]+ if you (?:could|can), (?:[,] )?(?:¿ )?(?:puedes|podrias|te encargas de)`),
);

/** Words between the commitment and the task: I'll "go ahead and". */
export const RUN_UP = phrase(
  anyOf(`${ADVERB}, go ahead and, (?:try|make sure|be sure|remember|aim|need|have) (?:to|and|i), u[mh],
    take (?:an|the) action(?: item)? to, take that(?: one)? and, [,], por favor`),
);

/** "Will" before these describes, predicts or makes small talk. */
export const NO_TASK = phrase(
  anyOf(`not, never, no, be(?! [a-z]+ing), be (?:leaving|joining|attending|presenting|speaking|visiting|moving|travell?ing|starting|missing|working (?:from|remotely)),
    have (?:been|a baby), miss, stay, remain, attend, join, leave(?! an? | the ), retire, turn [0-9]+, arrive, like, love,
    say, admit, bet, guess, think, imagine, hear, believe, understand, live, agree(?! an? | the ), know, wait,
    see(?! if| about| whether), tell you, (?:talk|speak) to you, catch you, let you (?:go|all go|get), stop, pause,
    (?:drop|jump|hop|head)(?: off| out| in)?(?= [.,]| now| at| for| early| here| $), go(?= [.,]| first| next| now| $),
    start(?= [.,]| with| by| us| as| on [a-z]+day| $), kick (?:us|things) off, keep (?:it|this), share my screen,
    (?:hand|turn|pass) (?:it |things )?(?:over|back), step down, return(?= from| to| on| next), continue (?:as|to be),
    take (?:place|effect|[a-z]+day off|the day off|a day off), run(?= [.,]| $), ser, estar, seguir, faltar`),
);

/** Things do these too, so they don't show that "Registration" or "Lunch" is a person. */
export const THINGS_DO = phrase(
  anyOf(`(?:open|close|start|begin|run|move|go|launch|ship|change|apply|drop|meet|land|finish|return)(?! the | an? ),
  cover, keep, need, help(?! with), reduce, improve, hold, follow(?! up), [a-z]+ its`),
);

export const SOMEBODY = phrase(
  anyOf(`(?:we|someone|somebody|everyone|everybody)(?: still| also)? (?:needs? to|ha(?:ve|s) to|must),
    (?:someone|somebody|everyone) should, (?:can|could) (?:someone|somebody), (?:still |also )?need to,
    (?:don't forget|remember) to, hay que, tenemos que, alguien (?:tiene que|debe), falta(?= [a-z]+r )`),
);
