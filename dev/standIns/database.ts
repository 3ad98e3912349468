import { fromByteArray } from 'base64-js';
import { wrap } from 'comlink';
import type { DatabaseService } from '../../src/services/deviceServices';
import type { Repository } from '../../src/storage/repository';
import type { SqliteDriver, SqlValue } from '../../src/storage/sqlite/connection';
import { openSqliteRepository } from '../../src/storage/sqlite/sqliteRepository';
import { throwIfFaultActive } from './faults';
import { files } from './files';
import type { SqliteWorker } from './sqliteWorker';

export const sqliteWorker = wrap<SqliteWorker>(
  new Worker(new URL('./sqliteWorker.ts', import.meta.url), { type: 'module' }),
);

const driver: SqliteDriver = {
  async execAsync(sql) {
    await sqliteWorker.executeSql(sql, []);
  },

  async prepareAsync(sql) {
    return {
      async executeAsync(params) {
        throwIfFaultActive('databaseWrite');
        await sqliteWorker.executeSql(sql, params);
      },
    };
  },

  async getAllAsync<Row>(sql: string, params: SqlValue[]) {
    throwIfFaultActive('databaseRead');
    return (await sqliteWorker.executeSql(sql, params)) as Row[];
  },
};

let repository: Repository;

/** Returns the repository that the app uses, whose queue orders a read after its writes. */
export function getOpenRepository(): Repository {
  return repository;
}

export const database: DatabaseService = {
  async openRepository() {
    await sqliteWorker.openDatabase();
    repository = await openSqliteRepository(driver);
    return repository;
  },

  archiveDatabase: () => sqliteWorker.archiveDatabase(),
  listArchives: () => sqliteWorker.listArchives(),
  deleteArchives: () => sqliteWorker.deleteArchive(),

  async readArchive(_archiveName, readDatabase) {
    const getAllAsync = async <Row>(sql: string, params: SqlValue[]): Promise<Row[]> =>
      (await sqliteWorker.executeSql(sql, params, { isArchive: true })) as Row[];
    const execAsync = async (sql: string): Promise<void> => {
      await getAllAsync(sql, []);
    };
    await sqliteWorker.openArchive();
    return readDatabase({ ...driver, getAllAsync, execAsync }).finally(() =>
      sqliteWorker.closeArchive(),
    );
  },

  async copyArchiveToCache(_archiveName, cachePath) {
    await files.writeCacheFile(
      cachePath,
      fromByteArray(await sqliteWorker.exportArchive()),
      'base64',
    );
  },
};
