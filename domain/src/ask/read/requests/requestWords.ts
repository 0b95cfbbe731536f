import { anyOf, anyPhrase, phrase } from '../../../words/phrases';

const LIST =
  anyOf(`(?<!play |contacts? )lists?, reminders?, to-?dos?, to dos?, tasks?, checklist, chores, plate,
  listas?, recordatorios?, tareas?, pendientes`);

/** "To my to-do list", "off the list of chores", "de mi lista". */
export const ON_A_LIST = phrase(
  `(?:(?:off of|off on|off|from|on ?to|to|on|in|into)(?: (?:my|the|our)(?: \\S+){0,3}?)?|(?:a|en|de) (?:mis?|las?)) ` +
    `(?:to-?do |to do )?${LIST}(?: list)?(?: (?:of|de) (?:pending )?\\S+)?(?: (?:to|por) (?:do|complete|accomplish|remember|hacer))?`,
);

export const ABOUT_TASKS = phrase(
  'tasks|items|stuff|due|overdue|what|(?:more|else)(?: work)?(?=[ ?]+$)',
);

export const AN_ENTRY = phrase('reminder|task|to-?do|recordatorio|tarea');

/** What is left of a request in a title, when it doesn't open the sentence. */
export const ENTRY_REMAINS =
  anyPhrase(`(?:so |and )?(?:add|put) it, needs to (?:be|go)(?= $), (?:added|put|for me|please)(?= $), make sure(?: that)?,
  (?:an? )?(?:new )?reminder(?= $), (?:be|get) (?:reminded|notified)(?: to)?`);

/** What people say before a request, beyond a line's own preamble. */
export const WISH =
  anyPhrase(`i (?:need|want|would like|wanna)(?: to)?, i'd like(?: to)?, id like(?: you)? to, (?:can|could) (?:i|we), let 's, lets,
  (?:one )?(?:quick|small|more) (?:question|one|thing|favou?r), real quick, go ahead and, hurry up and, you can, be sure to, (?:don't|dont) forget to, help me(?! to remember| remember), are you able to, olly, pda, now, then, actually,
  quiero, necesito, hay que`);

export const ADDS =
  anyPhrase(`add, put, place, include, insert, throw, stick, pop, append, enter, log, save, (?:jot|write|note|mark) down, jot, note,
  create, make(?! sure), set, new, an? (?:new )?reminder, anade(?:me)?, anadir, agrega(?:me|r)?, pon(?:me|er)?,
  apunta(?:me|r)?, anota(?:me|r)?, crea(?:me|r)?, mete, incluye, nuev[ao]`);

/** Anywhere in a sentence that isn't a question, these ask for something to be noted. */
export const WANTS_NOTED =
  anyPhrase(`remind me, tell me (?:later )?to, help me (?:to )?remember to, (?:be|get) (?:reminded|notified), let me forget, want to forget to, note to self,
  (?:set|make|create|need|like|give me|want|have|about|open) (?:up )?an? (?:new )?reminder, recuerdame, recordarme,
  no se me olvide, apunta(?:me)?, anota(?:me)?`);

export const WANTS_LISTED = phrase('add|added|put|needs to (?:be|go) on|make sure');

/** A question, however it goes on. "Remind me what's due" is one too. */
export const ASKS =
  anyPhrase(`what, whats, which, who, when, where, why, how(?! about a), is, are, was, were, do, does, did, has, have (?:i|we|any),
  anything, any, (?:tell|show|read) me(?! (?:later )?to (?!do)), read, show, know, see, hear, let me know, check (?:if|whether|my|to),
  remind me(?: again| of| about| ,)* (?:what|whats|who|whos|which|when|where|how|if|whether|everything|all),
  remind me(?: of| about)? (?:the|my) (?:\\S+ )?(?:${LIST}|things|items|deadlines),
  (?:que|cuales?|quien|cuando|cuant[ao]s|tengo|hay|esta|he)(?! que| no se me),
  recuerdame (?:cuales?|quien|cuando|lo que|mis|que (?:tareas|tiene|vence|hay|me|le|tengo(?! que (?!hacer))))`);

/** Verbs that take a person and something for them to do. */
export const HANDS_OFF = anyPhrase(
  'ask, tell, have, get, remind, task, make, let, que, (?:pide|pedir|di|decir|recuerda|recordar|encarga|encargar)(?:le)?',
);

/** "Give Ben another week" hands over no task. */
const GIVE = 'give(?! me | (?:\\S+ ){1,4}(?:more|another|extra) (?:time|days?|weeks?) )';

