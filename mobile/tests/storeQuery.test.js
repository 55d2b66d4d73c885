import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { useStoreQuery } from '../src/shared/store/hooks.js';

test('a form that opens just after a Save never starts from the figure before it', async () => {
  const client = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } } });
  const wrapper = ({ children }) => <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  let answer;
  const read = () => new Promise((resolve) => (answer = resolve));
  const open = () => renderHook(() => useStoreQuery(['owed'], ['loan'], read).data, { wrapper }).result;

  const page = open();
  await act(async () => answer(500));
  await waitFor(() => expect(page.current).toBe(500));

  await act(async () => void client.invalidateQueries());
  const form = open();
  expect([page.current, form.current]).toEqual([500, undefined]);

  await act(async () => answer(450));
  await waitFor(() => expect([page.current, form.current]).toEqual([450, 450]));
});
