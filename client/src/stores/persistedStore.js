import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const FORMAT_VERSION = 1;

/** A store kept on the phone under its own key, apart from the query cache. */
export const persistedStore = (name, initialise, options) =>
  create(
    persist(initialise, {
      ...options,
      name,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
    }),
  );
