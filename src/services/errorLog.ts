import { getCurrentTimestamp } from '../domain/time/timestamp';
import type { FileService } from './deviceServices';

// Hermes implements it natively, but React Native's type definitions omit it.
declare function atob(base64: string): string;

export const ERROR_LOG_PATH = 'tailboard_errors.txt';

const MAX_LINE_COUNT = 100;

/**
 * A message can quote what the user typed, or a file named after an incident. So the log keeps only
 * the phrases of a message that are listed here.
 */
const KNOWN_CAUSE_PATTERN = new RegExp(
  [
    'SQLITE_[A-Z_]+',
    '\\bE(?:NOSPC|NOENT|ACCES|PERM|EXIST|ROFS|IO|NOMEM)\\b',
    'database or disk is full',
    'disk I/O error',
    'database is locked',
    'readonly database',
    'disk image is malformed',
    'not a database',
    'unable to open database file',
    'no such (?:table|column|function): [a-z_.]+',
    '(?:UNIQUE|FOREIGN KEY|NOT NULL) constraint failed',
    'syntax error',
    'invalid JSON',
    'out of memory',
    'No space left on device',
    'Unknown [a-z]+Id',
    'is not a function',
    'Cannot read propert(?:y|ies)',
  ].join('|'),
  'g',
);

let lines: string[] = [];
let logFiles: FileService | null = null;
let lastWrite = Promise.resolve();

/** A failure is not logged, because that would be written too. The lines stay in memory. */
function storeLog(): void {
  lastWrite = lastWrite
    .then(() => logFiles?.writeCacheFile(ERROR_LOG_PATH, lines.join('\n'), 'utf8'))
    .catch(() => {});
}

/** `operation` is a constant, such as 'saveChanges'. A repeated error updates its line's time. */
export function logError(operation: string, error: unknown): void {
  const errorName = error instanceof Error ? error.name : 'Error';
  const causes = new Set(String(error).match(KNOWN_CAUSE_PATTERN));
  const description = [` ${operation}`, errorName, ...causes].join(' | ');
  const earlierLines = lines.at(-1)?.endsWith(description) ? lines.slice(0, -1) : lines;
  lines = [...earlierLines, getCurrentTimestamp() + description].slice(-MAX_LINE_COUNT);
  storeLog();
}

/** Oldest first. */
export function getErrorLines(): readonly string[] {
  return lines;
}

/** Adds the lines of earlier launches, and stores the log in the cache from now on. */
export async function loadErrorLog(files: FileService): Promise<void> {
  const base64 = await files.readCacheFile(ERROR_LOG_PATH).catch(() => null);
  const storedLines = base64 ? atob(base64).split('\n') : [];
  lines = [...new Set([...storedLines, ...lines])].slice(-MAX_LINE_COUNT);
  logFiles = files;
}
