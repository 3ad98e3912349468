import Database from 'libsql';
import type { SqliteConnection, SqlValue } from '../../src/storage/sqlite/connection';

interface LibsqlConnection extends SqliteConnection {
  closeAsync(): Promise<void>;
}

/** Real SQLite for Node, with the defaults and the method names of expo-sqlite. */
export function openLibsqlConnection(databasePath = ':memory:'): LibsqlConnection {
  const database = new Database(databasePath);
  // Unlike the phone, libsql enables foreign keys by default, which would hide a missing pragma.
  database.exec('PRAGMA foreign_keys = OFF');

  return {
    execAsync: async sql => {
      database.exec(sql);
    },
    runAsync: async (sql, params) => database.prepare(sql).run(params),
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) =>
      database.prepare(sql).all(params) as Row[],
    closeAsync: async () => {
      database.close();
    },
  };
}
