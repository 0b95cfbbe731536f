import { ask } from '@overto/domain/ask/ask';
import type { Feature } from '../../platform/feature';
import { assistantCallable } from '../assistantCallable';

export const askFunctions: Feature = getServer => ({
  ask: assistantCallable(getServer, ask, 'ask', async (server, user, request) => {
    // Only this function needs the word tables and the search index.
    const { handleAsk } = await import('./handleAsk');
    return handleAsk(server, user, request);
  }),
});
