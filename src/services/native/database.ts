import { DocumentDirectoryPath, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Repository } from '../../storage/repository';
import { openSqliteRepository } from '../../storage/sqlite/sqliteRepository';
import type { DatabaseService } from '../deviceServices';

const DATABASE_NAME = 'tailboard.db';
const SQLITE_DIRECTORY = `${DocumentDirectoryPath}/SQLite`;

/** One atomic rename of this directory archives the database together with its WAL files. */
const CURRENT_DIRECTORY = `${SQLITE_DIRECTORY}/current`;

async function openConnection(): Promise<SQLiteDatabase> {
  // Excludes the directory from iCloud. On Android the manifest disables backup.
  await mkdir(SQLITE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  // Without useNewConnection, debug builds connect to an inspector that only Expo CLI serves.
  return openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }, CURRENT_DIRECTORY);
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
      connection = await openConnection();
      return await openSqliteRepository(connection);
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
      await moveFile(CURRENT_DIRECTORY, `${SQLITE_DIRECTORY}/damaged-${Date.now()}`);
    },
  };
}
