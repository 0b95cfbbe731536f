import { minBy } from 'es-toolkit';
import { fold } from '../text/fold';
import type { en } from './en';

/** Steps, each with how many days before the event it is best done. */
export type LeadTimes = Partial<Record<keyof typeof en, number>>;

interface EventKind {
  words: RegExp;
  steps: LeadTimes;
}

const GATHERING: LeadTimes = { venue: 28, invite: 21, headcount: 7, remind: 2, setUp: 0 };

const PARTY: LeadTimes = { guests: 28, ...GATHERING, games: 10, decorations: 5, shop: 1 };

const ANY_EVENT: LeadTimes = { budget: 35, guests: 30, ...GATHERING, menu: 10, thanks: -2 };

const TRAVEL: LeadTimes = { budget: 49, travel: 35, lodging: 35 };

const TALKS: LeadTimes = { goals: 56, agenda: 14, headcount: 10, materials: 4, equipment: 1 };

const KINDS: EventKind[] = [
  {
    words: /\b(birthday|b-?day|turns \d|cumple(anos)?|quinceanera)\b/,
    steps: { ...PARTY, cake: 7, gift: 4, thanks: -2 },
  },
  {
    words: /\b(wedding(?! anniversary)|getting married|boda|casamiento|nos casamos)\b/,
    steps: {
      budget: 300,
      guests: 280,
      venue: 270,
      photographer: 210,
      catering: 180,
      outfits: 150,
      musicAndFlowers: 120,
      paperwork: 90,
      invite: 75,
      cake: 60,
      headcount: 21,
      seating: 14,
      suppliers: 5,
      thanks: -14,
    },
  },
  {
    words: /\b(off-?site|retreat|team.?building|team day|kick-?off|retiro|jornada)\b/,
    steps: { ...TALKS, ...TRAVEL, venue: 42, teamDinner: 21, followUp: -3 },
  },
  {
    words: /\b(conferenc(e|ia)|workshop|meetup|seminar(io)?|hackathon|summit|taller|congreso)\b/,
    steps: { ...TALKS, venue: 49, speakers: 42, registration: 35, catering: 21, feedback: -2 },
  },
  {
    words: /\b(trip|vacation|getaway|camping|holiday (in|to)|viaje|vacaciones|escapada|acampada)\b/,
    steps: { ...TRAVEL, documents: 42, itinerary: 14, homeCare: 10, forecast: 3, pack: 1 },
  },
  {
    words: /\b(mov(e|ing)|relocat\w+|muda(nza|mos|rnos|rme))\b/,
    steps: { notice: 45, movers: 35, declutter: 21, utilities: 14, address: 7, boxes: 3, keys: 0 },
  },
  {
    words: /\b((launch|release)(?! party)|go-?live|(?<!fiesta de )lanzamiento)\b/,
    steps: {
      goals: 30,
      announcement: 14,
      finalTest: 7,
      brief: 5,
      goAhead: 2,
      publish: 0,
      results: -7,
    },
  },
  {
    words: /\b(fundrais\w+|charity|bake sale|recauda\w+|benefic[oa]|kermes)\b/,
    steps: {
      target: 49,
      venue: 42,
      sponsors: 35,
      publicize: 21,
      volunteers: 14,
      payments: 7,
      setUp: 0,
      thanks: -3,
    },
  },
  {
    words: /\b(picnic|barbecue|bbq|cookout|barbacoa|asado|parrillada)\b/,
    steps: { spot: 14, invite: 10, headcount: 5, whoBrings: 4, forecast: 2, shop: 1, gear: 0 },
  },
  {
    words: /\b(dinner|lunch|brunch|potluck|thanksgiving|cena|almuerzo|comida (de|con|familiar))\b/,
    steps: { invite: 14, headcount: 7, menu: 5, whoBrings: 4, remind: 2, shop: 1, cook: 0 },
  },
];

const PARTY_WORDS =
  /\b(party|shower|celebra\w+|anniversary|graduation|fiesta|aniversario|despedida)\b/;

/** The kind that is named first wins: "offsite with a dinner" is an offsite. */
export function leadTimesFor(description: string): LeadTimes {
  const text = fold(description);
  const named = KINDS.filter(({ words }) => words.test(text));
  const kind = minBy(named, ({ words }) => text.search(words));
  return kind?.steps ?? (PARTY_WORDS.test(text) ? PARTY : ANY_EVENT);
}