/** Verbs that take a person and a task, in either order. */
export const GIVES =
  anyPhrase(`assign, ${GIVE}, hand(?: off| over)?, delegate, pass, (?:put|add)(?= .* 's ),
  (?:encarga|encargar|asigna|asignar|delega|delegar)(?:le)?`);

/** These hand off even to someone who isn't known yet. */
export const ASKS_SOMEONE = phrase(
  'let \\S+ know (?:that )?(?:s?he|they) (?:needs?|has|have) to|ask (?!me )(?:my |the )?\\S+ to|(?:pidele|encargale) a \\S+ que',
);

const NUDGE = anyOf('nudge, check-?in, check in, follow-?up, follow up, ping, poke');
/** "I've watered the plants", where the verb is the task's own and nothing is asked. */
const REPORTS =
  "(?:i(?:'?ve)?(?: just| have| already)*|ya he)(?! ask| ass?ign| hand| deleg| start| empez| open| cancel| miss)" +
  '(?! need| want| mov| push| updat| creat| pass| receiv| request| encarg| pedid| asign| mand)' +
  '(?= [a-z]+(?:ed|[ai]do) (?:the|my|el|l[ao]s?) [^,?]*$)';

const IT = '(?:l[aeo]s?)?';

/** What can be asked of existing tasks, by the verb that opens the request. */
export const ACTIONS = {
  checkIn:
    anyPhrase(`(?:draft|write|send|give|put together|prepare|shoot)(?= .*\\b(?:${NUDGE}|a reminder)\\b)(?! me ), (?:draft|write) a (?:message|note) to, ${NUDGE}(?: with| on)?, chase(?: up| down)?, prod, bug,
    nag, pester, check (?:up on|with), touch base with, remind(?! me )(?= .*\\babout\\b),
    (?:ask|message|text|email)(?= (?:\\S+ ){1,2}(?:about|for an update|how|where)\\b),
    (?:da|dar|manda|mandar|envia|enviar)(?:le)? un (?:toque|recordatorio|aviso|empujon), insiste(?:le)?,
    (?:recuerdale|recuerda|recordarle|preguntale|pregunta)(?= a )(?!.* que ), haz(?:le)? seguimiento, persigue`),
  done: anyPhrase(`(?:mark|set|marca${IT}|marcar|da|pon)(?= .*\\b(?:done|complete|completed|finished|off|hech[ao]s?|terminad[ao]s?|completad[ao]s?)\\b),
    (?:check|tick|cross|scratch|strike)(?= .*\\boff\\b| off\\b)(?! if| whether), cross out, complete, finish, close(?: out)?,
    i(?:'ve)? (?:just |have |already )*(?:finished|completed), (?:i'm|im) done with, (?:completa|termina|tacha|cierra)${IT},
    ya (?:termine|he terminado|hice), ${REPORTS}`),
  start: anyPhrase(
    `(?:mark|set)(?= .*\\b(?:started|working|in progress)\\b), start(?: working)?(?: on)?, (?:empieza|inicia)${IT}`,
  ),
  reopen: phrase(`re-?open|reabre${IT}|reabrir`),
  cancel:
    anyPhrase(`cancel, delete, remove, erase, clear(?: out)?, scrap, scratch(?= the), never mind(?= the), nix, wipe, blank out, nuke, empty, get rid off?, call off, i (?:don't|dont|no longer) need(?: to)?,
    take(?= .*\\boff\\b| off\\b), (?:cancela|borra|elimina|quita|anula|vacia)r?${IT}`),
  move: anyPhrase(`move, push(?: back| out)?, postpone, reschedule, extend, delay, bump, shift, change, give(?= \\S+ until ),
    (?:mueve|pospon|aplaza|retrasa|cambia|pasa)${IT}`),
  reassign: anyPhrase(
    `re-?assign, assign, ${GIVE}, hand(?: off| over)?, move, transfer, pass, delegate, (?:reasigna|asigna|pasa|da)(?:le|sel[ao])?`,
  ),
};

export type Action = keyof typeof ACTIONS;

/** The rest of a verb, which says nothing of which tasks are meant. */
export const ACTION_TAIL =
  anyPhrase(`(?:as |to |como |por )?(?:done|complete|completed|finished|hech[ao]s?|terminad[ao]s?|completad[ao]s?),
  (?:as|to) (?:started|working|in progress), an? (?:(?:quick|friendly|gentle|little|polite) )*(?:${NUDGE}|reminder)(?: message)?(?: to| for)?,
  for an update, for me, anymore, (?:the )?(?:due date|deadline)(?: of| for| on)?, la fecha del?`);
