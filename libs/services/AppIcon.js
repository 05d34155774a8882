import { setAlternateAppIcon } from 'expo-alternate-app-icons';

/** The names in app.json; null selects the primary icon. */
const ALTERNATE_ICON_NAMES = { icon1: null, icon2: 'Icon2', icon3: 'Icon3', icon4: 'Icon4' };

export async function setAppIcon(appIcon) {
  await setAlternateAppIcon(ALTERNATE_ICON_NAMES[appIcon]);
}
