const fs = require('node:fs');
const path = require('node:path');

const {
  PROJECT_ROOT,
  listFailures,
  readText,
  runPackageScript,
  withTemporaryDirectory
} = require('./Toolchain');
const additions = require('./WebViewAdditions');

const PACKAGE_DIRECTORY = path.join(PROJECT_ROOT, 'node_modules/react-native-webview');
const GENERATED_HEADER_PATHS = [
  'RNCWebViewSpec/RNCWebViewSpec.h',
  'react/renderer/components/RNCWebViewSpec/EventEmitters.h',
  'react/renderer/components/RNCWebViewSpec/Props.h',
  'react/renderer/components/RNCWebViewSpec/RCTComponentViewHelpers.h'
];
// Key for the concatenation of the package's .m files.
const IMPLEMENTATION = 'apple/*.m';

/** Runs codegen and returns the generated headers and the patched sources, keyed by file name. */
function readWebViewSources() {
  const sources = { 'WebView.ios.tsx': readText(PACKAGE_DIRECTORY, 'src/WebView.ios.tsx') };
  const fileNames = fs.readdirSync(path.join(PACKAGE_DIRECTORY, 'apple'));
  for (const fileName of fileNames) {
    sources[fileName] = readText(PACKAGE_DIRECTORY, 'apple', fileName);
  }
  sources[IMPLEMENTATION] = fileNames
    .filter((fileName) => fileName.endsWith('.m'))
    .map((fileName) => sources[fileName])
    .join('\n');

  withTemporaryDirectory((outputDirectory) => {
    runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
      `--path=${PROJECT_ROOT}`,
      '--targetPlatform=ios',
      `--outputPath=${outputDirectory}`
    ]);
    for (const headerPath of GENERATED_HEADER_PATHS) {
      sources[path.basename(headerPath)] = readText(
        outputDirectory,
        'build/generated/ios/ReactCodegen',
        headerPath
      );
    }
  });
  return sources;
}

function capitalize(name) {
  return name[0].toUpperCase() + name.slice(1);
}

// Each of these returns [name, fileName, pattern] rows: `pattern` must match in that file.

function listPropPatterns(name) {
  const setter = `set${capitalize(name)}:`;
  return [
    [name, 'Props.h', ` ${name}\\{`],
    [name, 'RNCWebView.mm', `PROP\\(${name}\\)|_view\\.${name} =|\\[_view ${setter}`],
    [name, 'RNCWebViewImpl.h', `@property .* ${name};|${setter}`],
    [name, 'RNCWebViewImpl.m', `\\b_${name}\\b|${setter}`]
  ];
}

function listEventPatterns([name, fieldNames]) {
  return [
    [name, 'EventEmitters.h', `void ${name}\\(`],
    [name, 'RNCWebView.mm', `_view\\.${name} = `],
    [name, 'RNCWebView.mm', `->${name}\\(`],
    [name, 'RNCWebViewImpl.h', `RCTDirectEventBlock ${name};`],
    [name, IMPLEMENTATION, `_${name}\\(`],
    ...fieldNames.flatMap((fieldName) => [
      [
        `${name}.${fieldName}`,
        'EventEmitters.h',
        `struct ${capitalize(name)} \\{[^}]* ${fieldName};`
      ],
      [`${name}.${fieldName}`, 'RNCWebView.mm', `data\\.${fieldName} = .*@"${fieldName}"`],
      [`${name}.${fieldName}`, IMPLEMENTATION, `@"${fieldName}"(:|\\] =)`]
    ])
  ];
}

function listCommandPatterns(name) {
  const declaration = `- \\(void\\)${name}\\b`;
  return [
    [name, 'WebView.ios.tsx', `Commands\\.${name}\\(`],
    [name, 'RCTComponentViewHelpers.h', declaration],
    [name, 'RNCWebView.mm', `${declaration}[^}]*\\[_view ${name}\\b`],
    [name, 'RNCWebViewImpl.h', declaration],
    [name, 'RNCWebViewImpl.m', declaration]
  ];
}

function listModuleMethodPatterns([name, parameterPattern]) {
  const selector = name + parameterPattern;
  return [
    [name, 'RNCWebViewSpec.h', selector],
    [name, 'RNCWebViewModule.mm', `RCT_EXPORT_METHOD\\(${selector}`]
  ];
}

function findWebViewProblems(sources) {
  const patterns = [
    ...additions.props.flatMap(listPropPatterns),
    ...Object.entries(additions.events).flatMap(listEventPatterns),
    ...additions.commands.flatMap(listCommandPatterns),
    ...Object.entries(additions.moduleMethods).flatMap(listModuleMethodPatterns)
  ];
  return listFailures([
    ...patterns.map(([name, fileName, pattern]) => [
      new RegExp(pattern).test(sources[fileName]),
      `${name}: ${fileName} has no match for /${pattern}/.`
    ]),
    [
      !sources[IMPLEMENTATION].includes('defaultDataStore'),
      `${IMPLEMENTATION} uses defaultDataStore, which all spaces would share.`
    ]
  ]);
}

module.exports = { findWebViewProblems, readWebViewSources };
