/**
 * Each reader returns `value` with a type, or throws IncidentFileError. `path` names the value in
 * the error, which never quotes the file.
 */
import { parseTimestamp, type Timestamp } from '../time/timestamp';
import { IncidentFileError } from './incidentFile';

export type Reader<Value> = (value: unknown, path: string) => Value;

/** Far below Number.MAX_SAFE_INTEGER, so that any sequence in a file can still be incremented. */
const MAX_INTEGER = 1e12;

/** An incident's or a period's id names a cache directory. */
const DIRECTORY_ID_PATTERN = /^[A-Za-z0-9][A-Za-z0-9-]{0,79}$/;

const KEY_PATTERN = /^[A-Za-z0-9][\w.-]{0,199}$/;

export function checkValue(isValid: boolean, path: string, expectation: string): asserts isValid {
  if (!isValid) {
    throw new IncidentFileError('invalid', `Expected ${path} to be ${expectation}`);
  }
}

export function readObject(value: unknown, path: string): Record<string, unknown> {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  checkValue(isObject, path, 'an object');
  return value as Record<string, unknown>;
}

export function readList<Item>(value: unknown, path: string, readItem: Reader<Item>): Item[] {
  checkValue(Array.isArray(value), path, 'an array');
  return value.map(item => readItem(item, path));
}

export function readNullable<Value>(
  value: unknown,
  path: string,
  readValue: Reader<Value>,
): Value | null {
  return value === null ? null : readValue(value, path);
}

export function readString(value: unknown, path: string): string {
  checkValue(typeof value === 'string', path, 'a string');
  return value;
}

export function readNonNegativeInteger(value: unknown, path: string): number {
  const isInRange = typeof value === 'number' && value >= 0 && value <= MAX_INTEGER;
  checkValue(isInRange && Number.isInteger(value), path, 'a non-negative integer');
  return value;
}

export function readPositiveInteger(value: unknown, path: string): number {
  checkValue(value !== 0, path, 'positive');
  return readNonNegativeInteger(value, path);
}

export function readTimestamp(value: unknown, path: string): Timestamp {
  const timestamp = parseTimestamp(value);
  checkValue(timestamp !== null, path, 'an ISO 8601 time with a UTC offset');
  return timestamp;
}

export function readOption<Option>(
  value: unknown,
  path: string,
  options: readonly Option[],
): Option {
  checkValue(options.includes(value as Option), path, 'a known option');
  return value as Option;
}

/** For any id or value key. They index plain objects, so an inherited name is rejected. */
export function readKey(value: unknown, path: string): string {
  const key = readString(value, path);
  checkValue(KEY_PATTERN.test(key) && !(key in Object.prototype), path, 'an identifier');
  return key;
}

export function readDirectoryId(value: unknown, path: string): string {
  const id = readKey(value, path);
  checkValue(DIRECTORY_ID_PATTERN.test(id), path, 'letters, digits and hyphens');
  return id;
}

export function checkUnique(items: readonly unknown[], path: string): void {
  checkValue(new Set(items).size === items.length, path, 'unique');
}
