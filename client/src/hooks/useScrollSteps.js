import { useState } from 'react';

/** For a sideways scroller of equal steps: the `current` one, and the `furthest` that has begun to lead. */
export default function useScrollSteps(stepWidth) {
  const [current, setCurrent] = useState(0);
  const [furthest, setFurthest] = useState(0);
  function onScroll({ nativeEvent }) {
    const steps = nativeEvent.contentOffset.x / stepWidth || 0;
    setCurrent(Math.round(steps));
    setFurthest((before) => Math.max(before, Math.ceil(steps)));
  }
  return { current, furthest, scrollProps: { onScroll, scrollEventThrottle: 100 } };
}
