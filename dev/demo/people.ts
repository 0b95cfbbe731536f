import type { GroupKind } from '@overto/domain/groups/group';
import type { PersonDetails } from '@overto/domain/people/person';
import type { Name } from './story';

/** The mail server turned this address down while the demo was seeded. */
export const REFUSED_ADDRESS = 'noor@example.com';

/** The first account's contacts who have no account of their own. */
export const LINK_HOLDERS: PersonDetails[] = [
  { name: 'Luis Ramos', email: 'luis@example.com', phone: null, language: 'es' },
  { name: 'Sam Kowalski', email: null, phone: '+12025550142', language: 'en' },
  { name: 'Noor Haddad', email: REFUSED_ADDRESS, phone: null, language: 'en' },
];

export const KIDS = [
  { name: 'Leo', isPaired: true },
  { name: 'Zoe', isPaired: false },
];

export const TEAM = 'spring-launch';
export const FAMILY = 'the-webers';

export const GROUPS: { groupId: string; name: string; kind: GroupKind; members: Name[] }[] = [
  { groupId: TEAM, name: 'Spring launch', kind: 'team', members: ['Maya', 'Priya', 'Ben', 'Sam'] },
  { groupId: FAMILY, name: 'Home', kind: 'family', members: ['Tom'] },
];
