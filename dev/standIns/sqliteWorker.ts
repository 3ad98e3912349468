import initializeSqlite, { type Database, type SAHPoolUtil } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlValue } from '../../src/storage/sqlite/connection';

const DATABASE_PATH = '/tailboard.db';
const ARCHIVE_PATH = '/damaged.db';

// SQLite warns at start that its other OPFS VFS, which the preview does not use, is unavailable.
Object.assign(globalThis, { sqlite3ApiConfig: { warn: console.debug } });

let pool: SAHPoolUtil;
let database: Database | undefined;
let archive: Database | undefined;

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

function openPoolDatabase(path: string): Database {
  const poolDatabase = new pool.OpfsSAHPoolDb(path);
  // This VFS has no shared memory, and supports WAL only under an exclusive lock.
  poolDatabase.exec('PRAGMA locking_mode = EXCLUSIVE');
  return poolDatabase;
}

const sqliteWorker = {
  async initialize(): Promise<void> {
    await acquireLock();
    pool = await (await initializeSqlite()).installOpfsSAHPoolVfs({});
  },

  openDatabase(): void {
    database?.close();
    database = openPoolDatabase(DATABASE_PATH);
  },

  /** The preview keeps only the latest damaged database. */
  async archiveDatabase(): Promise<void> {
    database?.close();
    const bytes = await pool.exportFile(DATABASE_PATH);
    pool.getFileNames().forEach(fileName => pool.unlink(fileName));
    await pool.importDb(ARCHIVE_PATH, bytes);
  },

  listArchives: (): string[] => pool.getFileNames().filter(name => name === ARCHIVE_PATH),
  exportArchive: (): Promise<Uint8Array> => pool.exportFile(ARCHIVE_PATH),

  openArchive(): void {
    archive = openPoolDatabase(ARCHIVE_PATH);
  },

  closeArchive(): void {
    archive?.close();
  },

  deleteArchive(): void {
    pool.unlink(ARCHIVE_PATH);
  },

  executeSql(sql: string, params: SqlValue[], { isArchive = false } = {}): unknown[] {
    const bind = params.length > 0 ? params : undefined;
    return (isArchive ? archive : database)!.exec({
      sql,
      bind,
      rowMode: 'object',
      returnValue: 'resultRows',
    });
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
