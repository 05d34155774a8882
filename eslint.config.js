const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEV_TOOLS = {
  group: ['**/dev/**'],
  message: 'Only tests and benchmarks import dev/.'
};
const SERVICES = {
  group: ['**/services', '**/services/**'],
  message: 'Only index.js imports libs/services. Call useServices() instead.'
};
const DEVICE_PACKAGES = {
  group: [
    '@react-native-async-storage/*',
    'react-native-webview',
    'expo-*',
    '!expo-linear-gradient'
  ],
  message: 'Only libs/services imports device packages.'
};
const ALL_ICON_FONTS = {
  regex: '^@expo/vector-icons(?!/Ionicons$)',
  message: 'Import @expo/vector-icons/Ionicons, so that the bundle holds one icon font.'
};
const USER_INTERFACE = {
  group: ['react', 'react-*', '**/components/**', '**/hooks/**', '**/screens/**'],
  message: 'libs/domain, libs/store and libs/browser do not depend on React.'
};
const STORE = {
  group: ['**/store/**', '**/useBrowserStore', '**/useServices'],
  message: 'libs/domain and components/common use neither the store nor the services.'
};
const NAVIGATION = {
  group: ['@react-navigation/*'],
  message: 'Only screens navigate. Pass a callback instead.'
};

const APP_RESTRICTIONS = [DEV_TOOLS, SERVICES, DEVICE_PACKAGES, ALL_ICON_FONTS];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['ios', 'dist', 'test-results', '**/.expo', '**/.cache', '**/node_modules']),
  expoConfig,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], eqeqeq: 'error' } },
  restrictImports(
    ['App.js', 'AppNavigator.js', 'screens/**', 'libs/**', 'constants/**', 'locales/**'],
    APP_RESTRICTIONS
  ),
  restrictImports(['components/**', 'hooks/**'], [...APP_RESTRICTIONS, NAVIGATION]),
  restrictImports(['components/common/**'], [...APP_RESTRICTIONS, NAVIGATION, STORE]),
  restrictImports(['libs/store/**', 'libs/browser/**'], [...APP_RESTRICTIONS, USER_INTERFACE]),
  restrictImports(['libs/domain/**'], [...APP_RESTRICTIONS, USER_INTERFACE, STORE]),
  restrictImports(['index.js', 'libs/services/**'], [DEV_TOOLS]),
  // The packages of bench/package.json are installed only by `npm run bench`.
  { files: ['bench/**'], rules: { 'import/no-unresolved': ['error', { ignore: ['^[^.]'] }] } },
  { files: ['__tests__/**', 'dev/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', '{__tests__,bench,dev,e2e,plugins,scripts}/**'],
    languageOptions: { globals: globals.node }
  }
]);
