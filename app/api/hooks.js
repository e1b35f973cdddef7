import {
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

import { request } from './client';

export function useItem(path, params, options) {
  return useQuery({
    queryKey: ['item', path, params],
    queryFn: ({ signal }) => request('GET', path, { params, signal }),
    ...options,
  });
}

export function usePages(path, params, options) {
  const query = useInfiniteQuery({
    queryKey: ['pages', path, params],
    queryFn: ({ pageParam, signal }) =>
      request('GET', path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { ...query, items };
}

/** A write. Whatever is on screen reloads after it, also after a refusal, which stale data causes. */
export function useAction(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries(),
    onError: (error) => {
      if (!error.retryable) queryClient.invalidateQueries();
    },
  });
}

const watchOnline = (notify) => onlineManager.subscribe(notify);

export const useOnline = () => useSyncExternalStore(watchOnline, () => onlineManager.isOnline());
