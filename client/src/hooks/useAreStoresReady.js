import { useSyncExternalStore } from 'react';
import { useHeartStore } from '../stores/heartStore';
import { usePlaceStore } from '../stores/placeStore';

const useHydrated = ({ persist }) =>
  useSyncExternalStore(persist.onFinishHydration, persist.hasHydrated);

export default function useAreStoresReady() {
  return [useHydrated(usePlaceStore), useHydrated(useHeartStore)].every(Boolean);
}
