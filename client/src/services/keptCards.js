import { MEMBER_LIMITS, keptIds } from '@local-experiences/domain';
import { keepCards, useKeptCardStore } from '../stores/keptCardStore';
import { currentLibrary } from '../stores/libraryStore';
import { fetchFromApi } from './api';

/** A card taken from a list lacks the details that reading it offline needs. */
const isWhole = (card) => Boolean(card?.photos);

/** Fetches the library's cards that the phone lacks, or with `all` every one. Failing leaves what it has. */
export async function refreshKeptCards({ all } = {}) {
  const kept = useKeptCardStore.getState();
  const ids = keptIds(currentLibrary()).filter((id) => all || !isWhole(kept[id]));
  try {
    for (let at = 0; at < ids.length; at += MEMBER_LIMITS.cardsInCall) {
      const batch = ids.slice(at, at + MEMBER_LIMITS.cardsInCall);
      const { cards } = await fetchFromApi('/cards', { id: batch });
      const withdrawn = batch
        .filter((id) => !cards.some((card) => card.id === id))
        .map((id) => ({ title: 'Removed listing', photos: [], ...kept[id], id, isArchived: true }));
      keepCards([...cards, ...withdrawn]);
    }
    return true;
  } catch {
    return false;
  }
}
