export const WEEKDAYS = 'monday tuesday wednesday thursday friday saturday sunday'.split(' ');

export const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

export interface DateWords {
  /** The numbers from one to thirty-one. */
  cardinals: string[];
  ordinals: string[];
  /** The ways to say the 20 of 2027. */
  centuries: string[];
  /** Each of the grammar's own words, with the other ways to write it. */
  spellings: Record<string, string>;
}

function countTo31(firstTwenty: string, thirty: string): string[] {
  const numbers = firstTwenty.split(/\s+/);
  const twenties = numbers.slice(0, 9).map(unit => `twenty ${unit}`);
  return [...numbers, ...twenties, thirty, `thirty ${numbers[0]}`];
}

export const ENGLISH: DateWords = {
  cardinals: countTo31(
    `one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen twenty`,
    'thirty',
  ),
  ordinals: countTo31(
    `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
    fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`,
    'thirtieth',
  ),
  centuries: ['twenty', 'two thousand', 'two thousand and'],
  spellings: {
    monday: 'mon',
    tuesday: 'tue, tues',
    wednesday: 'wed, weds, wensday, wendsday',
    thursday: 'thu, thur, thurs',
    friday: 'fri',
    saturday: 'sat',
    sunday: 'sun',
    january: 'jan',
    february: 'feb',
    march: 'mar',
    april: 'apr',
    june: 'jun',
    july: 'jul',
    august: 'aug',
    september: 'sep, sept',
    october: 'oct',
    november: 'nov',
    december: 'dec',
    today: 'tdy, 2day, later today, later on today',
    'today night': 'tonight, tonite, later tonight',
    tomorrow:
      'tmrw, tmr, tmw, tmrow, tomo, tomoro, tomorro, tomm, 2moro, 2morrow, this time tomorrow',
    'yesterday night': 'last night',
    minute: 'minutes, min, mins',
    hour: 'hours, hr, hrs',
    '30 minute': 'half an hour, a half hour',
    '1 hour': 'an hour',
    '90 minute': 'an hour and a half',
    day: 'days',
    workday: 'workdays, business day, business days, working day, working days, work days',
    week: 'weeks, wk, wks, work week',
    month: 'months',
    year: 'years, yr, yrs',
    '2 week': 'a fortnight, fortnight',
    '2': 'a couple of, a couple, couple of',
    '45': 'forty five',
    '8th': 'eigth',
    '9th': 'nineth',
    '12th': 'twelth, twelveth',
    '29th': 'twenty nineth',
    '3 day': 'few days',
    '3 week': 'few weeks',
    '1 day': '24 hours, 24h',
    '2 day': '48 hours, 48h',
    'in the past': 'in the last, over the last, within the last, during the last',
    'in the next 1 week': 'in the next week, over the next week',
    'in 1 week': 'this time next week',
    'within 1 week': 'within the next week',
    'rest of this week': 'later this week',
    'rest of this month': 'later this month',
    'between today': 'between now',
    'from today until': 'from now until, from now till, from now through',
    next: 'nxt, this next',
    coming: 'this coming, upcoming, this upcoming',
    past: 'this past, previous',
    this: 'current, later this',
    start: 'beginning',
    'middle of': 'mid',
    'week of': 'w / c, week commencing, week beginning, week starting',
    eod: `cob, eob, end of day, end of the day, close of business, end of business, close of play,
      end of play`,
    'end of week': 'eow',
    'end of month': 'eom, month end',
    'end of quarter': 'eoq, quarter end',
    'end of year': 'eoy, year end',
    'december 24': 'christmas eve',
    'december 25': 'christmas day',
    'december 31': "new year 's eve, new years eve",
    'january 1': "new year 's day, new years day",
    by: 'no later than, not later than, on or before, in time for',
    before: 'b4, ahead of, prior to, earlier than, sooner than',
    after: 'later than',
    since: 'no earlier than, not earlier than, no sooner than, not before',
    until: 'till, til, up to',
    through: 'thru',
    at: '@, at around, at about, around',
    'at half past': 'at half, at half past',
    am: 'a.m ., a.m, a . m .',
    pm: 'p.m ., p.m, p . m .',
    oclock: "o'clock, o clock",
    '12 pm': 'noon, midday, 12 noon, twelve noon',
    '11:59 pm': 'midnight',
    morning: 'morn, first thing in the morning, first thing',
    afternoon: 'lunchtime',
    night: 'evening, nite, eve',
    every: 'each, every other',
    always: '24/7',
    // Not the Spanish for "eleven" and "for".
    once: 'once',
    pa: 'pa',
  },
};
