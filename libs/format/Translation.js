import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { TRANSLATIONS } from '../../locales';

const DEFAULT_LANGUAGE = 'en';

/** Creates an i18next instance in the first supported language of `languageTags`. */
export function createTranslator(languageTags) {
  const languages = languageTags.map((tag) => tag.split('-')[0]);
  const translator = createInstance();
  translator.init({
    lng: languages.find((language) => language in TRANSLATIONS) ?? DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: TRANSLATIONS,
    initAsync: false,
    // Values are rendered as React text, never as HTML.
    interpolation: { escapeValue: false }
  });
  return translator;
}
