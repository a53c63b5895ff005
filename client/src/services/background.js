import { keptIds } from '@local-experiences/domain';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { loadKeptCards, storeKeptCards, useKeptCardStore } from '../stores/keptCardStore';
import { currentLibrary, libraryOf, useLibraryStore } from '../stores/libraryStore';
import { refreshKeptCards } from './keptCards';
import { queryClient } from './queryCache';
import { sendQueue, sync } from './sync';

const ignore = () => {};

function catchUp() {
  sync();
  refreshKeptCards();
}

const storeCards = () => storeKeptCards(keptIds(currentLibrary())).catch(ignore);

function followLibrary() {
  let before = currentLibrary();
  return useLibraryStore.subscribe((state, previous) => {
    const library = libraryOf(state);
    const hasChanged = (...lists) => lists.some((list) => library[list] !== before[list]);
    if (state.queue.at(-1) && state.queue.at(-1) !== previous.queue.at(-1)) sendQueue();
    if (hasChanged('hiddenItems', 'hiddenCategories')) queryClient.invalidateQueries();
    if (hasChanged('saves', 'collections', 'hiddenItems')) {
      storeCards();
      refreshKeptCards();
    }
    before = library;
  });
}

/** Keeps the phone and the server in step while the app runs. Returns a function that stops it. */
export function startBackgroundWork() {
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') catchUp();
  });
  const stops = [
    () => appState.remove(),
    onlineManager.subscribe((isOnline) => isOnline && catchUp()),
    followLibrary(),
    useKeptCardStore.subscribe(storeCards),
  ];
  loadKeptCards().catch(ignore).then(catchUp);
  return () => stops.forEach((stop) => stop());
}
