import {useEffect, useMemo} from 'react';
import {DOUBLE_TAP_DELAY_MS} from '../../theme/metrics';

/**
 * Tells a single tap from a double tap across several Pressables. Each calls
 * `handlePressIn`, and passes its action to `handlePress`. This uses presses,
 * not a tap gesture, so that a link inside the text can take the touch first.
 */
export function useSingleTap() {
  const singleTap = useMemo(() => {
    let timer = null;
    let isSecondTap = false;

    function cancelAction() {
      clearTimeout(timer);
      timer = null;
    }

    return {
      cancelAction,
      handlePressIn() {
        isSecondTap = timer !== null;
        cancelAction();
      },
      handlePress(action, delayMs = DOUBLE_TAP_DELAY_MS) {
        if (!isSecondTap) {
          timer = setTimeout(() => {
            timer = null;
            action();
          }, delayMs);
        }
      },
    };
  }, []);

  useEffect(() => singleTap.cancelAction, [singleTap]);
  return singleTap;
}
