export const SCREEN_MARGIN = 16;
export const MIN_TOUCH_SIZE = 44;
export const ROW_MIN_HEIGHT = 58;
export const BUTTON_HEIGHT = 52;
export const FIELD_HEIGHT = 48;
export const TILE_SIZE = 68;

/** Keeps lists and sheets readable in landscape. */
export const MAX_CONTENT_WIDTH = 560;

export const RADII = { page: 18, group: 20, sheet: 32, capsule: 999 };

export const SHADOWS = {
  card: '0 2px 10px rgba(23, 23, 28, 0.07)',
  floating: '0 6px 20px rgba(23, 23, 28, 0.2)'
};

/** Upper bounds for Dynamic Type. Controls with a fixed size use `control`. */
export const MAX_FONT_SCALES = { content: 2, heading: 1.4, control: 1.25 };

export const SPRING = { stiffness: 420, damping: 38, mass: 1, overshootClamping: true };

/** The `zIndex` of what the Browser screen draws above its pages. */
export const BROWSER_LAYERS = { bar: 1, preview: 2, download: 10, addressEntry: 11 };
