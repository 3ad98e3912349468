import { formatDate } from '../timestamp';
import type { LogLine } from './logLines';

export interface LogDay {
  /** The id of the first line. `date` can recur, because the device clock can go back. */
  id: string;
  date: string;
  lines: LogLine[];
}

/** Groups consecutive lines of one date, keeping their insertion order. */
export function groupLinesByDay(lines: readonly LogLine[]): LogDay[] {
  const days: LogDay[] = [];
  for (const line of lines) {
    const date = formatDate(line.at);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) {
      lastDay.lines.push(line);
    } else {
      days.push({ id: line.id, date, lines: [line] });
    }
  }
  return days;
}
