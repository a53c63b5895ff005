import { useEffect, useRef } from 'react';

/**
 * An infinite query's next page, as `{isLoading, hasFailed, load}`, or null without one. A list asks
 * only once as its end nears, so a page that could not be had then is fetched when it can be.
 */
export default function useNextPage(result) {
  const { data, isPlaceholderData, isFetching, isPaused, isError, fetchNextPage } = result;
  const cursor = !isPlaceholderData && data?.pages.at(-1).nextCursor;
  const wantedCursor = useRef(null);
  const hasFailed = isError || isPaused;
  useEffect(() => {
    if (cursor && cursor === wantedCursor.current && !isFetching && !hasFailed) fetchNextPage();
  }, [cursor, isFetching, hasFailed, fetchNextPage]);

  function load() {
    wantedCursor.current = cursor;
    if (!isFetching) fetchNextPage();
  }
  return cursor ? { isLoading: isFetching, hasFailed, load } : null;
}
