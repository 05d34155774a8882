const fs = require('node:fs');
const path = require('node:path');

const { listFailures, readText, runPackageScript, withTemporaryDirectory } = require('./Toolchain');

const MAX_BUNDLE_BYTE_COUNT = 5_500_000;
// The package's lib/ directory is not patched, so Metro must resolve its src/.
const PATCHED_SOURCE_PATHS = [
  'node_modules/react-native-webview/src/WebView.ios.tsx',
  'node_modules/react-native-webview/src/RNCWebViewNativeComponent.ts'
];

function exportBundle(exportFlags, readOutput) {
  return withTemporaryDirectory((outputDirectory) => {
    runPackageScript('expo/bin/cli', [
      'export',
      '--platform=ios',
      `--output-dir=${outputDirectory}`,
      ...exportFlags
    ]);
    const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json'));
    return readOutput(path.join(outputDirectory, fileMetadata.ios.bundle), fileMetadata.ios.assets);
  });
}

/** Exports the release bundle. Returns the size of its Hermes bytecode and its number of fonts. */
function measureBundle() {
  return exportBundle([], (bundlePath, assets) => ({
    byteCount: fs.statSync(bundlePath).size,
    fontCount: assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf').length
  }));
}

/**
 * Returns the bundled files, relative to the project root. This is a separate export because
 * --source-maps moves debug information out of the bytecode, which would understate its size.
 */
function listBundledSources() {
  return exportBundle(['--source-maps', '--no-bytecode'], (bundlePath) =>
    JSON.parse(readText(`${bundlePath}.map`)).sources.map((source) => source.replace(/^\//, ''))
  );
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

module.exports = { MAX_BUNDLE_BYTE_COUNT, findBundleProblems, listBundledSources, measureBundle };
