import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onChangeElsewhere } from '../services/otherTabs';
import { showNotice } from './noticeStore';

/** `problem` is 'newer' or 'unreadable' once a store cannot be opened. The app then writes nothing. */
export const useStorageStatus = create(() => ({ problem: null, opened: [] }));

const storage = {
  getItem: (name) => AsyncStorage.getItem(name),
  setItem: (name, value) =>
    AsyncStorage.setItem(name, value).catch(() =>
      showNotice("This phone's storage is full, so that change may not be kept"),
    ),
};

class NewerFormatError extends Error {}

/**
 * A store kept on the phone under its own key, apart from the query cache.
 * Its format's version is one more than its number of `upgrades`, each of which takes the state a version on.
 */
export function persistedStore(name, initialise, { upgrades = [], ...options } = {}) {
  const version = upgrades.length + 1;
  const store = create(
    persist(initialise, {
      ...options,
      name,
      version,
      storage: createJSONStorage(() => storage),
      migrate(stored, storedVersion) {
        if (storedVersion > version) throw new NewerFormatError();
        return upgrades.slice(storedVersion - 1).reduce((state, upgrade) => upgrade(state), stored);
      },
      onRehydrateStorage: () => (state, error) => {
        if (error)
          useStorageStatus.setState({
            problem: error instanceof NewerFormatError ? 'newer' : 'unreadable',
          });
        useStorageStatus.setState(({ opened }) => ({ opened: [...new Set([...opened, name])] }));
      },
    }),
  );
  onChangeElsewhere(name, store.persist.rehydrate);
  return store;
}
