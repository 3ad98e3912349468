import { memoizeByIdentity } from '../../domain/memoize';
import type { Stroke } from '../../domain/sketch/stroke';
import { DamagedDatabaseError } from '../errors';

const serializeStroke = memoizeByIdentity((stroke: Stroke) => JSON.stringify(stroke));

/** Strokes are immutable, so an autosave serializes only those drawn since the previous one. */
export function serializeStrokes(strokes: Stroke[]): string {
  return `[${strokes.map(serializeStroke).join(',')}]`;
}

/** SQLite does not checksum column content, so invalid JSON is the only sign of its corruption. */
export function parseStoredJson<Value>(json: string, columnName: string): Value {
  try {
    return JSON.parse(json);
  } catch {
    throw new DamagedDatabaseError(`${columnName} holds invalid JSON`);
  }
}
