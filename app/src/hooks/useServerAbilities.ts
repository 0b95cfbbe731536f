import { describeServer } from '@overto/domain/api/describeServer';
import type { ResponseOf } from '@overto/domain/api/endpoint';
import { useQuery } from '@tanstack/react-query';
import { useCaller } from './useCall';
import { useIsOnline } from './useSurroundings';

type Abilities = ResponseOf<typeof describeServer>;

export function useAbilitiesQuery(): { queryKey: string[]; queryFn(): Promise<Abilities> } {
  const caller = useCaller();
  return { queryKey: [describeServer.name], queryFn: () => caller(describeServer, {}) };
}

/** What the operator has set up. Unknown until it is first needed with a connection. */
export function useServerAbilities(isNeeded = true): Abilities | undefined {
  const enabled = useIsOnline() && isNeeded;
  return useQuery({ ...useAbilitiesQuery(), enabled }).data;
}
