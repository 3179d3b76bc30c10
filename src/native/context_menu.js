import {MenuView} from '@react-native-menu/menu';
import {useRef} from 'react';
import {Platform, useColorScheme, View} from 'react-native';

const ACTIVATE_ACTIONS = [{name: 'activate'}];

function toMenuAction(
  {title, symbol, isDestructive = false, isDisabled = false, isChecked},
  index,
  imageColor,
) {
  return {
    id: String(index),
    title,
    attributes: {destructive: isDestructive, disabled: isDisabled},
    ...(isChecked !== undefined && {state: isChecked ? 'on' : 'off'}),
    // Android would look `image` up as a drawable resource.
    ...(Platform.OS === 'ios' && {
      image: symbol,
      imageColor: isDestructive ? 'red' : imageColor,
    }),
  };
}

export default function ContextMenu({label, actions, children}) {
  const menuRef = useRef(null);
  const imageColor = useColorScheme() === 'dark' ? 'white' : 'black';

  // TalkBack sends an action, not the touch that MenuView waits for. `show` exists on Android only.
  const talkBackProps = Platform.OS === 'android' && {
    accessibilityActions: ACTIVATE_ACTIONS,
    onAccessibilityAction: () => menuRef.current.show(),
  };

  return (
    <MenuView
      ref={menuRef}
      isAnchoredToRight
      actions={actions.map((action, index) =>
        toMenuAction(action, index, imageColor),
      )}
      onPressAction={({nativeEvent}) =>
        actions[Number(nativeEvent.event)].onPress()
      }>
      <View accessible role="button" aria-label={label} {...talkBackProps}>
        {children}
      </View>
    </MenuView>
  );
}
