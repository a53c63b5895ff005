import { MINUTE_MS } from '@local-experiences/domain';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

const LONG_ABSENCE_MS = 10 * MINUTE_MS;

/** Runs a memoised function now, and on each return to the app after more than a glance at another. */
export default function useOnOpening(run) {
  useEffect(() => {
    let leftAt = Infinity;
    run();
    return focusManager.subscribe((isFocused) => {
      if (isFocused && Date.now() - leftAt > LONG_ABSENCE_MS) run();
      leftAt = isFocused ? Infinity : Date.now();
    });
  }, [run]);
}
