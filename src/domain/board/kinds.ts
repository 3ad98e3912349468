import type { IncidentKind } from '../incident';
import type { WorksheetCode } from '../template';

const COMMAND_WORKSHEET_CODES: Record<IncidentKind, WorksheetCode> = {
  fire: 'CW-F',
  hazmat: 'CW-H',
  police: 'CW-L',
  massCasualty: 'CW-M',
  other: 'CW-A',
};

/** Until an incident has a kind, it uses the All Hazards worksheet. */
export function getCommandWorksheetCode(kind: IncidentKind | null): WorksheetCode {
  return COMMAND_WORKSHEET_CODES[kind ?? 'other'];
}
