import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for the sheets, screen transitions and storage writes that an event started. */
export async function waitUntilIdle() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await waitUntilIdle();
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Presses the buttons with these `names`, one after the other. */
export async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

export async function longPressButton(name) {
  fireEvent(getButton(name), 'longPress');
  await waitUntilIdle();
}

export async function performAccessibilityAction(name, actionName) {
  fireEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await waitUntilIdle();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await waitUntilIdle();
}
