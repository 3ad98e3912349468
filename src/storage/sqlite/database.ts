import { DamagedDatabaseError } from '../errors';
import type { SqliteConnection, Statement } from './connection';

// Errors are matched by message because expo-sqlite garbles the result code on Android.
const NO_TRANSACTION_MESSAGE = 'no transaction is active';
const CORRUPTION_MESSAGES = [
  'disk image is malformed',
  'malformed database schema',
  'not a database',
  'unsupported file format',
  // A corrupt name in the stored schema still parses, and passes `quick_check`.
  'no such table',
  'no such column',
  'has no column named',
];

export type Task<Result> = (connection: SqliteConnection) => Promise<Result>;

export interface Database {
  runTask<Result>(task: Task<Result>): Promise<Result>;
  /** For statements that cannot run in a transaction. Rejects once corruption has been found. */
  runWriteTask<Result>(task: Task<Result>): Promise<Result>;
  runTransaction<Result>(task: Task<Result>): Promise<Result>;
  /** Commits all of `statements` or none. */
  commitStatements(statements: Statement[]): Promise<void>;
  addDamageListener(listener: () => void): void;
}

/**
 * Runs one task at a time on one connection. expo-sqlite's own transaction helpers either let
 * unrelated statements join the transaction or use a second connection without foreign keys.
 */
export function createDatabase(connection: SqliteConnection): Database {
  const damageListeners: (() => void)[] = [];
  let damageError: DamagedDatabaseError | null = null;
  let lastTask: Promise<unknown> = Promise.resolve();
  let isRollbackNeeded = false;

  async function rollBack(): Promise<void> {
    try {
      await connection.execAsync('ROLLBACK');
    } catch (error) {
      // SQLite rolls back by itself after some errors, such as a full disk.
      if (!String(error).includes(NO_TRANSACTION_MESSAGE)) {
        throw error;
      }
    }
    isRollbackNeeded = false;
  }

  function handleError(error: unknown): never {
    const isCorruption = CORRUPTION_MESSAGES.some(message => String(error).includes(message));
    const typedError = isCorruption ? new DamagedDatabaseError(String(error)) : error;
    if (typedError instanceof DamagedDatabaseError && !damageError) {
      damageError = typedError;
      damageListeners.forEach(listener => listener());
    }
    throw typedError;
  }

  function runTask<Result>(task: Task<Result>): Promise<Result> {
    const result = lastTask
      .then(async () => {
        // A transaction left open by a failed rollback would expose uncommitted rows to `task`.
        if (isRollbackNeeded) {
          await rollBack();
        }
        return task(connection);
      })
      .catch(handleError);
    lastTask = result.catch(() => {});
    return result;
  }

  function runWriteTask<Result>(task: Task<Result>): Promise<Result> {
    // A write to a corrupt file can overwrite pages that are still recoverable.
    return runTask(() => (damageError ? Promise.reject(damageError) : task(connection)));
  }

  function runTransaction<Result>(task: Task<Result>): Promise<Result> {
    return runWriteTask(async () => {
      try {
        await connection.execAsync('BEGIN IMMEDIATE');
        const result = await task(connection);
        await connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        isRollbackNeeded = true;
        // The next task repeats a failed rollback, and the caller needs the original error.
        await rollBack().catch(() => {});
        throw error;
      }
    });
  }

  function commitStatements(statements: Statement[]): Promise<void> {
    const runStatements = async (): Promise<void> => {
      for (const { sql, params } of statements) {
        await connection.runAsync(sql, params);
      }
    };
    // A single statement is its own transaction, so it is durable after one native call.
    return statements.length === 1 ? runWriteTask(runStatements) : runTransaction(runStatements);
  }

  function addDamageListener(listener: () => void): void {
    damageListeners.push(listener);
    if (damageError) {
      listener();
    }
  }

  return { runTask, runWriteTask, runTransaction, commitStatements, addDamageListener };
}
