import {createContext, useContext, useMemo} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';

/** A shared value that is true while the current touch must not turn the page. */
export const SwipeExclusionContext = createContext(null);

/** Wraps a control that drags sideways inside the Pager, such as a seek bar or the tray. */
export default function SwipeExclusionZone({style, children}) {
  const isSwipeExcluded = useContext(SwipeExclusionContext);
  const touchObserver = useMemo(
    () =>
      Gesture.Manual().onTouchesDown((event, stateManager) => {
        isSwipeExcluded.value = true;
        stateManager.fail();
      }),
    [isSwipeExcluded],
  );
  return (
    <GestureDetector gesture={touchObserver}>
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
