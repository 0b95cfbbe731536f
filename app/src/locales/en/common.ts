export const common = {
  areas: {
    Mine: 'Mine',
    HandedOff: 'Handed off',
    Groups: 'Groups',
    Kids: 'Kids',
    Settings: 'Settings',
  },
  status: { Open: 'Open', Working: 'Working', Done: 'Done', Cancelled: 'Cancelled' },
  ask: 'Ask',
  newTask: 'New task',
  back: 'Back',
  close: 'Close',
  save: 'Save',
  send: 'Send',
  copy: 'Copy',
  copied: 'Copied',
  retry: 'Try again',
  notNow: 'Not now',
  loading: 'Loading…',
  openSettings: 'Open device settings',
  me: 'Me',
  you: 'You',
  formerMember: 'Former member',
  quote: '“{{text}}”',
};

export const dates = {
  yesterday: 'yesterday',
  today: 'today',
  tomorrow: 'tomorrow',
  on: '{{date}}',
  at: '{{day}} at {{time}}',
  due: 'Due {{when}}',
  wasDue: 'Was due {{when}}',
  justNow: 'just now',
  minutesAgo: '{{count}} min ago',
  hoursAgo: '{{count}} h ago',
  daysAgo_one: '1 day ago',
  daysAgo_other: '{{count}} days ago',
};

export const pro = {
  title: 'This is part of Pro',
  body: 'Your Pro time has ended. Pro brings back Ask, drafted check-ins, Paste notes, reviews, planning and translation. Your lists and links keep working without it.',
  upgrade: 'Upgrade to Pro',
  notOnSale: 'Upgrades aren’t on sale yet.',
};
