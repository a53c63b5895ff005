import { selectionAsync } from 'expo-haptics';
import { useHeartStore } from '../stores/heartStore';

export default function useHeart(id) {
  const isSaved = useHeartStore((state) => id in state.hearts);
  const toggle = () => {
    useHeartStore.getState().toggle(id);
    selectionAsync().catch(() => {});
  };
  return { isSaved, toggle };
}
