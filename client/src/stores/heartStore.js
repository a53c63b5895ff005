import { persistedStore } from './persistedStore';

/** `hearts` maps an experience's id to when it was saved. */
export const useHeartStore = persistedStore('hearts', (set) => ({
  hearts: {},
  toggle: (id) =>
    set(({ hearts: { [id]: savedAt, ...others } }) => ({
      hearts: savedAt ? others : { ...others, [id]: Date.now() },
    })),
}));
