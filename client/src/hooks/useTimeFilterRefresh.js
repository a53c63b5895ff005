import { MINUTE_MS } from '@local-experiences/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

// Nearly every place opens and closes on the quarter hour.
const QUARTER_MS = 15 * MINUTE_MS;

/** While the screen shows, fetches again the replies to "Open now" and date filters that time has passed by. */
export default function useTimeFilterRefresh(now) {
  const queryClient = useQueryClient();
  const quarterStart = now - (now % QUARTER_MS);
  useFocusEffect(
    useCallback(() => {
      queryClient.invalidateQueries({
        predicate: ({ queryKey: [, query], state }) =>
          Boolean(state.data && (query?.openNow || query?.date || query?.from)) &&
          state.dataUpdatedAt < quarterStart,
      });
    }, [queryClient, quarterStart]),
  );
}
