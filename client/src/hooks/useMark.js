import { selectionAsync } from 'expo-haptics';
import { keepCard } from '../stores/keptCardStore';
import { setMark, useLibrary } from '../stores/libraryStore';

/** A card's heart ('saves') or thumbs-up ('thumbs'). */
export default function useMark(list, card) {
  const isOn = useLibrary((library) => library[list].includes(card.id));
  const toggle = () => {
    if (list === 'saves') keepCard(card);
    if (setMark(list, card.id, !isOn)) selectionAsync().catch(() => {});
  };
  return { isOn, toggle };
}
