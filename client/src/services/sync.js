/** Sends the queue in order, one change at a time, and then fetches the member's library. */
import {
  acceptChange,
  dropChanges,
  takeServerLibrary,
  useLibraryStore,
} from '../stores/libraryStore';
import { callApi, isRetryable } from './api';
import { asMember } from './memberCall';
import { reportRefusal, sendChange } from './sendChange';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

let running = null;
let wantsLibrary = false;
let failures = 0;
let retryTimer;

const memberId = () => useLibraryStore.getState().profile?.id;

/** One request. Its outcome is ignored if someone else has signed in meanwhile. */
async function step() {
  const id = memberId();
  const [change] = useLibraryStore.getState().queue;
  if (!change) wantsLibrary = false;
  try {
    const reply = await asMember((token) =>
      change ? sendChange(change, token) : callApi('GET', '/me?cards=false', { token }),
    );
    if (memberId() !== id) return;
    if (change) acceptChange(change);
    else takeServerLibrary(reply);
  } catch (error) {
    if (memberId() !== id) return;
    if (!change || !isRetryable(error)) wantsLibrary = true;
    if (!change || isRetryable(error)) throw error;
    dropChanges(({ changeId }) => changeId === change.changeId);
    reportRefusal(change, error);
  }
}

const hasWork = () => memberId() && (wantsLibrary || useLibraryStore.getState().queue.length > 0);

async function run() {
  clearTimeout(retryTimer);
  try {
    while (hasWork()) await step();
    failures = 0;
    return true;
  } catch {
    // Jitter keeps every phone from returning at once after an outage.
    const waitMs =
      Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++) * (0.5 + Math.random() / 2);
    retryTimer = setTimeout(sendQueue, waitMs);
    return false;
  } finally {
    running = null;
  }
}

/** Resolves to whether all went through. If not, it tries again by itself. */
export function sendQueue() {
  running ??= Promise.resolve().then(run);
  return running;
}

/** Sends the queue, and takes in what other phones have done. */
export function sync() {
  wantsLibrary = true;
  return sendQueue();
}
