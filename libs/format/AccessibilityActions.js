/** The props that offer each `{ label, onPress }` of `actions` as a VoiceOver action. */
export function getAccessibilityActionProps(actions) {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
  };
}
