import { persistedStore } from './persistedStore';

const MOST_RECENT_SEARCHES = 5;

/** `filters` has the API's fields. Only the recent searches outlive a restart. */
export const useSearchStore = persistedStore(
  'search',
  (set) => ({
    text: '',
    filters: {},
    recentSearches: [],
    setText: (text) => set({ text }),
    setFilters: (filters) => set({ filters }),
    startWith: (filters) => set({ text: '', filters }),
    forget: () => set({ text: '', recentSearches: [] }),
    remember: () =>
      set(({ text, recentSearches }) => ({
        recentSearches: [...new Set([text.trim(), ...recentSearches])]
          .filter(Boolean)
          .slice(0, MOST_RECENT_SEARCHES),
      })),
  }),
  { partialize: ({ recentSearches }) => ({ recentSearches }) },
);
