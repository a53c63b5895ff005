import { MINUTE_MS } from '@local-experiences/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { refreshKeptCards } from '../services/keptCards';
import { sync } from '../services/sync';
import { useKeptCardStore } from '../stores/keptCardStore';
import { usePlaceStore } from '../stores/placeStore';
import { measuredFrom } from '../utils/cards';
import useIsOffline from './useIsOffline';

const REFRESH_AFTER_MS = 10 * MINUTE_MS;

/** The cards for a library's `ids`, measured from the active location. One not yet fetched `isMissing`. */
export default function useKeptCards(ids) {
  const kept = useKeptCardStore();
  const location = usePlaceStore((state) => state.location);
  const result = useQuery({
    queryKey: ['keptCards'],
    queryFn: async () =>
      (await refreshKeptCards({ all: true })) ||
      Promise.reject(new Error('The cards were not refreshed')),
    staleTime: REFRESH_AFTER_MS,
    subscribed: useIsFocused(),
  });
  const cards = useMemo(
    () =>
      ids.map((id) =>
        kept[id]
          ? measuredFrom(location, kept[id])
          : { id, title: 'Not on this phone yet', isMissing: true },
      ),
    [ids, kept, location],
  );
  return {
    cards,
    isOffline: useIsOffline(result),
    refresh: () => sync().then(() => result.refetch()),
  };
}
