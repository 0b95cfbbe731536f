import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default is a timer, which can cost a tap its frame.
notifyManager.setScheduler(queueMicrotask);

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Listeners keep this cache fresh, and what they write is already immutable and shared.
      queries: {
        staleTime: Infinity,
        gcTime: Infinity,
        retry: false,
        networkMode: 'always',
        structuralSharing: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
