import { DamagedDatabaseError, NewerDatabaseError } from '../errors';
import { createConnection, getRow, type SqliteConnection, type SqliteDriver } from './connection';
import { createDatabase, type Database } from './database';
import { PROCEDURES } from './procedures';

/** `quick_check` reads every page, so a larger file would delay each launch. 16 MB at 4 KB. */
const MAX_CHECKED_PAGE_COUNT = 4096;

/** `temp_store` keeps rows out of temporary files; `cell_size_check` finds corruption sooner. */
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cell_size_check = ON;
`;

/** Validates, configures and migrates the database. A rejected file receives no write. */
export async function openDatabase(
  driver: SqliteDriver,
  migrations: readonly string[],
): Promise<Database> {
  const connection = createConnection(driver);
  const database = createDatabase(connection);
  const storedVersion = await database.runTask(() => validateFile(connection, migrations.length));
  await database.runWriteTask(() => connection.execAsync(PRAGMAS));
  for (let version = storedVersion; version < migrations.length; version++) {
    const script = `${migrations[version]} PRAGMA user_version = ${version + 1};`;
    await database.runTransaction(() => connection.execAsync(script));
  }
  await database.runTask(() => connection.execAsync(PROCEDURES));
  return database;
}

/** Resolves with the file's format version. */
async function validateFile(
  connection: SqliteConnection,
  supportedVersion: number,
): Promise<number> {
  // This pragma reads only the header, so it works even if the schema uses newer syntax.
  const version = await readPragma<number>(connection, 'user_version');
  if (version > supportedVersion) {
    throw new NewerDatabaseError(version, supportedVersion);
  }
  const { objectCount } = await getRow<{ objectCount: number }>(
    connection,
    'SELECT count(*) AS objectCount FROM sqlite_schema',
  );
  const isConsistent = objectCount === 0 ? version === 0 : version > 0;
  if (!isConsistent) {
    throw new DamagedDatabaseError(`user_version is ${version} with ${objectCount} schema objects`);
  }
  if ((await readPragma<number>(connection, 'page_count')) <= MAX_CHECKED_PAGE_COUNT) {
    const checkResult = await readPragma<string>(connection, 'quick_check');
    if (checkResult !== 'ok') {
      throw new DamagedDatabaseError(checkResult);
    }
  }
  return version;
}

async function readPragma<Value>(connection: SqliteConnection, name: string): Promise<Value> {
  const row = await getRow<Record<string, unknown>>(connection, `PRAGMA ${name}`);
  return row[name] as Value;
}
