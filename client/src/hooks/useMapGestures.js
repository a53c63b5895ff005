import { useRef, useState } from 'react';
import { movedCamera } from '../utils/mapCamera';

const DRAG_STARTS_AT = 4;
const KEY_MOVES = {
  ArrowLeft: { dx: 80 },
  ArrowRight: { dx: -80 },
  ArrowUp: { dy: 80 },
  ArrowDown: { dy: -80 },
  '+': { zoomBy: 1 },
  '-': { zoomBy: -1 },
};

/** Where the fingers are, and how far apart. */
function gripOf({ nativeEvent: { touches } }) {
  const [first, second = first] = touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
    fingers: touches.length,
  };
}

/**
 * Drag, pinch, wheel and arrow keys: `{shown, handlers}`. `shown` is the camera to draw, which
 * follows a gesture; `onMove` is called once that ends.
 */
export default function useMapGestures(camera, onMove) {
  const [dragged, setDragged] = useState(null);
  const gesture = useRef({});

  function handleTouchMove(event) {
    const { grip: last, camera: before = camera } = gesture.current;
    const grip = gripOf(event);
    const move = last?.fingers === grip.fingers && {
      dx: grip.x - last.x,
      dy: grip.y - last.y,
      zoomBy: grip.spread && last.spread ? Math.log2(grip.spread / last.spread) : 0,
    };
    gesture.current = { grip, camera: movedCamera(before, move || {}) };
    setDragged(gesture.current.camera);
  }
  function handleRelease() {
    if (gesture.current.camera) onMove(gesture.current.camera);
    gesture.current = {};
    setDragged(null);
  }
  function hasLeftStart(event) {
    const { grip: start } = gesture.current;
    const { x, y } = gripOf(event);
    return Boolean(start) && Math.hypot(x - start.x, y - start.y) > DRAG_STARTS_AT;
  }

  const handlers = {
    onStartShouldSetResponderCapture(event) {
      gesture.current.grip = gripOf(event);
      return false;
    },
    onStartShouldSetResponder: () => true,
    // A drag that starts on a marker moves the map.
    onMoveShouldSetResponderCapture: hasLeftStart,
    onResponderTerminationRequest: () => false,
    onResponderMove: handleTouchMove,
    onResponderRelease: handleRelease,
    onResponderTerminate: handleRelease,
    onWheel: ({ deltaY }) => onMove(movedCamera(camera, { zoomBy: -deltaY / 200 })),
    onKeyDown: ({ key }) => KEY_MOVES[key] && onMove(movedCamera(camera, KEY_MOVES[key])),
  };
  return { shown: dragged ?? camera, handlers };
}
