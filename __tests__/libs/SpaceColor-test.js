import { SPACE_COLORS } from '../../constants/SpacePresets';
import { getDistinctColor } from '../../libs/domain/SpaceColor';

test('the default color after Coral is Teal, not its neighbor Tangerine', () => {
  expect(getDistinctColor([{ colorHex: '#F2545B' }])).toBe('#12A5B0');
});

test('every preset is used before one repeats', () => {
  const spaces = [];
  while (spaces.length < SPACE_COLORS.length) spaces.push({ colorHex: getDistinctColor(spaces) });
  expect(new Set(spaces.map((space) => space.colorHex)).size).toBe(SPACE_COLORS.length);
});
