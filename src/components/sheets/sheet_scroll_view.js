import {createContext, useContext, useMemo} from 'react';
import {View} from 'react-native';
import {useScrollHandlers} from 'react-native-actions-sheet';
import {
  Gesture,
  GestureDetector,
  ScrollView,
} from 'react-native-gesture-handler';

/** The ref of the pan gesture that drags the enclosing sheet. */
const SheetPanContext = createContext(null);

/** The ScrollView of a Sheet. Unlike the library's, it supports DragExclusionZone. */
export default function SheetScrollView(scrollViewProps) {
  const scrollHandlers = useScrollHandlers();
  const [sheetPanRef] = scrollHandlers.simultaneousHandlers;
  return (
    <SheetPanContext value={sheetPanRef}>
      <ScrollView {...scrollViewProps} {...scrollHandlers} bounces={false} />
    </SheetPanContext>
  );
}

/**
 * Wraps a native control that drags vertically, such as the iOS time picker.
 * The sheet's pan gesture activates sooner, and would otherwise take the touch.
 */
export function DragExclusionZone({children}) {
  const sheetPanRef = useContext(SheetPanContext);
  const gesture = useMemo(
    () => Gesture.Native().blocksExternalGesture(sheetPanRef),
    [sheetPanRef],
  );
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
