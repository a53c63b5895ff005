import { DISCOVERY_LIMITS } from '@local-experiences/domain';
import { useMemo } from 'react';
import { useLibrary } from '../stores/libraryStore';

/** The hides as the API's fields. */
export const toHides = ({ hiddenItems, hiddenCategories }) => ({
  hideId: hiddenItems.slice(-DISCOVERY_LIMITS.hiddenItems),
  hideCategory: hiddenCategories,
});

/** `{hides, isShown}`. Lists filter what they already have, so that a hide takes effect at once and offline. */
export default function useHides() {
  const hiddenItems = useLibrary((library) => library.hiddenItems);
  const hiddenCategories = useLibrary((library) => library.hiddenCategories);
  return useMemo(() => {
    const ids = new Set(hiddenItems);
    return {
      hides: toHides({ hiddenItems, hiddenCategories }),
      isShown: ({ id, category }) => !ids.has(id) && !hiddenCategories.includes(category),
    };
  }, [hiddenItems, hiddenCategories]);
}
