import { useMemo } from 'react';
import { usePlaceStore } from '../stores/placeStore';
import { useSearchStore } from '../stores/searchStore';

/** Search's text and filters at the active location, as the API's fields. The map shares them. */
export default function useSearchQuery() {
  const { lat, lng } = usePlaceStore((state) => state.location);
  const { text, filters } = useSearchStore();
  const q = text.trim();
  return useMemo(() => ({ lat, lng, q, ...filters }), [lat, lng, q, filters]);
}
