import { useEffect } from 'react';
import { startBackgroundWork } from '../services/background';
import { useEditStore } from '../stores/editStore';
import { useLibraryStore } from '../stores/libraryStore';
import { useStorageStatus } from '../stores/persistedStore';
import { usePlaceStore } from '../stores/placeStore';
import { useSearchStore } from '../stores/searchStore';
import { useSettingsStore } from '../stores/settingsStore';

// A store starts to open when it is first used, so each is used here.
const STORES = [useEditStore, useLibraryStore, usePlaceStore, useSearchStore, useSettingsStore];

/** `{isReady, problem}`. Once the phone's stores have opened, syncing starts. */
export default function useStartUp() {
  const { problem, opened } = useStorageStatus();
  const isReady = opened.length === STORES.length && !problem;
  useEffect(() => (isReady ? startBackgroundWork() : undefined), [isReady]);
  return { isReady, problem };
}
