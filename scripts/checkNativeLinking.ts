import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../package.json';
import { PLATFORMS, PROJECT_DIRECTORY, runPackageScript, type Platform } from './nodeTools';

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: Partial<Record<Platform, object | null>> }>;
}

interface ExpoResolution {
  modules: { packageName: string }[];
}

function runAutolinking<Result>(command: string, platform: string): Result {
  return JSON.parse(
    runPackageScript('expo/bin/autolinking', [command, '--json', `--platform=${platform}`]),
  );
}

/** Runs the two commands that `settings.gradle` and the Podfile run. */
function getLinkedPackages(platform: Platform): Set<string> {
  const config = runAutolinking<ReactNativeConfig>('react-native-config', platform);
  const { modules } = runAutolinking<ExpoResolution>(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const libraryNames = Object.entries(config.dependencies)
    .filter(([, library]) => library.platforms[platform])
    .map(([packageName]) => packageName);
  return new Set([...libraryNames, ...modules.map(expoModule => expoModule.packageName)]);
}

function hasNativeCode(packageName: string, platform: Platform): boolean {
  const sourceDirectories = platform === 'ios' ? ['ios', 'apple'] : ['android'];
  return sourceDirectories.some(directory =>
    existsSync(path.join(PROJECT_DIRECTORY, 'node_modules', packageName, directory)),
  );
}

function checkAutolinking(platform: Platform): void {
  const linkedPackages = getLinkedPackages(platform);
  const unlinkedPackages = Object.keys(dependencies).filter(
    packageName => hasNativeCode(packageName, platform) && !linkedPackages.has(packageName),
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(`Autolinking for platform "${platform}" omits ${unlinkedPackages.join(', ')}`);
  }
  console.log(`${platform}: autolinking found ${linkedPackages.size} packages`);
}

function checkCodegen(platform: Platform): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tailboard-codegen-'));
  try {
    runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
      `--path=${PROJECT_DIRECTORY}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
      // Without this flag, React Native's own artifacts are written into node_modules.
      '--forceOutputPath',
    ]);
    const entries = readdirSync(outputDirectory, { recursive: true, withFileTypes: true });
    const fileCount = entries.filter(entry => entry.isFile()).length;
    console.log(`${platform}: codegen wrote ${fileCount} files`);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  checkCodegen(platform);
}
