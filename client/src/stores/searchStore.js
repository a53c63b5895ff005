import { create } from 'zustand';

/** `filters` has the API's fields. */
export const useSearchStore = create((set) => ({
  text: '',
  filters: {},
  setText: (text) => set({ text }),
  setFilters: (filters) => set({ filters }),
  startWith: (filters) => set({ text: '', filters }),
}));
