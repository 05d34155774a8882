const fs = require('node:fs');
const path = require('node:path');

const { listFailures, readText, runPackageScript, withTemporaryDirectory } = require('./Toolchain');

const MAX_BUNDLE_BYTE_COUNT = 5_500_000;
// The package's lib/ directory is not patched, so Metro must resolve its src/.
const PATCHED_SOURCE_PATHS = [
  'node_modules/react-native-webview/src/WebView.ios.tsx',
  'node_modules/react-native-webview/src/RNCWebViewNativeComponent.ts'
];

/**
 * Exports the release bundle and returns { byteCount, fontCount, sourcePaths }: the size of the
 * Hermes bytecode, the number of font assets, and the bundled files relative to the project root.
 */
function measureBundle() {
  return withTemporaryDirectory((outputDirectory) => {
    runPackageScript('expo/bin/cli', [
      'export',
      '--platform=ios',
      '--source-maps',
      `--output-dir=${outputDirectory}`
    ]);
    const { bundle, assets } = JSON.parse(readText(outputDirectory, 'metadata.json')).fileMetadata
      .ios;
    const { sources } = JSON.parse(readText(outputDirectory, `${bundle}.map`));
    return {
      byteCount: fs.statSync(path.join(outputDirectory, bundle)).size,
      fontCount: assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf').length,
      sourcePaths: sources.map((source) => source.replace(/^\//, ''))
    };
  });
}

function findBundleProblems({ byteCount, fontCount, sourcePaths }) {
  return listFailures([
    [
      byteCount <= MAX_BUNDLE_BYTE_COUNT,
      `The bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTE_COUNT}.`
    ],
    [fontCount === 1, `The bundle has ${fontCount} fonts; expected 1.`],
    ...PATCHED_SOURCE_PATHS.map((sourcePath) => [
      sourcePaths.includes(sourcePath),
      `The bundle lacks ${sourcePath}.`
    ]),
    ...sourcePaths.map((sourcePath) => [
      !sourcePath.startsWith('dev/'),
      `The bundle contains ${sourcePath}.`
    ])
  ]);
}

module.exports = { MAX_BUNDLE_BYTE_COUNT, findBundleProblems, measureBundle };
