/** Returns the props that offer `actions`, each `{label, onPress}`, to a screen reader. */
export function getAccessibilityActionProps(actions) {
  return {
    accessibilityActions: actions.map(({label}) => ({name: label, label})),
    onAccessibilityAction({nativeEvent}) {
      actions.find(({label}) => label === nativeEvent.actionName)?.onPress();
    },
  };
}
