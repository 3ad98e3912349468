import Database from 'libsql';
import type { SqliteDriver, SqlValue } from '../../src/storage/sqlite/connection';

interface LibsqlConnection extends SqliteDriver {
  closeAsync(): Promise<void>;
}

/** Real SQLite for Node, with the defaults and the method names of expo-sqlite. */
export function openLibsqlConnection(databasePath = ':memory:'): LibsqlConnection {
  const database = new Database(databasePath);
  // Unlike the phone, libsql enables foreign keys by default, which would hide a missing pragma.
  database.exec('PRAGMA foreign_keys = OFF');
  let isClosed = false;

  return {
    execAsync: async sql => {
      database.exec(sql);
    },
    prepareAsync: async sql => {
      const statement = database.prepare(sql);
      return {
        executeAsync: async params => {
          // expo-sqlite finalizes its statements on close; those of libsql keep working.
          if (isClosed) {
            throw new Error(`Database "${databasePath}" is closed`);
          }
          return statement.run(params);
        },
      };
    },
    getAllAsync: async <Row>(sql: string, params: SqlValue[]) =>
      database.prepare(sql).all(params) as Row[],
    closeAsync: async () => {
      isClosed = true;
      database.close();
    },
  };
}
