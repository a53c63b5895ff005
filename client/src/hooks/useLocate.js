import { metresBetween, nameOfFix } from '@local-experiences/domain';
import { isInSouthAfrica } from '@local-experiences/domain/outline';
import { useMutation } from '@tanstack/react-query';
import { currentFix, mayLocate } from '../services/gps';
import { usePlaceStore } from '../stores/placeStore';

// A fix this close to the last one is drift, and must not reshuffle the list.
const DRIFT_M = 100;

/** Moves to the phone's position. Gives null, or why not: 'denied', 'noFix' or 'abroad'. */
async function locate({ ask = true } = {}) {
  const before = usePlaceStore.getState().location;
  if (!(await mayLocate({ ask }))) return 'denied';
  const fix = await currentFix();
  if (!fix) return 'noFix';
  if (!isInSouthAfrica(fix)) return 'abroad';

  const { location, setFix } = usePlaceStore.getState();
  const isDrift = location?.mode === 'gps' && metresBetween(location, fix) < DRIFT_M;
  // A town chosen during the wait stays.
  if (location === before && !isDrift) setFix({ ...fix, name: nameOfFix(fix) });
  return null;
}

export default function useLocate() {
  const { mutate, isPending } = useMutation({ mutationFn: locate, networkMode: 'always' });
  return { locate: mutate, isLocating: isPending };
}
