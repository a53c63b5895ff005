import { MINUTE_MS, differsFromSast } from '@local-experiences/domain';
import { startTransition, useEffect, useState } from 'react';

const read = () => ({ now: Date.now(), markZone: differsFromSast(new Date().getTimezoneOffset()) });

/** `{now, markZone}`, renewed as each minute starts so that status lines stay true. */
export default function useClock() {
  const [clock, setClock] = useState(read);
  useEffect(() => {
    // Every card redraws, which in one piece would stall scrolling.
    const renew = () => startTransition(() => setClock(read()));
    const timer = setTimeout(renew, MINUTE_MS - (clock.now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [clock]);
  return clock;
}
