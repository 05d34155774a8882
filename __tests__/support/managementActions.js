import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { buildSpace } from '../../dev/SampleRecords';

export const PERSONAL = buildSpace({ id: 'space-1' });
export const WORK = buildSpace({
  id: 'work',
  name: 'Work',
  iconName: 'briefcase',
  colorHex: '#5661F0'
});
export const GARDEN = buildSpace({
  id: 'garden',
  name: 'Garden',
  iconName: 'leaf',
  colorHex: '#1FAF7A'
});
export const LOCKED_WORK = { ...WORK, requiresAuthentication: true };

// Jest's ScrollView has no native tag, which Reanimated reports whenever a sortable grid mounts.
const { warn } = console;
jest.spyOn(console, 'warn').mockImplementation((message, ...details) => {
  if (!String(message).includes('animatedRef is not initialized')) warn(message, ...details);
});

/** Waits for the sheets, screen transitions and storage writes that an event started. */
export async function waitUntilIdle() {
  await act(() => jest.advanceTimersByTimeAsync(0));
  await act(() => jest.advanceTimersByTimeAsync(600));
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

/** Presses the buttons with these `names`, one after the other. */
export async function pressButtons(...names) {
  for (const name of names) await pressControl('button', name);
}

export async function longPressButton(name) {
  fireEvent(getButton(name), 'longPress');
  await waitUntilIdle();
}

export async function performAccessibilityAction(name, actionName) {
  fireEvent(getButton(name), 'accessibilityAction', { nativeEvent: { actionName } });
  await waitUntilIdle();
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function getRadios(groupLabel) {
  return within(screen.getByLabelText(groupLabel)).getAllByRole('radio');
}
