import { MINUTE_MS, differsFromSast } from '@local-experiences/domain';
import { useEffect, useState } from 'react';

const read = () => ({ now: Date.now(), markZone: differsFromSast(new Date().getTimezoneOffset()) });

/** `{now, markZone}`, renewed as each minute starts so that status lines stay true. */
export default function useClock() {
  const [clock, setClock] = useState(read);
  useEffect(() => {
    const timer = setTimeout(() => setClock(read()), MINUTE_MS - (clock.now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [clock]);
  return clock;
}
