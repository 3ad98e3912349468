import path from 'node:path';
import { INCIDENT_FILE_MIME_TYPE } from '../../src/services/deviceServices';
import { fonts } from '../../src/theme/typography';
import {
  hasPath,
  listDirectories,
  listPackageFiles,
  readBytes,
  readJson,
  readMatch,
  readPlist,
  readXcodeTarget,
} from './projectFiles';

const APP_DELEGATE = 'ios/Tailboard/AppDelegate.swift';
const ASSET_CATALOG = 'ios/Tailboard/Images.xcassets';
const PRIVACY_MANIFEST = 'ios/Tailboard/PrivacyInfo.xcprivacy';
const PNG_COLOR_TYPE_RGB = 2;

const infoPlist = readPlist('ios/Tailboard/Info.plist');
const { buildSettings, resources } = readXcodeTarget();
const resourcePaths = resources.map(resource => resource.path);
const assetDirectories = listDirectories('src/assets');

function readApiReasons(manifestPath) {
  return (readPlist(manifestPath).NSPrivacyAccessedAPITypes ?? []).flatMap(api =>
    api.NSPrivacyAccessedAPITypeReasons.map(reason => `${api.NSPrivacyAccessedAPIType} ${reason}`),
  );
}

function readPngHeader(filePath) {
  const bytes = readBytes(filePath);
  return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20), colorType: bytes[25] };
}

describe('resources', () => {
  it('all exist', () => {
    expect(resourcePaths.filter(resourcePath => !hasPath(resourcePath))).toEqual([]);
  });

  // Xcode copies a file reference to the bundle's root, where `readAsset` would not find it.
  it.each(assetDirectories)('include %s as a folder reference', directory => {
    expect(resources).toContainEqual({ path: directory, type: 'folder' });
  });

  it('register each font of the theme in Info.plist by its path in the bundle', () => {
    const expectedPaths = Object.values(fonts).map(fontName => `fonts/${fontName}.ttf`);

    expect(infoPlist.UIAppFonts).toEqual(expectedPaths.sort());
  });

  it.each(readJson(`${ASSET_CATALOG}/AppIcon.appiconset/Contents.json`).images)(
    'include $filename at 1024 px without an alpha channel',
    ({ filename }) => {
      expect(readPngHeader(`${ASSET_CATALOG}/AppIcon.appiconset/${filename}`)).toEqual({
        width: 1024,
        height: 1024,
        colorType: PNG_COLOR_TYPE_RGB,
      });
    },
  );

  it.each([
    ['UIColorName', 'colorset'],
    ['UIImageName', 'imageset'],
  ])("include the launch screen's %s", (key, extension) => {
    expect(hasPath(`${ASSET_CATALOG}/${infoPlist.UILaunchScreen[key]}.${extension}`)).toBe(true);
  });
});

describe('launch', () => {
  it("uses Expo's scene delegate", () => {
    const expectedClassName = readMatch(
      'node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift',
      /@objc\((\w+)\)/,
    );

    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: expectedClassName }],
    });
  });

  it('gives the app delegate the supertypes that the scene delegate requires', () => {
    expect(readMatch(APP_DELEGATE, /class AppDelegate: (.+) \{/)).toBe(
      'ExpoAppDelegate, ExpoReactNativeFactoryProvider',
    );
  });

  it('requests index.js from Metro', () => {
    expect(readMatch(APP_DELEGATE, /forBundleRoot: "(.+)"/)).toBe('index');
  });
});

describe('devices', () => {
  it('targets the iOS version that expo-sqlite requires', () => {
    const expectedVersion = readMatch(
      'node_modules/expo-sqlite/ios/ExpoSQLite.podspec',
      /:ios => '([\d.]+)'/,
    );

    const versions = [
      readMatch('ios/Podfile', /platform :ios, '(.+)'/),
      ...buildSettings.map(settings => String(settings.IPHONEOS_DEPLOYMENT_TARGET)),
    ];

    expect(new Set(versions)).toEqual(new Set([expectedVersion]));
  });

  it('targets iPhone and iPad in both configurations', () => {
    const deviceFamilies = buildSettings.map(settings => settings.TARGETED_DEVICE_FAMILY);

    expect(deviceFamilies).toEqual(['"1,2"', '"1,2"']);
  });

  it('supports every orientation', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]);
  });
});

describe('privacy', () => {
  it('bundles the privacy manifest', () => {
    expect(resourcePaths).toContain(path.normalize(PRIVACY_MANIFEST));
  });

  it('declares no tracking and no data collection', () => {
    expect(readPlist(PRIVACY_MANIFEST)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('declares the API reasons that the libraries declare', () => {
    const libraryManifests = listPackageFiles(
      ['ios', 'apple', 'React', 'ReactCommon'],
      /^PrivacyInfo\.xcprivacy$/,
    );

    expect(new Set(readApiReasons(PRIVACY_MANIFEST))).toEqual(
      new Set(libraryManifests.flatMap(readApiReasons)),
    );
  });

  it('has a usage description only for Photos, which two libraries link against', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(descriptions).toEqual([['NSPhotoLibraryUsageDescription', expect.stringMatching(/\w/)]]);
  });
});

describe('the incident file type', () => {
  const [exportedType] = infoPlist.UTExportedTypeDeclarations;

  it('has the extension and the MIME type that the app shares', () => {
    expect(exportedType.UTTypeTagSpecification).toEqual({
      'public.filename-extension': ['tailboard'],
      'public.mime-type': [INCIDENT_FILE_MIME_TYPE],
    });
  });

  it('is the only type that the app opens', () => {
    const openedTypes = infoPlist.CFBundleDocumentTypes.flatMap(type => type.LSItemContentTypes);

    expect(openedTypes).toEqual([exportedType.UTTypeIdentifier]);
  });
});

it.each(['UIFileSharingEnabled', 'UISupportsDocumentBrowser'])(
  'does not set %s, which would show the database in the Files app',
  key => {
    expect(infoPlist[key]).toBeUndefined();
  },
);
