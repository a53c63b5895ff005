/**
 * What the person keeps. A guest's changes go straight into `base`. A member's `base` is what the
 * server has accepted, and `queue` what it has yet to, so dropping a refused change undoes it.
 * After a 401 `profile` is null but `ownerId` stays, and so does the data.
 * `parked` holds such data, by owner, while someone else is signed in, and under `guest` what the server would not merge.
 */
import { EMPTY_LIBRARY, applyChange, changeProblem } from '@local-experiences/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { showNotice } from './noticeStore';
import { persistedStore } from './persistedStore';

const GUEST = { ownerId: null, profile: null, base: EMPTY_LIBRARY, queue: [], choseTheme: false };

// The server skips a change whose id it has seen: a run of the app, and a number that rises within it.
const RUN_ID = randomUUID();
let changesInRun = 0;
const stamped = (change) => ({ ...change, changeId: `${RUN_ID}.${++changesInRun}` });

/** Version 1 had only a guest's hearts, as `{id: savedAt}`. */
const fromHearts = ({ hearts }) => ({
  base: { ...EMPTY_LIBRARY, saves: Object.keys(hearts).sort((a, b) => hearts[a] - hearts[b]) },
});

export const useLibraryStore = persistedStore('hearts', () => ({ ...GUEST, parked: {} }), {
  upgrades: [fromHearts],
});
const { getState, setState } = useLibraryStore;

let latest = {};

/** The library as it shows, with waiting changes applied. Parts that have not changed keep their identity. */
export function libraryOf({ base, queue }) {
  if (latest.base !== base || latest.queue !== queue)
    latest = {
      base,
      queue,
      library: replaceEqualDeep(latest.library, queue.reduce(applyChange, base)),
    };
  return latest.library;
}

export const currentLibrary = () => libraryOf(getState());
export const useLibrary = (select) => useLibraryStore((state) => select(libraryOf(state)));

/** Makes a change at once. Returns false, and says why, when it would pass a limit. */
export function changeLibrary(change) {
  const problem = changeProblem(currentLibrary(), change);
  if (problem) showNotice(problem);
  else if (getState().ownerId) setState(({ queue }) => ({ queue: [...queue, stamped(change)] }));
  else
    setState(({ base, choseTheme }) => ({
      base: applyChange(base, change),
      choseTheme: choseTheme || change.type === 'theme',
    }));
  return !problem;
}

export const setMark = (list, value, isOn) => changeLibrary({ type: 'mark', list, value, isOn });

export const acceptChange = (change) =>
  setState(({ base, queue }) => ({
    base: applyChange(base, change),
    queue: queue.filter(({ changeId }) => changeId !== change.changeId),
  }));

export const dropChanges = (isDropped) =>
  setState(({ queue }) => ({ queue: queue.filter((change, at) => !isDropped(change, at)) }));

export function takeServerLibrary({
  profile,
  saves,
  thumbs,
  hiddenItems,
  hiddenCategories,
  collections,
}) {
  setState({
    profile,
    base: {
      saves,
      thumbs,
      hiddenItems,
      hiddenCategories,
      collections: collections.map(({ id, name, shareToken, experienceIds }) => ({
        id,
        name,
        shareToken,
        experienceIds,
      })),
      theme: profile.theme,
    },
  });
}

/** The changes that carry what a guest made into an account. */
function guestChanges({ saves, hiddenItems, hiddenCategories, collections, theme }, choseTheme) {
  const additions = { saves, hiddenItems, hiddenCategories, collections };
  const hasAny = Object.values(additions).some((list) => list.length > 0);
  return [
    hasAny && { type: 'merge', additions, isFromGuest: true },
    choseTheme && { type: 'theme', theme },
  ]
    .filter(Boolean)
    .map(stamped);
}

export function becomeMember(profile) {
  const { ownerId, base, queue, parked, choseTheme } = getState();
  const { [profile.id]: own, ...others } = ownerId
    ? { ...parked, [ownerId]: { base, queue } }
    : parked;
  setState({
    ownerId: profile.id,
    profile,
    base: own?.base ?? { ...EMPTY_LIBRARY, theme: profile.theme },
    queue: [...(own?.queue ?? []), ...(ownerId ? [] : guestChanges(base, choseTheme))],
    parked: others,
  });
}

export const expireSession = () => setState({ profile: null });

export const parkGuestData = (additions) =>
  setState(({ parked }) => ({ parked: { ...parked, guest: additions } }));

export function becomeGuest() {
  const { guest, ...parked } = getState().parked;
  setState({
    ...GUEST,
    base: { ...EMPTY_LIBRARY, ...guest, theme: currentLibrary().theme },
    parked,
  });
}
