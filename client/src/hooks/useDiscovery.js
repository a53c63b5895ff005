import { CachedCatalogue, hasEnded } from '@local-experiences/domain';
import {
  keepPreviousData,
  onlineManager,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { fetchFromApi } from '../services/api';

const subscribeToNetwork = (listener) => onlineManager.subscribe(listener);
const uniqueById = (cards) => [...new Map(cards.map((card) => [card.id, card])).values()];

function useIsOffline({ failureReason, error }) {
  const isOnline = useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
  const failure = failureReason ?? error;
  return !isOnline || Boolean(failure && !failure.status);
}

const cachedCards = (queryClient) =>
  queryClient
    .getQueriesData({ predicate: ({ state }) => state.data?.pages })
    .flatMap(([, { pages }]) => pages)
    .flatMap((page) => [page.items, ...Object.values(page.rails ?? {})].flat());

/**
 * A paged call. Offline with no stored reply, it answers from every card at hand, by the server's rules.
 * `call` is the CachedCatalogue's method for the path.
 */
function usePages(path, call, query, now, options) {
  const queryClient = useQueryClient();
  const result = useInfiniteQuery({
    queryKey: [path, query],
    queryFn: ({ pageParam }) => fetchFromApi(path, { ...query, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const isOffline = useIsOffline(result);
  const { data, isPlaceholderData, hasNextPage, isFetching } = result;
  const needsCache = isOffline && (!data || isPlaceholderData);

  const shown = useMemo(() => {
    const cards = needsCache ? cachedCards(queryClient) : [];
    const pages =
      cards.length > 0 ? [new CachedCatalogue(cards)[call](query, now)] : (data?.pages ?? []);
    const items = uniqueById(pages.flatMap((page) => page.items)).filter(
      (card) => !hasEnded(card, now),
    );
    return { firstPage: pages[0], items };
  }, [needsCache, queryClient, call, query, now, data]);

  return {
    ...shown,
    isOffline,
    hasFailed: !shown.firstPage && (isOffline || result.isError),
    isRefreshing: result.isRefetching && !isOffline && !isPlaceholderData,
    refresh: result.refetch,
    loadMore: () => hasNextPage && !isFetching && result.fetchNextPage(),
  };
}

/** `query` must be memoised. */
export const useFeed = (query, now) => usePages('/feed', 'feed', query, now);

/** `query` must be memoised. Old results stay until new ones arrive. */
export const useSearch = (query, now, enabled) =>
  usePages('/experiences', 'search', query, now, { enabled, placeholderData: keepPreviousData });

export function useTiles(query) {
  return useQuery({ queryKey: ['/browse', query], queryFn: () => fetchFromApi('/browse', query) })
    .data?.tiles;
}

/** An experience; until it arrives, its card stands in. */
export function useExperience(id) {
  const queryClient = useQueryClient();
  const result = useQuery({
    queryKey: ['detail', id],
    queryFn: () => fetchFromApi(`/experiences/${encodeURIComponent(id)}`),
  });
  const isGone = result.error?.status === 404;
  const isOffline = useIsOffline(result);
  return {
    experience: isGone
      ? null
      : (result.data ?? cachedCards(queryClient).find((card) => card.id === id)),
    isGone,
    isOffline,
    hasFailed: isOffline || result.isError,
    refresh: result.refetch,
  };
}
