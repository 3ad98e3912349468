import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { findDevelopmentSources } from './developmentSources';
import { PLATFORMS, PROJECT_DIRECTORY, runPackageScript, type Platform } from './nodeTools';

const HERMES_COMPILER_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function createBundle(platform: Platform, bundlePath: string, sourceMapPath: string): void {
  runPackageScript('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // The Gradle and Xcode builds also pass unminified source to Hermes.
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = findDevelopmentSources(sourceMap.sources);
  if (developmentSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development sources: ${developmentSources.join(', ')}`);
  }
}

async function compileBytecode(bundlePath: string, bytecodePath: string): Promise<void> {
  const compiler = HERMES_COMPILER_BY_HOST[process.platform];
  if (!compiler) {
    throw new Error(`hermes-compiler has no executable for host "${process.platform}"`);
  }
  const args = ['-emit-binary', '-O', '-w', '-out', bytecodePath, bundlePath];
  await promisify(execFile)(require.resolve(`hermes-compiler/hermesc/${compiler}`), args);
}

async function buildRelease(platform: Platform): Promise<void> {
  const outputDirectory = path.join(PROJECT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });
  createBundle(platform, bundlePath, sourceMapPath);
  assertNoDevelopmentSources(sourceMapPath);
  await compileBytecode(bundlePath, bytecodePath);

  const megabytes = statSync(bytecodePath).size / 1e6;
  console.log(`${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${megabytes.toFixed(1)} MB`);
}

// Hermes uses one core, so one platform compiles while Metro bundles the next.
Promise.all(PLATFORMS.map(buildRelease)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
