import { screen, within } from '@testing-library/react-native';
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

export function getRadios(groupLabel) {
  return within(screen.getByLabelText(groupLabel)).getAllByRole('radio');
}
