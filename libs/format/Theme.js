import tinycolor from 'tinycolor2';

const MIN_TEXT_CONTRAST = 4.5;

const SECOND_HUE_ROTATION = -26;

const LIGHT_NEUTRALS = {
  isDark: false,
  onAccent: '#FFFFFF',
  text: '#17171C',
  secondaryText: '#5C5C68',
  danger: '#C9252D',
  separator: 'rgba(23, 23, 28, 0.08)',
  grabber: 'rgba(23, 23, 28, 0.22)',
  scrim: 'rgba(10, 10, 14, 0.52)',
  toast: '#1E1E24',
  onToast: '#FFFFFF'
};

const DARK_NEUTRALS = {
  isDark: true,
  onAccent: '#101014',
  text: '#F4F4F7',
  secondaryText: '#B0B0BC',
  danger: '#FF7B72',
  separator: 'rgba(244, 244, 247, 0.09)',
  grabber: 'rgba(244, 244, 247, 0.28)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  toast: '#3C3C46',
  onToast: '#FFFFFF'
};

const PRIVATE_COLORS = {
  ...DARK_NEUTRALS,
  color: '#4A4A54',
  gradientStart: '#34343B',
  gradientEnd: '#1B1B20',
  background: '#131316',
  surface: '#26262B',
  fill: '#323238',
  accent: '#E4E4EA'
};

function mixColors(first, second, percentage) {
  return tinycolor.mix(first, second, percentage).toHexString();
}

function isReadableOn(color, backgrounds) {
  return backgrounds.every(
    (background) => tinycolor.readability(color, background) >= MIN_TEXT_CONTRAST
  );
}

function mixUntilReadable(color, target, backgrounds) {
  let percentage = 0;
  while (percentage < 100 && !isReadableOn(mixColors(color, target, percentage), backgrounds)) {
    percentage += 2;
  }
  return mixColors(color, target, percentage);
}

function deriveLightColors(color) {
  const fill = mixColors('white', color, 18);
  return {
    ...LIGHT_NEUTRALS,
    color,
    gradientStart: mixColors(color, 'white', 36),
    gradientEnd: mixColors(tinycolor(color).spin(SECOND_HUE_ROTATION), 'white', 52),
    background: mixColors('white', color, 11),
    surface: '#FFFFFF',
    fill,
    accent: mixUntilReadable(color, '#1B1430', [fill])
  };
}

function deriveDarkColors(color) {
  const fill = mixColors('#24242C', color, 14);
  return {
    ...DARK_NEUTRALS,
    color,
    gradientStart: mixColors(color, 'black', 48),
    gradientEnd: mixColors(tinycolor(color).spin(SECOND_HUE_ROTATION), 'black', 60),
    background: mixColors('#0D0D11', color, 12),
    surface: mixColors('#202027', color, 10),
    fill,
    accent: mixUntilReadable(color, 'white', [fill])
  };
}

function createTheme(colors) {
  const gradient = [colors.gradientStart, colors.gradientEnd];
  return {
    ...colors,
    gradientText: mixUntilReadable(colors.secondaryText, colors.text, gradient),
    gradientAccent: mixUntilReadable(colors.accent, colors.text, [colors.gradientEnd]),
    transparentBackground: tinycolor(colors.background).setAlpha(0).toRgbString()
  };
}

const PRIVATE_THEME = createTheme(PRIVATE_COLORS);
const themeCache = new Map();

/** Returns the color tokens for `colorHex`. A null `colorHex` is Private, which is always dark. */
export function getTheme(colorHex, isDark) {
  if (colorHex === null) return PRIVATE_THEME;
  const cacheKey = `${colorHex}:${isDark}`;
  if (!themeCache.has(cacheKey)) {
    const deriveColors = isDark ? deriveDarkColors : deriveLightColors;
    themeCache.set(cacheKey, createTheme(deriveColors(colorHex)));
  }
  return themeCache.get(cacheKey);
}
