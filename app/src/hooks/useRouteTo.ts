import type { AssigneeRef } from '@overto/domain/tasks/commands';
import { useServerAbilities } from './useServerAbilities';
import { useSession } from './useSession';
import { useView } from './useView';

export type Route = 'self' | 'kid' | 'app' | 'email' | 'text' | 'ownText' | 'throughGroup';

/** How a task would reach someone, as far as the device can tell before sending it. */
export function useRouteTo(assignee: AssigneeRef | null): Route | null {
  const { account } = useSession();
  const contact = useView(view => view.persons.get(assignee?.id ?? ''));
  const abilities = useServerAbilities(contact?.email === null);
  if (!assignee) return null;
  if (assignee.kind === 'kid') return 'kid';
  if (assignee.kind === 'account') return assignee.id === account.id ? 'self' : 'app';
  if (!contact) return 'throughGroup';
  if (contact.email !== null) return contact.userId ? 'app' : 'email';
  return abilities?.sendsTexts === false ? 'ownText' : 'text';
}
