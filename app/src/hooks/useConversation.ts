import {
  ask,
  MOST_ALIASES,
  MOST_NAMES,
  NEW_THREAD,
  type Reply,
  type Turn,
} from '@overto/domain/ask/ask';
import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { newId } from '../services/newId';
import { useAcquaintances } from './useAcquaintances';
import { useCaller } from './useCall';
import { useSession } from './useSession';
import { useView } from './useView';
import { useWords } from './useWords';

const MOST_KEPT = 30;

/** What was said or tapped, and the words that stand for it in the conversation. */
export interface Utterance {
  text: string;
  turn: Turn;
}

export type DraftFate = 'confirmed' | 'dismissed' | 'movedOn';

export interface Exchange {
  id: string;
  asked: string;
  reply: Reply;
  /** What became of the reply's draft, which can be acted on only once. */
  fate?: DraftFate;
}

interface Conversation {
  exchanges: Exchange[];
  /** The words that wait for their reply. */
  pending: string | null;
  error: Error | null;
  say(utterance: Utterance, then?: { onSuccess(reply: Reply): void; onError(): void }): void;
  settle(id: string, fate: DraftFate): void;
  clear(): void;
}

/** It lasts while the app is open and is never stored, as its answers go stale. */
export function useConversation(): Conversation {
  const cache = useQueryClient();
  const caller = useCaller();
  const people = useAcquaintances();
  const groups = useView(view => view.groups);
  const { tag } = useWords();
  const queryKey = [useSession().account.id, 'conversation'];
  const { data: exchanges = [] } = useQuery<Exchange[]>({ queryKey, queryFn: skipToken });
  const change = (next: (earlier: Exchange[]) => Exchange[]): void =>
    void cache.setQueryData<Exchange[]>(queryKey, (earlier = []) => next(earlier));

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
      change(earlier => [...earlier, { id: newId(), asked: text, reply }].slice(-MOST_KEPT)),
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
