const fs = require('node:fs');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { IOSConfig } = require('expo/config-plugins');

const {
  PROJECT_ROOT,
  listFailures,
  readText,
  runPackageScript,
  withTemporaryDirectory
} = require('./Toolchain');

const PREBUILD_INPUT_PATHS = ['app.json', 'package.json', 'assets', 'locales/ios'];
const DEPLOYMENT_TARGET = '17.0';
const LANGUAGES = ['en', 'de', 'es', 'fr', 'ja'];
const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription'
];
const EXPECTED_BUILD_SETTINGS = {
  IPHONEOS_DEPLOYMENT_TARGET: DEPLOYMENT_TARGET,
  TARGETED_DEVICE_FAMILY: '1',
  PRODUCT_BUNDLE_IDENTIFIER: 'app.facet.browser',
  ASSETCATALOG_COMPILER_ALTERNATE_APPICON_NAMES: 'Icon2,Icon3,Icon4'
};
const EXPECTED_INFO_PLIST_VALUES = {
  CFBundleDisplayName: 'Facet',
  CFBundleLocalizations: LANGUAGES,
  NSAppTransportSecurity: {
    NSAllowsArbitraryLoadsInWebContent: true,
    NSAllowsLocalNetworking: true
  },
  // This key rules out default-browser status.
  NSPhotoLibraryUsageDescription: undefined,
  UIPrefersShowingLanguageSettings: true,
  UIUserInterfaceStyle: 'Automatic',
  // React Native's StatusBar requires false.
  UIViewControllerBasedStatusBarAppearance: false
};

function readBuildSettings(projectRoot) {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const [, target] = IOSConfig.Target.findFirstNativeTarget(project);
  return IOSConfig.XcodeUtils.getBuildConfigurationsForListId(
    project,
    target.buildConfigurationList
  ).map(([, { buildSettings }]) =>
    Object.fromEntries(
      Object.entries(buildSettings).map(([key, value]) => [key, String(value).replaceAll('"', '')])
    )
  );
}

/** Runs prebuild on a copy of the project, so that an existing ios/ directory is left alone. */
function generateProject() {
  return withTemporaryDirectory((projectRoot) => {
    for (const inputPath of PREBUILD_INPUT_PATHS) {
      fs.cpSync(path.join(PROJECT_ROOT, inputPath), path.join(projectRoot, inputPath), {
        recursive: true
      });
    }
    fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
    runPackageScript('expo/bin/cli', ['prebuild', '--platform=ios', '--no-install'], projectRoot);

    const readGenerated = (filePath) => readText(projectRoot, 'ios', filePath);
    return {
      buildSettings: readBuildSettings(projectRoot),
      podfileProperties: JSON.parse(readGenerated('Podfile.properties.json')),
      infoPlist: plist.parse(readGenerated('Facet/Info.plist')),
      localizedStrings: Object.fromEntries(
        LANGUAGES.map((language) => [
          language,
          readGenerated(`Facet/Supporting/${language}.lproj/InfoPlist.strings`)
        ])
      )
    };
  });
}

function compareValues(sourceName, actualValues, expectedValues) {
  return Object.entries(expectedValues).map(([key, expected]) => {
    const actualJson = JSON.stringify(actualValues[key]);
    const expectedJson = JSON.stringify(expected);
    return [
      actualJson === expectedJson,
      `${sourceName}: ${key} is ${actualJson}; expected ${expectedJson}.`
    ];
  });
}

function findProjectProblems({ buildSettings, podfileProperties, infoPlist, localizedStrings }) {
  const urlSchemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);
  return listFailures([
    ...buildSettings.flatMap((settings) =>
      compareValues('project.pbxproj', settings, EXPECTED_BUILD_SETTINGS)
    ),
    ...compareValues('Podfile.properties.json', podfileProperties, {
      'ios.deploymentTarget': DEPLOYMENT_TARGET
    }),
    ...compareValues('Info.plist', infoPlist, EXPECTED_INFO_PLIST_VALUES),
    [urlSchemes.includes('facet'), 'Info.plist lacks the URL scheme facet.'],
    ...USAGE_DESCRIPTION_KEYS.flatMap((key) => [
      [Boolean(infoPlist[key]), `Info.plist lacks ${key}.`],
      ...LANGUAGES.map((language) => [
        localizedStrings[language].includes(`${key} = "`),
        `${language}.lproj/InfoPlist.strings lacks ${key}.`
      ])
    ])
  ]);
}

module.exports = { findProjectProblems, generateProject };
