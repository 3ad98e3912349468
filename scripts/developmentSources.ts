import path from 'node:path';
import { PROJECT_DIRECTORY } from './nodeTools';

const DEVELOPMENT_DIRECTORIES = ['bench', 'dev', 'e2e', 'forms', 'scripts', 'test'];

/** Returns the absolute `sourcePaths` that lie in a directory which a release must not contain. */
export function findDevelopmentSources(sourcePaths: string[]): string[] {
  return sourcePaths.filter(sourcePath =>
    DEVELOPMENT_DIRECTORIES.some(directory =>
      sourcePath.startsWith(path.join(PROJECT_DIRECTORY, directory, path.sep)),
    ),
  );
}
