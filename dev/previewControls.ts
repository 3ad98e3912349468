import { seedIncident, seedUnits } from './seeds';
import { getVibrationCount, isScreenKeptOn } from './standIns/alerts';
import { sqliteWorker } from './standIns/database';
import { setFault } from './standIns/faults';
import { files, listCachePaths } from './standIns/files';
import { reportFontScale } from './standIns/fontScale';
import { receiveFile } from './standIns/incomingFiles';
import { simulateKeyboard } from './standIns/keyboard';
import { readStoredIncidents } from './storedIncidents';

/** What the preview frame and the end-to-end tests can do to the simulated phone. */
export const deviceControls = {
  setFault,
  simulateKeyboard,
  reportFontScale,
  getVibrationCount,
  isScreenKeptOn,
  receiveFile: (text: string) => receiveFile(new Blob([text])),
  listCachePaths,
  deleteCachePath: files.deleteCachePath,
  seedIncident,
  seedUnits,
  readStoredIncidents,
  queryRows: (sql: string) => sqliteWorker.executeSql(sql, []),
};

declare global {
  interface Window {
    previewControls: typeof deviceControls & { loadSampleIncidents(): Promise<void> };
  }
}
