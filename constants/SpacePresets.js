export const PRIVATE_SPACE_ID = 'private';
export const PRIVATE_ICON_NAME = 'eye-off';

export const SPACE_COLORS = [
  { name: 'coral', hex: '#F2545B' },
  { name: 'tangerine', hex: '#F7803C' },
  { name: 'amber', hex: '#F2B01E' },
  { name: 'lime', hex: '#7CB932' },
  { name: 'jade', hex: '#1FAF7A' },
  { name: 'teal', hex: '#12A5B0' },
  { name: 'sky', hex: '#2A9BF0' },
  { name: 'indigo', hex: '#5661F0' },
  { name: 'violet', hex: '#8F55EE' },
  { name: 'orchid', hex: '#CF4FCB' },
  { name: 'rose', hex: '#F0569B' },
  { name: 'slate', hex: '#66758C' }
];

/** Ionicons glyph names. */
export const SPACE_ICON_NAMES = [
  'home',
  'briefcase',
  'leaf',
  'heart',
  'book',
  'school',
  'airplane',
  'cart',
  'game-controller',
  'musical-notes',
  'color-palette',
  'barbell',
  'restaurant',
  'camera',
  'film',
  'paw',
  'wallet',
  'code-slash',
  'newspaper',
  'people',
  'bicycle',
  'flask',
  'construct',
  'planet'
];

export const SPACE_TEXTURES = ['none', 'grain', 'paper', 'dots'];
