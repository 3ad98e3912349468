import { readJson, readMatch, readPlist, readXcodeTarget } from './projectFiles';

const BUILD_GRADLE = 'android/app/build.gradle';
const ANDROID_RESOURCES = 'android/app/src/main/res';

const { buildSettings } = readXcodeTarget();

/** Returns the distinct values of a build setting across the Xcode configurations. */
function getXcodeValues(settingName) {
  return [...new Set(buildSettings.map(settings => String(settings[settingName])))];
}

it.each([
  ['index.js', /registerComponent\('(\w+)'/],
  [
    'android/app/src/main/java/com/tailboard/app/MainActivity.kt',
    /getMainComponentName\(\): String = "(\w+)"/,
  ],
  ['ios/Tailboard/AppDelegate.swift', /reactNativeFactoryModuleName = "(\w+)"/],
])('%s names the root component "main"', (filePath, pattern) => {
  expect(readMatch(filePath, pattern)).toBe('main');
});

it('identifies the app as com.tailboard.app on both platforms', () => {
  expect(readMatch(BUILD_GRADLE, /applicationId "(.+)"/)).toBe('com.tailboard.app');
  expect(getXcodeValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['com.tailboard.app']);
});

it("shows app.json's display name on both platforms", () => {
  const { displayName } = readJson('app.json');

  expect(readMatch(`${ANDROID_RESOURCES}/values/strings.xml`, /"app_name">(.+)</)).toBe(
    displayName,
  );
  expect(readPlist('ios/Tailboard/Info.plist').CFBundleDisplayName).toBe(displayName);
});

it("gives iOS package.json's version, which Gradle reads directly", () => {
  expect(getXcodeValues('MARKETING_VERSION')).toEqual([readJson('package.json').version]);
});

it('uses one build number on both platforms', () => {
  const versionCode = readMatch(BUILD_GRADLE, /versionCode (\d+)/);

  expect(getXcodeValues('CURRENT_PROJECT_VERSION')).toEqual([versionCode]);
});

it.each([
  ['light', 'values', undefined],
  ['dark', 'values-night', 'dark'],
])('uses one %s launch color on both platforms', (_theme, valuesDirectory, appearance) => {
  const { colors } = readJson(
    'ios/Tailboard/Images.xcassets/LaunchBackground.colorset/Contents.json',
  );
  const { components } = colors.find(entry => entry.appearances?.[0].value === appearance).color;

  const iosColor = `#${components.red}${components.green}${components.blue}`.replaceAll('0x', '');

  expect(iosColor).toBe(
    readMatch(`${ANDROID_RESOURCES}/${valuesDirectory}/colors.xml`, /"window_background">(.+)</),
  );
});
