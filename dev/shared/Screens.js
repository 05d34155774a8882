/** Portrait sizes in points. `topInset` is also the height of the status bar. */
const SCREENS = {
  small: { width: 375, height: 667, topInset: 20, keyboardHeight: 260, hasHomeButton: true },
  standard: { width: 393, height: 852, topInset: 59, keyboardHeight: 336, hasHomeButton: false },
  large: { width: 440, height: 956, topInset: 62, keyboardHeight: 346, hasHomeButton: false }
};

/** Returns the size, safe area insets and keyboard height of `device`, a key of SCREENS. */
function getScreen(device = 'standard', isLandscape = false) {
  if (!Object.hasOwn(SCREENS, device)) {
    throw new Error(`device must be one of ${Object.keys(SCREENS).join(', ')}; got "${device}"`);
  }
  const { width, height, topInset, keyboardHeight, hasHomeButton } = SCREENS[device];
  if (!isLandscape) {
    const insets = { top: topInset, right: 0, bottom: hasHomeButton ? 0 : 34, left: 0 };
    return { width, height, insets, keyboardHeight, hasHomeButton, isLandscape };
  }
  const sideInset = hasHomeButton ? 0 : topInset;
  const insets = { top: 0, right: sideInset, bottom: hasHomeButton ? 0 : 21, left: sideInset };
  return { width: height, height: width, insets, keyboardHeight: 208, hasHomeButton, isLandscape };
}

module.exports = { getScreen };
