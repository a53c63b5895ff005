import { onlineManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const FIRST_WAIT_MS = 4000;
const LONGEST_WAIT_MS = 120_000;

/** An image's `{source, onError}`. After a failure there is no source until the signal is back, or a doubling wait is over. */
export default function useRetriedUrl(url) {
  const [failures, setFailures] = useState(0);
  const [retries, setRetries] = useState(0);
  useEffect(() => {
    if (failures === retries) return undefined;
    const retry = () => setRetries(failures);
    const timer = setTimeout(retry, Math.min(FIRST_WAIT_MS * 2 ** retries, LONGEST_WAIT_MS));
    const unsubscribe = onlineManager.subscribe((isOnline) => isOnline && retry());
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [failures, retries]);
  return {
    source: failures === retries ? url : undefined,
    onError: () => setFailures(retries + 1),
  };
}
