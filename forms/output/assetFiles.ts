import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Assets } from './generateAssets';

/** Returns the names of the files that are missing, different or no longer generated. */
export function findStaleFiles(assets: Assets, outputDirectory: string): string[] {
  const existingNames = readdirSync(outputDirectory).filter(name => /\.(json|pdf)$/.test(name));
  return [...new Set([...assets.keys(), ...existingNames])].filter(name => {
    const content = assets.get(name);
    return (
      !content ||
      !existingNames.includes(name) ||
      !readFileSync(path.join(outputDirectory, name)).equals(content)
    );
  });
}

export function writeAssets(assets: Assets, outputDirectory: string): void {
  for (const name of findStaleFiles(assets, outputDirectory)) {
    const content = assets.get(name);
    if (content) {
      writeFileSync(path.join(outputDirectory, name), content);
    } else {
      rmSync(path.join(outputDirectory, name));
    }
  }
}
