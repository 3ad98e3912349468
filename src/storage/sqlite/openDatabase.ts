import {
  DamagedDatabaseError,
  EmptiedDatabaseError,
  MigrationError,
  NewerDatabaseError,
} from '../errors';
import { createConnection, getRow, type SqliteConnection, type SqliteDriver } from './connection';
import { createDatabase, type Database } from './database';

export interface Migration {
  /** SQL that ends with a semicolon. It must spell out each table and index that it leaves. */
  script: string;
  /** Runs after `script`, in the same transaction. */
  convertData?: (connection: SqliteConnection) => Promise<void>;
}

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
  migrations: readonly Migration[],
  { wasInUse = false } = {},
): Promise<Database> {
  const connection = createConnection(driver);
  const database = createDatabase(connection);
  const storedVersion = await database.runTask(() => validateFile(connection, migrations));
  if (wasInUse && storedVersion === 0) {
    throw new EmptiedDatabaseError();
  }
  await database.runWriteTask(() => connection.execAsync(PRAGMAS));
  if (storedVersion < migrations.length) {
    await migrateDatabase(database, migrations, storedVersion);
  }
  return database;
}

async function migrateDatabase(
  database: Database,
  migrations: readonly Migration[],
  storedVersion: number,
): Promise<void> {
  try {
    await database.runTransaction(async connection => {
      for (const { script, convertData } of migrations.slice(storedVersion)) {
        await connection.execAsync(script);
        await convertData?.(connection);
      }
      await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
    });
  } catch (error) {
    throw error instanceof DamagedDatabaseError
      ? error
      : new MigrationError(migrations.length, error);
  }
}

/** Resolves with the file's format version. */
async function validateFile(
  connection: SqliteConnection,
  migrations: readonly Migration[],
): Promise<number> {
  // This pragma reads only the header, so it works even if the schema uses newer syntax.
  const version = await readPragma<number>(connection, 'user_version');
  if (version > migrations.length) {
    throw new NewerDatabaseError(version, migrations.length);
  }
  const schemaRows = await connection.getAllAsync<{ sql: string }>(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL',
    [],
  );
  // A corrupt column name still parses and passes `quick_check`. Finding it here means that a later
  // "no such column" is a mistake in the app's SQL, and not damage.
  const scripts = migrations.slice(0, version).map(migration => migration.script);
  const isKnown = ({ sql }: { sql: string }): boolean =>
    scripts.some(script => script.includes(sql));
  if (!schemaRows.every(isKnown) || (version > 0 && schemaRows.length === 0)) {
    throw new DamagedDatabaseError(`The schema is not that of user_version ${version}`);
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
