import {
  QueryClient,
  useMutation as useMutationWith,
  useQuery as useQueryWith,
  type UseQueryOptions,
} from '@tanstack/react-query';
import Toast from 'react-native-toast-message';

import { Refusal } from '@/lib/domain/records/records';
import { useTracker } from '@/lib/store/state';
import { ApiError } from '@/lib/sync/http';

// A call fails at once with a message, and does not wait in silence for the network or for another try. Its answer
// leaves memory as soon as no screen needs it, since it may be a photo or a key.
const DEFAULTS = { networkMode: 'always', retry: false, gcTime: 0 } as const;
const client = new QueryClient({ defaultOptions: { queries: DEFAULTS, mutations: DEFAULTS } });
client.mount();

// One wearer's cached replies must not greet the next.
useTracker.subscribe(({ phase }, before) => {
  if (phase === 'signed-out' && before.phase !== phase) client.removeQueries();
});

// These name their client, as a provider at the root would make the Dashboard load a library that it does not use.
export const useQuery = ((options: UseQueryOptions) => useQueryWith(options, client)) as typeof useQueryWith;

/** While a call is under way, a second press or a second Enter does nothing. */
export const useMutation: typeof useMutationWith = (options) => {
  const mutation = useMutationWith(options, client);
  return mutation.isPending ? { ...mutation, mutate: () => undefined } : mutation;
};

/** The error's own words if they were written for the wearer, and otherwise `fallback`. */
export function messageOf(error: unknown, fallback: string): string {
  return error instanceof Refusal || error instanceof ApiError ? error.message : fallback;
}

export function reportFailure(error: unknown, fallback: string): void {
  Toast.show({ type: 'error', text1: messageOf(error, fallback) });
}
