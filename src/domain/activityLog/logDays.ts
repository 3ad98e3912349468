import { formatDate } from '../time/timestamp';
import type { LogLine } from './logLines';
import { getEntryOfficerId } from './officers';

export interface LogDay {
  /** The id of the first line. `date` can recur, because the device clock can go back. */
  id: string;
  date: string;
  officerId: string;
  lines: LogLine[];
}

/** Groups consecutive lines of one date and officer, keeping their insertion order. */
export function groupLinesByDay(lines: readonly LogLine[]): LogDay[] {
  const days: LogDay[] = [];
  for (const line of lines) {
    const date = formatDate(line.at);
    const officerId = getEntryOfficerId(line);
    const lastDay = days.at(-1);
    if (lastDay?.date === date && lastDay.officerId === officerId) {
      lastDay.lines.push(line);
    } else {
      days.push({ id: line.id, date, officerId, lines: [line] });
    }
  }
  return days;
}
