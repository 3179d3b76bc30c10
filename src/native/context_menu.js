import {MenuView} from '@react-native-menu/menu';
import {Platform, View} from 'react-native';

// Fabric sends a missing imageColor as 0, which is transparent.
function getIosAppearance(
  {symbol, isDestructive = false, isDisabled = false},
  color,
) {
  return {
    image: symbol,
    imageColor: color,
    attributes: {destructive: isDestructive, disabled: isDisabled},
  };
}

// The `destructive` attribute would paint the title #FF0000, which has too little contrast.
function getAndroidAppearance({isDisabled = false}, color) {
  return {titleColor: color, attributes: {disabled: isDisabled}};
}

function toMenuAction(action, index, color) {
  const {title, isChecked} = action;
  const getAppearance =
    Platform.OS === 'ios' ? getIosAppearance : getAndroidAppearance;
  return {
    id: String(index),
    title,
    ...getAppearance(action, color),
    // Android draws a checkbox for any `state`.
    ...(isChecked !== undefined && {state: isChecked ? 'on' : 'off'}),
  };
}

/** VoiceOver focuses the MenuView and TalkBack focuses its child, so both have the label. */
export default function ContextMenu({
  label,
  actions,
  textColor,
  destructiveColor,
  children,
}) {
  return (
    <MenuView
      {...(Platform.OS === 'ios' && {
        accessibilityRole: 'button',
        accessibilityLabel: label,
      })}
      isAnchoredToRight
      actions={actions.map((action, index) =>
        toMenuAction(
          action,
          index,
          action.isDestructive ? destructiveColor : textColor,
        ),
      )}
      onPressAction={({nativeEvent}) =>
        actions[Number(nativeEvent.event)].onPress()
      }>
      <View accessible role="button" aria-label={label}>
        {children}
      </View>
    </MenuView>
  );
}
