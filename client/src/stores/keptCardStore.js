/** The cards of what a library names, by id, for reading offline. Each has its own key, as Android limits a value's size. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';

const KEY_START = 'card:';

// About 2.5 MB of the 6 MB that Android gives an app's storage. The rest are fetched when wanted.
const MOST_STORED = 2000;

export const useKeptCardStore = create(() => ({}));

let stored = {};

export async function loadKeptCards() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_START));
  const cards = (await AsyncStorage.multiGet(keys)).map(([, json]) => JSON.parse(json));
  stored = Object.fromEntries(cards.map((card) => [card.id, card]));
  useKeptCardStore.setState({ ...stored, ...useKeptCardStore.getState() });
}

export function keepCards(cards) {
  const kept = useKeptCardStore.getState();
  useKeptCardStore.setState(
    Object.fromEntries(cards.map((card) => [card.id, replaceEqualDeep(kept[card.id], card)])),
  );
}

/** Makes the storage hold the cards for the first of `ids`, and no others. */
export async function storeKeptCards(ids) {
  const kept = useKeptCardStore.getState();
  const wanted = ids
    .slice(0, MOST_STORED)
    .map((id) => kept[id])
    .filter(Boolean);
  const before = stored;
  stored = Object.fromEntries(wanted.map((card) => [card.id, card]));
  const gone = Object.keys(before).filter((id) => !stored[id]);
  const changed = wanted.filter((card) => card !== before[card.id]);
  if (gone.length > 0) await AsyncStorage.multiRemove(gone.map((id) => KEY_START + id));
  if (changed.length > 0)
    await AsyncStorage.multiSet(changed.map((card) => [KEY_START + card.id, JSON.stringify(card)]));
}

/** Keeps a card from a list or Detail until the whole one is fetched. */
export function keepCard({ nearby, distanceM, ...card }) {
  if (!useKeptCardStore.getState()[card.id]) keepCards([card]);
}
