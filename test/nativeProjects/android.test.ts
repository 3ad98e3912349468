import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { INCIDENT_FILE_MIME_TYPE } from '../../src/services/deviceServices';
import {
  listFiles,
  listPackageFiles,
  readJson,
  readMatch,
  readText,
  readXml,
} from './projectFiles';

const BUILD_GRADLE = 'android/app/build.gradle';
const MAIN_DIRECTORY = 'android/app/src/main';
const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/com/tailboard/app`;
const MAIN_MANIFEST = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';

const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

const xmlPaths = listFiles('android/app/src', /\.xml$/);

function readPermissions(manifestPath) {
  return readXml(manifestPath).manifest['uses-permission'] ?? [];
}

function getPermissionName(permission) {
  return permission['android:name'];
}

/** Returns identifiers such as `drawable/launch_screen` and `color/accent`. */
function readResourceIds(resourcePath) {
  const [resourceType] = path.basename(path.dirname(resourcePath)).split('-');
  if (resourceType !== 'values') {
    return [`${resourceType}/${path.basename(resourcePath, '.xml')}`];
  }
  const definitions = [...readText(resourcePath).matchAll(/<(\w+) name="(\w+)"/g)];
  return definitions.map(([, valueType, name]) => `${valueType}/${name}`);
}

describe('privacy', () => {
  it('leaves only VIBRATE in the release build, of all that the app and its libraries declare', () => {
    const libraryManifests = listPackageFiles(
      ['android/src', 'ReactAndroid/src'],
      /^AndroidManifest\w*\.xml$/,
    );
    const declaredNames = [MAIN_MANIFEST, RELEASE_MANIFEST, ...libraryManifests]
      .flatMap(readPermissions)
      .map(getPermissionName);

    const removedNames = readPermissions(RELEASE_MANIFEST)
      .filter(permission => permission['tools:node'] === 'remove')
      .map(getPermissionName);

    expect(libraryManifests.flatMap(readPermissions)).not.toEqual([]);
    expect(new Set(declaredNames.filter(name => !removedNames.includes(name)))).toEqual(
      new Set(['android.permission.VIBRATE']),
    );
  });

  it('turns backup off', () => {
    expect(readXml(MAIN_MANIFEST).manifest.application).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes every domain from %s', section => {
    const rules = readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);

    expect(rules['data-extraction-rules'][section]).toEqual({
      exclude: BACKUP_DOMAINS.map(domain => ({ domain, path: '.' })),
    });
  });
});

describe('build', () => {
  it('packages fonts and forms from src/assets', () => {
    const assetDirectory = readMatch(BUILD_GRADLE, /assets\.srcDir\("(.+)"\)/);

    expect(path.posix.join('android/app', assetDirectory)).toBe('src/assets');
  });

  it('signs a release with the release configuration', () => {
    expect(readMatch(BUILD_GRADLE, /signingConfig = (.+)/)).toBe(
      'signingConfigs.findByName("release")',
    );
  });

  it.each(['storeFile', 'storePassword', 'keyAlias', 'keyPassword'])(
    'reads %s from a Gradle property',
    setting => {
      const expression = readMatch(BUILD_GRADLE, new RegExp(`${setting} (.+)`));

      expect(expression).toMatch(/project\.property\("TAILBOARD_UPLOAD_\w+"\)/);
    },
  );
});

describe('resources', () => {
  it('are well-formed XML', () => {
    const malformedPaths = xmlPaths.filter(
      xmlPath => XMLValidator.validate(readText(xmlPath)) !== true,
    );

    expect(malformedPaths).toEqual([]);
  });

  it('define every identifier that is referenced', () => {
    const definedIds = listFiles(`${MAIN_DIRECTORY}/res`, /\.xml$/).flatMap(readResourceIds);

    const referencedIds = xmlPaths.flatMap(
      xmlPath => readText(xmlPath).match(/(?<=@)\w+\/\w+/g) ?? [],
    );

    expect(definedIds).toEqual(expect.arrayContaining(referencedIds));
  });

  it.each(['background', 'foreground', 'monochrome'])('give the icon a %s layer', layer => {
    const icon = readXml(`${MAIN_DIRECTORY}/res/mipmap-anydpi-v26/ic_launcher.xml`);

    expect(icon['adaptive-icon']).toHaveProperty([layer, 'android:drawable']);
  });
});

describe('launch', () => {
  it("installs react-native-screens' fragment factory before the activity is restored", () => {
    expect(readText(`${KOTLIN_DIRECTORY}/MainActivity.kt`)).toMatch(
      /fragmentFactory = RNScreensFragmentFactory\(\)\s+super\.onCreate/,
    );
  });

  it('requests index.js from Metro', () => {
    const entry = readMatch(`${KOTLIN_DIRECTORY}/MainApplication.kt`, /jsMainModulePath = "(.+)"/);

    expect(entry).toBe('index');
  });
});

it.each([
  ['VIEW', INCIDENT_FILE_MIME_TYPE],
  ['VIEW', 'application/octet-stream'],
  ['SEND', INCIDENT_FILE_MIME_TYPE],
  ['SEND', 'application/octet-stream'],
])('accepts a %s intent of type %s', (action, mimeType) => {
  const { activity } = readXml(MAIN_MANIFEST).manifest.application;

  expect(activity['intent-filter']).toContainEqual({
    action: { 'android:name': `android.intent.action.${action}` },
    category: { 'android:name': 'android.intent.category.DEFAULT' },
    data: expect.arrayContaining([{ 'android:mimeType': mimeType }]),
  });
});

describe('the react-native-pdf patch', () => {
  it('is for the installed version', () => {
    const { version } = readJson('node_modules/react-native-pdf/package.json');

    expect(listFiles('patches', /^react-native-pdf/)).toEqual([
      `patches/react-native-pdf+${version}.patch`,
    ]);
  });

  it('builds against the AndroidPdfViewer whose package-private members it uses', () => {
    const version = readMatch(
      'node_modules/react-native-pdf/android/build.gradle',
      /AndroidPdfViewer:([\d.]+)/,
    );

    expect(version).toBe('4.0.1');
  });
});
