import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {MINUTE_MS} from '../../utils/timestamps';

/** Returns the time in epoch milliseconds, updated at each full minute and on foregrounding. */
export function useCurrentTime() {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    let timer;
    function updateTime() {
      const timeMs = Date.now();
      setNowMs(timeMs);
      clearTimeout(timer);
      timer = setTimeout(updateTime, MINUTE_MS - (timeMs % MINUTE_MS));
    }
    updateTime();
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return nowMs;
}
