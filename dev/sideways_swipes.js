// After a sideways swipe that scrolls nothing, Chromium still runs a fling, and
// drops the next tap to stop it. A swipe whose default is prevented has no fling.

/** react-native-web's class for `overflow-x: auto`. */
const HORIZONTAL_SCROLLER = '[class*=lltvgl]';

let startTouch = null;

window.addEventListener(
  'touchstart',
  event => {
    [startTouch] = event.touches;
  },
  {capture: true},
);

window.addEventListener(
  'touchmove',
  event => {
    const [touch] = event.touches;
    const isSideways =
      Math.abs(touch.clientX - startTouch.clientX) >
      Math.abs(touch.clientY - startTouch.clientY);
    if (
      isSideways &&
      event.cancelable &&
      !event.target.closest(HORIZONTAL_SCROLLER)
    ) {
      event.preventDefault();
    }
  },
  {passive: false},
);
