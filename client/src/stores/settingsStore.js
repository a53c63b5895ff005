import { persistedStore } from './persistedStore';

export const useSettingsStore = persistedStore('settings', (set) => ({
  isSavingData: false,
  setSavingData: (isSavingData) => set({ isSavingData }),
}));
