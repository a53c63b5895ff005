import { CachedCatalogue, HOUR_MS, MINUTE_MS, hasEnded } from '@local-experiences/domain';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { fetchFromApi } from '../services/api';
import { cachedCards } from '../services/cachedCards';
import { useKeptCardStore } from '../stores/keptCardStore';
import { currentLibrary } from '../stores/libraryStore';
import useHides, { toHides } from './useHides';
import useIsOffline from './useIsOffline';
import useNextPage from './useNextPage';
import useSettled from './useSettled';

const SLOW_MS = 2000;

const uniqueById = (cards) => [...new Map(cards.map((card) => [card.id, card])).values()];

// Hides are left out of a query's key, so that changing them refreshes a list in place.
const fetchWithHides = (path, fields) =>
  fetchFromApi(path, { ...fields, ...toHides(currentLibrary()) });

/** A reply worked out from the cards at hand, by the server's rules; undefined with none. */
function answerOffline(call, query, now) {
  const cards = uniqueById(cachedCards());
  return cards.length > 0 ? new CachedCatalogue(cards)[call](query, now) : undefined;
}

/** A paged call. `call` is the CachedCatalogue's method for the path. */
function usePages(path, call, query, now, options) {
  const result = useInfiniteQuery({
    queryKey: [path, query],
    queryFn: ({ pageParam }) => fetchWithHides(path, { ...query, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...options,
  });
  const isOffline = useIsOffline(result);
  const { hides, isShown } = useHides();
  const { data, isPlaceholderData, isFetching } = result;
  const nextPage = useNextPage(result);
  // The last query's results stand in for a moment only, or they would pass as this one's.
  const awaited = isPlaceholderData && isFetching && query;
  const isSlow = useSettled(awaited, SLOW_MS) === query && Boolean(awaited);
  const needsCache =
    (isOffline || isSlow) &&
    options?.enabled !== false &&
    (!data || isPlaceholderData || call === 'search');

  const offlinePage = useMemo(
    () => needsCache && answerOffline(call, { ...query, ...hides }, now),
    [needsCache, call, query, hides, now],
  );
  const current = useCallback(
    (cards = []) => cards.filter((card) => isShown(card) && !hasEnded(card, now)),
    [isShown, now],
  );
  const first = offlinePage || data?.pages[0];
  const firstPage = useMemo(() => {
    const rails = Object.entries(first?.rails ?? {}).map(([name, cards]) => [name, current(cards)]);
    return first && { ...first, rails: Object.fromEntries(rails), similar: current(first.similar) };
  }, [first, current]);
  const items = useMemo(
    () =>
      current(
        offlinePage
          ? offlinePage.items
          : uniqueById(data?.pages.flatMap((page) => page.items) ?? []),
      ),
    [offlinePage, data, current],
  );

  return {
    firstPage,
    items,
    isOffline,
    isSlow: isSlow && !isOffline,
    isFromPhone: Boolean(offlinePage),
    fetchedAt: offlinePage ? undefined : result.dataUpdatedAt,
    isOutdated: isPlaceholderData && !needsCache,
    hasFailed: !firstPage && (isOffline || result.isError),
    refresh: result.refetch,
    nextPage: offlinePage ? null : nextPage,
  };
}

/** `query` must be memoised. */
export const useFeed = (query, now) => usePages('/feed', 'feed', query, now);

/** `query` must be memoised. Old results stay until new ones arrive. */
export const useSearch = (query, now, enabled) =>
  usePages('/experiences', 'search', query, now, {
    enabled,
    placeholderData: keepPreviousData,
    gcTime: HOUR_MS,
  });

/** A call with one reply. Offline, the cards at hand answer it. `query` must be memoised. */
function useReply(path, call, query, now, options) {
  const result = useQuery({
    queryKey: [path, query],
    queryFn: () => fetchWithHides(path, query),
    ...options,
  });
  const isOffline = useIsOffline(result);
  const { hides } = useHides();
  const { data, isPlaceholderData, isStale } = result;
  const needsCache =
    isOffline && options?.enabled !== false && (!data || isPlaceholderData || isStale);
  const reply = useMemo(
    () => (needsCache && answerOffline(call, { ...query, ...hides }, now)) || data,
    [needsCache, call, query, hides, now, data],
  );
  return {
    reply,
    isOffline,
    isOutdated: isPlaceholderData && !needsCache,
    hasFailed: result.isError && !isOffline,
    refresh: result.refetch,
  };
}

export const useTiles = (query, now) => useReply('/browse', 'browse', query, now).reply?.tiles;

export const useMarkers = (query, now, enabled) =>
  useReply('/map', 'map', query, now, {
    enabled,
    placeholderData: keepPreviousData,
    gcTime: 5 * MINUTE_MS,
  });

/** An experience; until it arrives, its card stands in. */
export function useExperience(id) {
  const result = useQuery({
    queryKey: ['detail', id],
    queryFn: () => fetchWithHides(`/experiences/${encodeURIComponent(id)}`),
  });
  const kept = useKeptCardStore((cards) => cards[id]);
  const { isShown } = useHides();
  const isOffline = useIsOffline(result);
  const isGone = result.error?.status === 404 || Boolean(!result.data && kept?.isArchived);
  return {
    experience: isGone
      ? null
      : (result.data ?? kept ?? cachedCards().find((card) => card.id === id)),
    nearby: result.data?.nearby.filter(isShown) ?? [],
    isGone,
    isOffline,
    hasFailed: isOffline || result.isError,
    refresh: result.refetch,
  };
}
