import { Keyboard } from 'react-native';

/** iOS sends keyboardWillShow again when a visible keyboard changes height. */
export function subscribeToHeight(listener) {
  const subscriptions = [
    Keyboard.addListener('keyboardWillShow', ({ endCoordinates, duration }) =>
      listener({ height: endCoordinates.height, duration })
    ),
    Keyboard.addListener('keyboardWillHide', ({ duration }) => listener({ height: 0, duration }))
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
