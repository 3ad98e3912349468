/** Cache paths are relative to the cache directory, whose absolute path changes on iOS. */
export const EXPORTS_DIRECTORY = 'exports';

export const BLANK_EXPORTS_DIRECTORY = `${EXPORTS_DIRECTORY}/blank`;

/** A backup holds every incident, so deleting any incident or period deletes this directory. */
export const BACKUP_EXPORTS_DIRECTORY = `${EXPORTS_DIRECTORY}/backup`;

export function getIncidentExportsDirectory(incidentId: string): string {
  return `${EXPORTS_DIRECTORY}/${incidentId}`;
}

export function getIncidentSketchesDirectory(incidentId: string): string {
  return `sketches/${incidentId}`;
}

export function getPeriodSketchesDirectory(incidentId: string, periodId: string): string {
  return `${getIncidentSketchesDirectory(incidentId)}/${periodId}`;
}
