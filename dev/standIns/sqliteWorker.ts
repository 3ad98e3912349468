import initializeSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../../src/storage/sqlite/connection';

const DATABASE_PATH = '/tailboard.db';

// SQLite warns at start that its other OPFS VFS, which the preview does not use, is unavailable.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

let pool: SAHPoolUtil;
let database: Database | undefined;

/** Only one worker can open the pool's files. The lock is held until this worker ends. */
function acquireLock(): Promise<void> {
  const neverSettled = new Promise(() => {});
  return new Promise(resolve => {
    navigator.locks.request(DATABASE_PATH, () => {
      resolve();
      return neverSettled;
    });
  });
}

const sqliteWorker = {
  async initialize(): Promise<void> {
    await acquireLock();
    pool = await (await initializeSqlite()).installOpfsSAHPoolVfs({});
  },

  openDatabase(): void {
    database?.close();
    database = new pool.OpfsSAHPoolDb(DATABASE_PATH);
    // This VFS has no shared memory, and supports WAL only under an exclusive lock.
    database.exec('PRAGMA locking_mode = EXCLUSIVE');
  },

  async archiveDatabase(): Promise<void> {
    database?.close();
    const directory = await navigator.storage.getDirectory();
    const file = await directory.getFileHandle(`damaged-${Date.now()}.db`, { create: true });
    const stream = await file.createWritable();
    await stream.write(new Uint8Array(await pool.exportFile(DATABASE_PATH)));
    await stream.close();
    pool.getFileNames().forEach(fileName => pool.unlink(fileName));
  },

  executeSql(sql: string, params: SqlValue[]): unknown[] {
    const bind = params.length > 0 ? params : undefined;
    return database!.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' });
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
