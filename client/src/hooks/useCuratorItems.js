import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { toQuery } from '../services/api';
import { callAsMember } from '../services/memberCall';
import { editsOf, useEditStore } from '../stores/editStore';
import { useLibraryStore } from '../stores/libraryStore';
import useIsOffline from './useIsOffline';
import useNextPage from './useNextPage';

const NO_PAGES = [];

/** The curator's items on the server, and their edits that are still on the phone. */
export default function useCuratorItems(status, q) {
  const { profile, queue } = useLibraryStore();
  const edits = useEditStore((state) => editsOf(profile?.id, state));
  const result = useInfiniteQuery({
    queryKey: ['curator', 'list', status, q],
    queryFn: ({ pageParam }) =>
      callAsMember('GET', `/curator/experiences?${toQuery({ status, q, cursor: pageParam })}`),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: Boolean(profile),
  });
  const isOffline = useIsOffline(result);
  return {
    items: (result.data?.pages ?? NO_PAGES)
      .flatMap((page) => page.items)
      .filter(({ id }) => !edits[id]),
    edits: Object.entries(edits).map(([id, edit]) => ({
      ...edit,
      id,
      isQueued: queue.some((change) => change.id === id),
    })),
    isLoaded: Boolean(result.data),
    isRefused: !profile?.isCurator || result.error?.status === 403,
    isOffline,
    hasFailed: isOffline || result.isError,
    refresh: result.refetch,
    nextPage: useNextPage(result),
  };
}
