import { DEFAULT_RADIUS_KM } from '@local-experiences/domain';
import { persistedStore } from './persistedStore';

const MOST_RECENT_TOWNS = 4;

/** `location` is `{mode: 'gps' | 'manual', name, lat, lng}`. A null `radiusKm` is "Anywhere". */
export const usePlaceStore = persistedStore('place', (set) => ({
  location: null,
  recentTowns: [],
  radiusKm: DEFAULT_RADIUS_KM,
  setRadius: (radiusKm) => set({ radiusKm }),
  setFix: (fix) => set({ location: { mode: 'gps', ...fix } }),
  chooseTown: ({ name, lat, lng }) =>
    set(({ recentTowns }) => ({
      location: { mode: 'manual', name, lat, lng },
      recentTowns: [{ name, lat, lng }, ...recentTowns.filter((town) => town.name !== name)].slice(
        0,
        MOST_RECENT_TOWNS,
      ),
    })),
}));
