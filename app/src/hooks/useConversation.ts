import {
  ask,
  MOST_ALIASES,
  MOST_NAMES,
  NEW_THREAD,
  type Reply,
  type Turn,
} from '@overto/domain/ask/ask';
import { continued, restored, type DraftFate, type Entry } from '@overto/domain/ask/conversation';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { newId } from '../services/newId';
import { useAcquaintances } from './useAcquaintances';
import { useCaller } from './useCall';
import { usePorts } from './usePorts';
import { useSession } from './useSession';
import { useView } from './useView';
import { useWords } from './useWords';

const DRAFT_NAME = 'conversation';

/** What was said or tapped, and the words that stand for it in the conversation. */
export interface Utterance {
  text: string;
  turn: Turn;
}

interface Conversation {
  exchanges: Entry[];
  /** The words that wait for their reply. */
  pending: string | null;
  error: Error | null;
  say(utterance: Utterance, then?: { onSuccess(reply: Reply): void; onError(): void }): void;
  settle(id: string, fate: DraftFate): void;
  clear(): void;
}

/** It is kept with the device's drafts, so it outlasts a restart. */
export function useConversation(): Conversation {
  const cache = useQueryClient();
  const caller = useCaller();
  const people = useAcquaintances();
  const groups = useView(view => view.groups);
  const { tag } = useWords();
  const { now } = usePorts();
  const { account, drafts } = useSession();
  const queryKey = [account.id, 'conversation'];
  // In the cache, so that a reply finds its way to a screen that was left and opened again.
  const { data: exchanges = [] } = useQuery<Entry[]>({
    queryKey,
    queryFn: skipToken,
    initialData: () => restored(drafts.get(DRAFT_NAME), now()),
  });

  function change(next: (earlier: Entry[]) => Entry[]): void {
    drafts.set(
      DRAFT_NAME,
      cache.setQueryData<Entry[]>(queryKey, (earlier = []) => next(earlier)),
    );
  }

  const asking = useMutation({
    mutationFn: ({ turn }: Utterance) =>
      caller(ask, {
        turn,
        thread: exchanges.at(-1)?.reply.thread ?? NEW_THREAD,
        locale: tag,
        people: people
          .slice(0, MOST_NAMES)
          .map(({ id, name, ids }) => ({ id, name, ids: ids.slice(0, MOST_ALIASES) })),
        groups: groups.slice(0, MOST_NAMES).map(({ id, name }) => ({ id, name })),
      }),
    onSuccess: (reply, { text }) =>
      change(earlier => continued(earlier, { id: newId(), at: now(), asked: text, reply })),
  });

  return {
    exchanges,
    pending: asking.isPending ? asking.variables.text : null,
    error: asking.error,
    say: asking.mutate,
    settle: (id, fate) =>
      change(earlier =>
        earlier.map(exchange => (exchange.id === id ? { ...exchange, fate } : exchange)),
      ),
    clear() {
      asking.reset();
      change(() => []);
    },
  };
}
