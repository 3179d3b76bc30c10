/**
 * The tick marks the start of a drag. From then until the finger lifts, the
 * browser must not scroll, or it cancels the drag's pointer events.
 */
export function createBrowserHaptics() {
  let isDragging = false;

  window.addEventListener(
    'touchmove',
    event => {
      if (isDragging && event.cancelable) {
        event.preventDefault();
      }
    },
    {passive: false},
  );
  window.addEventListener(
    'pointerdown',
    () => {
      isDragging = false;
    },
    {capture: true},
  );

  return {
    playTick() {
      isDragging = true;
    },
  };
}
