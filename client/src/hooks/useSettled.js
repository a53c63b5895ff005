import { useEffect, useState } from 'react';

/** A value once it has stopped changing for a moment, so that a burst of changes costs one call. */
export default function useSettled(value, delayMs) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setSettled, delayMs, value);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}
