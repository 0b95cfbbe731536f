export const sync = {
  pending: 'Pending',
  offline_zero: 'You’re offline. Changes are kept until you’re back.',
  offline_one: 'You’re offline. 1 change is waiting.',
  offline_other: 'You’re offline. {{count}} changes are waiting.',
  unreachable_one: 'Can’t reach Overto. 1 change is waiting.',
  unreachable_other: 'Can’t reach Overto. {{count}} changes are waiting.',
  troubled_one: '1 change didn’t go through. Take a look',
  troubled_other: '{{count}} changes didn’t go through. Take a look',
  refused: 'Your change didn’t go through. {{why}}',
  refusedFor: 'Your change to “{{title}}” didn’t go through. {{why}}',
  kept: 'What you wrote is kept.',
  notStored: 'This device is out of space. Keep Overto open until your change is sent.',
  gone: {
    user: 'This account no longer exists, so you’ve been signed out.',
    kid: 'This device is no longer paired. Ask your grown-up for a new code.',
  },
  firstLoad: {
    title: 'You’re offline',
    body: 'Overto needs a connection once, to bring your tasks to this device.',
  },
  crashed: { title: 'That didn’t load', body: 'Your tasks and anything you wrote are safe.' },
  unsent: {
    title: 'Not sent',
    stuck: 'We keep having trouble saving this, and will go on trying.',
    discard: 'Discard',
    emptyTitle: 'Nothing is held up',
    emptyBody: 'If a change can’t be saved, what you wrote is kept here.',
  },
};

export const notices = {
  created: '{{name}} handed this to you',
  reassigned: '{{name}} handed this to you',
  handed_back: '{{name}} handed it back',
  started: '{{name}} started',
  note: '{{name}}: {{text}}',
  checkin_sent: '{{name}}: {{text}}',
  time_requested: '{{name}} asks for more time',
  done: '{{name}} finished it',
  summary: 'News on {{count}} tasks',
  offer: {
    title: 'Stay in the loop',
    body: 'Get a notice when someone hands you a task, or starts, answers or finishes one of yours.',
    allow: 'Allow notices',
  },
};
