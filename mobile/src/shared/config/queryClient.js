import { QueryClient } from '@tanstack/react-query';

// Queries read the phone's own database: they run offline, and stay fresh until it changes.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
});
