import { FAMILY } from './people';
import { inDays, type Story } from './story';

const PAST_CHORES = [
  'Feed the cat',
  'Set the table',
  'Water the plants',
  'Practise piano',
  'Fold the towels',
  'Sweep the porch',
  'Empty the dishwasher',
];

/** One a day for a week, each on time. */
const stampedChores = PAST_CHORES.map((title, index): Story => ({
  from: 'Ana',
  to: 'Leo',
  title,
  due: inDays(-1 - index),
  hoursAgo: 30 + 24 * index,
  steps: [{ hoursAgo: 25 + 24 * index, type: 'done' }],
}));

export const HOME_STORIES: Story[] = [
  {
    from: 'Ana',
    to: 'Luis',
    title: 'Fix the sink',
    details: 'It drips underneath. The key is at reception.',
    due: inDays(3),
    hoursAgo: 30,
    steps: [
      { hoursAgo: 29, type: 'open' },
      { hoursAgo: 4, type: 'start' },
      { hoursAgo: 4, type: 'note', text: 'Ya tengo la pieza. Paso mañana temprano.' },
    ],
  },
  {
    from: 'Ana',
    to: 'Tom',
    groupId: FAMILY,
    title: 'Book the dentist for the kids',
    due: inDays(7),
    hoursAgo: 44,
    steps: [{ hoursAgo: 43, type: 'open' }],
  },
  {
    from: 'Ana',
    to: 'Tom',
    groupId: FAMILY,
    title: 'Return the library books',
    hoursAgo: 96,
    steps: [{ hoursAgo: 21, type: 'done' }],
  },
  {
    from: 'Tom',
    to: 'Ana',
    groupId: FAMILY,
    title: 'Pay for the school trip',
    due: inDays(-1),
    hoursAgo: 72,
    steps: [{ hoursAgo: 50, type: 'done' }],
  },
  { from: 'Ana', to: 'Ana', title: 'Renew my passport', hoursAgo: 60 },
  { from: 'Ana', to: 'Leo', title: 'Take out the recycling', due: inDays(0), hoursAgo: 7 },
  { from: 'Ana', to: 'Leo', title: 'Pack your swim bag', due: inDays(1), hoursAgo: 7 },
  { from: 'Ana', to: 'Leo', title: 'Tidy your room', hoursAgo: 7 },
  ...stampedChores,
];
