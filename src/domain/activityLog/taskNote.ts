/** In code points. */
export const MAX_NOTE_LENGTH = 280;

/** Returns the part of `text` that a task holds as its note. The log entry keeps all of it. */
export function toTaskNote(text: string): string | null {
  return Array.from(text.trim()).slice(0, MAX_NOTE_LENGTH).join('').trimEnd() || null;
}
