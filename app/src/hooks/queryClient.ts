import { QueryClient } from '@tanstack/react-query';

/** For what only the server knows. Entries never pass through it: they are local first. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // A call made offline fails at once, so that its screen can say so and offer Retry.
    queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
    mutations: { networkMode: 'always' },
  },
});
