import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Repository } from '../../storage/repository';
import { openSqliteRepository } from '../../storage/sqlite/sqliteRepository';
import type { DatabaseService } from '../deviceServices';
import { files } from './files';
import { getParentDirectory, resolveCachePath } from './paths';

const DATABASE_NAME = 'tailboard.db';
const SQLITE_DIRECTORY = `${DocumentDirectoryPath}/SQLite`;

/** One atomic rename of this directory archives the database together with its WAL files. */
const CURRENT_DIRECTORY = `${SQLITE_DIRECTORY}/current`;

/** SQLite treats a file of 0 bytes as a new database. This marker identifies a truncated one. */
const IN_USE_MARKER_PATH = `${CURRENT_DIRECTORY}/in-use`;

const ARCHIVE_PREFIX = 'damaged-';

function getArchiveNumber(archiveName: string): number {
  return Number(archiveName.slice(ARCHIVE_PREFIX.length));
}

async function listArchives(): Promise<string[]> {
  return (await readdir(SQLITE_DIRECTORY))
    .filter(name => name.startsWith(ARCHIVE_PREFIX))
    .sort((first, second) => getArchiveNumber(first) - getArchiveNumber(second));
}

async function copyArchiveToCache(archiveName: string, cachePath: string): Promise<void> {
  const path = resolveCachePath(cachePath);
  await mkdir(getParentDirectory(path));
  // iOS does not copy a file onto an existing one.
  await files.deleteCachePath(cachePath);
  await copyFile(`${SQLITE_DIRECTORY}/${archiveName}/${DATABASE_NAME}`, path);
}

async function deleteArchives(): Promise<void> {
  for (const archiveName of await listArchives()) {
    await unlink(`${SQLITE_DIRECTORY}/${archiveName}`);
  }
}

async function openConnection(directory: string): Promise<SQLiteDatabase> {
  // Excludes the directory from iCloud. On Android the manifest disables backup.
  await mkdir(SQLITE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  // Without useNewConnection, debug builds connect to an inspector that only Expo CLI serves.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, directory);
}

export function createDatabaseService(): DatabaseService {
  let connection: SQLiteDatabase | null = null;
  let repositoryPromise: Promise<Repository> | null = null;

  async function closeConnection(): Promise<void> {
    const closingConnection = connection;
    connection = null;
    repositoryPromise = null;
    await closingConnection?.closeAsync();
  }

  async function createRepository(): Promise<Repository> {
    try {
      connection = await openConnection(CURRENT_DIRECTORY);
      const wasInUse = await exists(IN_USE_MARKER_PATH);
      const repository = await openSqliteRepository(connection, { wasInUse });
      if (!wasInUse) {
        await writeFile(IN_USE_MARKER_PATH, '');
      }
      return repository;
    } catch (error) {
      await closeConnection();
      throw error;
    }
  }

  return {
    // Android remounts the app in the same runtime when it recreates the activity. Sharing the
    // repository keeps all statements in one queue on one connection.
    openRepository: () => (repositoryPromise ??= createRepository()),

    archiveDatabase: async () => {
      await closeConnection();
      const archiveNumber = Math.max(0, ...(await listArchives()).map(getArchiveNumber)) + 1;
      await moveFile(CURRENT_DIRECTORY, `${SQLITE_DIRECTORY}/${ARCHIVE_PREFIX}${archiveNumber}`);
    },

    readArchive: async (archiveName, readDatabase) => {
      const archive = await openConnection(`${SQLITE_DIRECTORY}/${archiveName}`);
      try {
        return await readDatabase(archive);
      } finally {
        await archive.closeAsync();
      }
    },

    listArchives,
    copyArchiveToCache,
    deleteArchives,
  };
}
