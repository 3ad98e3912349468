import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';
import xcode from 'xcode';
import { PROJECT_DIRECTORY } from '../../scripts/nodeTools';

// Every path parameter and result in this module is relative to the project directory.

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: elementName => elementName === 'uses-permission',
});

export function hasPath(relativePath) {
  return existsSync(path.join(PROJECT_DIRECTORY, relativePath));
}

export function readBytes(filePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath));
}

export function readText(filePath) {
  return readBytes(filePath).toString();
}

export function readJson(filePath) {
  return JSON.parse(readText(filePath));
}

export function readXml(filePath) {
  return xmlParser.parse(readText(filePath));
}

export function readPlist(filePath) {
  return plist.parse(readText(filePath));
}

/** Returns the first capture group of `pattern` in the file. */
export function readMatch(filePath, pattern) {
  const match = readText(filePath).match(pattern);
  if (!match) {
    throw new Error(`pattern ${pattern} does not match filePath "${filePath}"`);
  }
  return match[1];
}

export function listDirectories(directory) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => path.join(directory, entry.name));
}

export function listFiles(directory, fileNamePattern) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true })
    .filter(filePath => fileNamePattern.test(path.basename(filePath)))
    .map(filePath => path.join(directory, filePath))
    .sort();
}

/** Searches the given subdirectories of every installed package, transitive ones included. */
export function listPackageFiles(subdirectories, fileNamePattern) {
  return Object.keys(readJson('package-lock.json').packages)
    .filter(packagePath => packagePath.startsWith('node_modules/'))
    .flatMap(packagePath => subdirectories.map(name => `${packagePath}/${name}`))
    .filter(hasPath)
    .flatMap(directory => listFiles(directory, fileNamePattern));
}

/** Returns the app target's build settings per configuration and the paths of its resources. */
export function readXcodeTarget() {
  const projectPath = path.join(PROJECT_DIRECTORY, 'ios/Tailboard.xcodeproj/project.pbxproj');
  const project = xcode.project(projectPath).parseSync();
  const { objects } = project.hash.project;
  const { uuid, firstTarget } = project.getFirstTarget();

  const { buildConfigurations } = objects.XCConfigurationList[firstTarget.buildConfigurationList];
  const buildSettings = buildConfigurations.map(
    ({ value }) => objects.XCBuildConfiguration[value].buildSettings,
  );
  const resources = project.pbxResourcesBuildPhaseObj(uuid).files.map(({ value }) => {
    const reference = objects.PBXFileReference[objects.PBXBuildFile[value].fileRef];
    return {
      path: path.join('ios', reference.path.replaceAll('"', '')),
      type: reference.lastKnownFileType,
    };
  });
  return { buildSettings, resources };
}
