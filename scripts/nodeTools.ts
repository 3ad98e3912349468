import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

export const PLATFORMS = ['android', 'ios'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** Runs an installed package's script and returns its stdout. Throws on a non-zero exit code. */
export function runPackageScript(moduleId: string, args: string[]): string {
  const { status, stdout } = spawnSync(process.execPath, [require.resolve(moduleId), ...args], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (status !== 0) {
    // Codegen prints its errors to stdout.
    throw new Error(`moduleId "${moduleId}" exited with status ${status}\n${stdout}`);
  }
  return stdout;
}
