import tinycolor from 'tinycolor2';
import { SPACE_COLORS } from '../../constants/SpacePresets';

function getHueDistance(first, second) {
  const difference = Math.abs(tinycolor(first).toHsl().h - tinycolor(second).toHsl().h);
  return Math.min(difference, 360 - difference);
}

/** Returns the preset whose hue is farthest from the colors of all `spaces`. */
export function getDistinctColor(spaces) {
  const distances = SPACE_COLORS.map(({ hex }) =>
    Math.min(...spaces.map((space) => getHueDistance(hex, space.colorHex)))
  );
  return SPACE_COLORS[distances.indexOf(Math.max(...distances))].hex;
}
