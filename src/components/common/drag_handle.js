import Bars2Icon from 'react-native-heroicons/outline/Bars2Icon';
import {getAccessibilityActionProps} from './accessibility_actions';
import IconButton from './icon_button';

/** `startDrag` and `moveActions` come from SortableList's `renderRow`. */
export default function DragHandle({label, startDrag, moveActions}) {
  return (
    <IconButton
      icon={Bars2Icon}
      color="textSecondary"
      label={label}
      // The drag must begin before the finger has moved far enough to scroll.
      delayPressIn={0}
      onPressIn={startDrag}
      {...getAccessibilityActionProps(moveActions)}
    />
  );
}
