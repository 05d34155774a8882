import fs from 'node:fs';
import path from 'node:path';
import { APP_ICONS } from '../../constants/SettingOptions';
import { SPACE_COLORS, SPACE_ICON_NAMES, SPACE_TEXTURES } from '../../constants/SpacePresets';
import { classifyLoadError } from '../../libs/domain/LoadError';
import { TRANSLATIONS } from '../../locales';

const SOURCE_DIRECTORIES = ['components', 'hooks', 'libs', 'screens'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const LANGUAGES = Object.keys(TRANSLATIONS);

const resolvePath = (...segments) => path.join(process.cwd(), ...segments);
const readJson = (file) => JSON.parse(fs.readFileSync(resolvePath(file), 'utf8'));
const sortUnique = (values) => [...new Set(values)].sort();
const removePluralSuffix = (key) => key.replace(PLURAL_SUFFIX, '');
const listMatches = (text, pattern) => sortUnique([...text.matchAll(pattern)].map(([, id]) => id));

/** Returns `[dottedKey, text]` for every string of `section`. */
function flattenEntries(section, prefix = '') {
  return Object.entries(section).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`)
  );
}

function readSources(directory) {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .filter((file) => file.endsWith('.js'))
    .map((file) => fs.readFileSync(resolvePath(directory, file), 'utf8'));
}

/** Each substitution of `template` matches one segment of a key. */
function toKeyPattern(template) {
  return new RegExp(`^${template.replaceAll('.', '\\.').replace(/\$\{[^}]+\}/g, '[^.]+')}$`);
}

const getEntries = (language) => flattenEntries(TRANSLATIONS[language].translation);
const listVariables = (text) => listMatches(text, /\{\{(.+?)\}\}/g);

const english = TRANSLATIONS.en.translation;
const englishTexts = Object.fromEntries(getEntries('en'));
const englishKeys = sortUnique(Object.keys(englishTexts).map(removePluralSuffix));
const source = SOURCE_DIRECTORIES.flatMap(readSources).join('\n');
const literalKeys = listMatches(source, /\bt\(\s*'([^']+)'/g);
const keyPatterns = listMatches(source, /\bt\(\s*`([^`]+)`/g).map(toKeyPattern);

describe.each(LANGUAGES)('%s', (language) => {
  test('has exactly the English keys, each plural in all of its own forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => `${removePluralSuffix(key)}_${category}`)
        : key
    );
    expect(sortUnique(getEntries(language).map(([key]) => key))).toEqual(sortUnique(expectedKeys));
  });

  test('interpolates the same variables as English, with the same formats', () => {
    const mismatches = getEntries(language).filter(([key, text]) => {
      const englishText = englishTexts[key.replace(PLURAL_SUFFIX, '_other')] ?? '';
      return listVariables(text).join() !== listVariables(englishText).join();
    });
    expect(mismatches).toEqual([]);
  });

  test('has every permission prompt in the file that app.json names', () => {
    const { locales } = readJson('app.json').expo;
    const listPromptKeys = (file) => Object.keys(readJson(file).ios).sort();
    expect(listPromptKeys(locales[language])).toEqual(listPromptKeys(locales.en));
  });
});

test('English has every literal key that the code uses', () => {
  expect(literalKeys.filter((key) => !englishKeys.includes(key))).toEqual([]);
});

test('English has a key for every key template that the code uses', () => {
  const isMatched = (pattern) => englishKeys.some((key) => pattern.test(key));
  expect(keyPatterns.filter((pattern) => !isMatched(pattern))).toEqual([]);
});

test('the code uses every English key', () => {
  const isUsed = (key) =>
    literalKeys.includes(key) || keyPatterns.some((pattern) => pattern.test(key));
  expect(englishKeys.filter((key) => !isUsed(key))).toEqual([]);
});

test('the code passes only literals and templates as keys, so that these tests see them all', () => {
  expect(listMatches(source, /\b(t\(\s*[^\s'`].*)/g)).toEqual([]);
});

test.each([
  ['spaceColor', SPACE_COLORS.map(({ name }) => name)],
  ['spaceIcon', SPACE_ICON_NAMES],
  ['spaceTexture', SPACE_TEXTURES],
  ['appIcon', APP_ICONS]
])('%s names exactly its presets', (sectionName, presetNames) => {
  expect(sortUnique(Object.keys(english[sectionName]))).toEqual(sortUnique(presetNames));
});

test('loadError has a title and a message for exactly the kinds of load error', () => {
  const classifiedKinds = Array.from({ length: 2000 }, (_, index) =>
    classifyLoadError({ domain: 'NSURLErrorDomain', code: -index })
  );
  const expectedKeys = [...classifiedKinds, 'crashed'].flatMap((kind) => [
    `loadError.${kind}.message`,
    `loadError.${kind}.title`
  ]);
  const keys = englishKeys.filter((key) => /^loadError\.\w+\./.test(key));
  expect(keys).toEqual(sortUnique(expectedKeys));
});

test('refusal and bookmarks.error explain exactly the errors that the rules return', () => {
  const errorExpressions = readSources('libs/domain')
    .join('\n')
    .match(/\{ error: .*/g);
  const expectedErrors = listMatches(errorExpressions.join('\n'), /'(\w+)'/g);
  const errors = Object.keys({ ...english.refusal, ...english.bookmarks.error });
  expect(sortUnique(errors)).toEqual(expectedErrors);
});
