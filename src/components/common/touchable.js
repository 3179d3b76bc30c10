import {createContext, useContext} from 'react';
import {Pressable, StyleSheet} from 'react-native';

/** True inside a dragged row, which is still pressed but must not look dimmed. */
export const IsDraggedContext = createContext(false);

/** The base of every control: a role, a required label, and pressed and disabled states. */
export default function Touchable({
  label,
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  const isDragged = useContext(IsDraggedContext);
  if (!label) {
    throw new Error('Touchable requires a non-empty label');
  }
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({pressed}) => [
        style,
        pressed && !isDragged && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.35},
});
