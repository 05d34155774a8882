import tinycolor from 'tinycolor2';
import { SPACE_COLORS } from '../../constants/SpacePresets';
import { MONOGRAM_COLORS, MONOGRAM_TEXT_COLOR } from '../../libs/format/SiteMonogram';
import { getTheme } from '../../libs/format/Theme';

const MIN_CONTRAST = 4.5;
const SURFACES = ['background', 'surface', 'fill'];
const GRADIENT = ['gradientStart', 'gradientEnd'];

const BACKGROUNDS_BY_TEXT_TOKEN = {
  text: [...SURFACES, ...GRADIENT],
  gradientText: [...SURFACES, ...GRADIENT],
  gradientAccent: ['background', 'gradientEnd'],
  secondaryText: SURFACES,
  accent: SURFACES,
  danger: ['background', 'surface'],
  onAccent: ['accent', 'danger'],
  onToast: ['toast']
};

const THEMES = [
  ...SPACE_COLORS.flatMap(({ name, hex }) => [
    [`${name}, light`, getTheme(hex, false)],
    [`${name}, dark`, getTheme(hex, true)]
  ]),
  ['Private', getTheme(null, false)]
];

test.each(THEMES)('all text reaches a contrast of 4.5 in %s', (_name, theme) => {
  const lowContrastPairs = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(
    ([text, backgrounds]) =>
      backgrounds
        .filter(
          (background) => tinycolor.readability(theme[text], theme[background]) < MIN_CONTRAST
        )
        .map((background) => `${text} on ${background}`)
  );
  expect(lowContrastPairs).toEqual([]);
});

test.each(THEMES)(
  'a white status bar reaches a contrast of 4.5 over the scrim in %s',
  (_name, theme) => {
    const scrim = tinycolor(theme.scrim);
    const contrasts = GRADIENT.map((token) =>
      tinycolor.readability('white', tinycolor.mix(theme[token], scrim, scrim.getAlpha() * 100))
    );
    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
  }
);

test.each(MONOGRAM_COLORS)('a monogram reaches a contrast of 4.5 on %s', (color) => {
  expect(tinycolor.readability(MONOGRAM_TEXT_COLOR, color)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});

test('Private is dark in light appearance', () => {
  expect(getTheme(null, false).isDark).toBe(true);
});
