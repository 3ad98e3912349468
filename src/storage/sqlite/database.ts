import { DamagedDatabaseError } from '../errors';
import { createTaskQueue } from '../taskQueue';
import type { SqliteConnection } from './connection';

// Errors are matched by message because expo-sqlite garbles the result code on Android.
const NO_TRANSACTION_MESSAGE = 'no transaction is active';
const CORRUPTION_MESSAGES = [
  'disk image is malformed',
  'malformed database schema',
  'not a database',
  'unsupported file format',
];

export type Task<Result> = (connection: SqliteConnection) => Promise<Result>;

export interface Database {
  runTask<Result>(task: Task<Result>): Promise<Result>;
  /** For statements that cannot run in a transaction. Rejects once corruption has been found. */
  runWriteTask<Result>(task: Task<Result>): Promise<Result>;
  runTransaction<Result>(task: Task<Result>): Promise<Result>;
  addDamageListener(listener: () => void): void;
}

/**
 * Runs one task at a time on one connection. expo-sqlite's own transaction helpers either let
 * unrelated statements join the transaction or use a second connection without foreign keys.
 */
export function createDatabase(connection: SqliteConnection): Database {
  const damageListeners: (() => void)[] = [];
  const enqueueTask = createTaskQueue();
  let damageError: DamagedDatabaseError | null = null;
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
    return enqueueTask(async () => {
      // A transaction left open by a failed rollback would expose uncommitted rows to `task`.
      if (isRollbackNeeded) {
        await rollBack();
      }
      return task(connection);
    }).catch(handleError);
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

  function addDamageListener(listener: () => void): void {
    damageListeners.push(listener);
    if (damageError) {
      listener();
    }
  }

  return { runTask, runWriteTask, runTransaction, addDamageListener };
}
