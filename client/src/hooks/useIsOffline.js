import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToNetwork = (listener) => onlineManager.subscribe(listener);

/** Whether the phone has no network, or a query's last try did not reach the server. */
export default function useIsOffline({ failureReason, error } = {}) {
  const isOnline = useSyncExternalStore(subscribeToNetwork, () => onlineManager.isOnline());
  const failure = failureReason ?? error;
  return !isOnline || Boolean(failure && !failure.status);
}
