import { sqliteWorker } from './standIns/database';
import { setFault } from './standIns/faults';
import { files, listCachePaths } from './standIns/files';
import { reportFontScale } from './standIns/fontScale';
import { simulateKeyboard } from './standIns/keyboard';

/** What the preview frame and the end-to-end tests can do to the simulated phone. */
export const deviceControls = {
  setFault,
  simulateKeyboard,
  reportFontScale,
  listCachePaths,
  deleteCachePath: files.deleteCachePath,
  queryRows: (sql: string) => sqliteWorker.executeSql(sql, []),
};

declare global {
  interface Window {
    previewControls: typeof deviceControls & { loadSampleIncidents(): Promise<void> };
  }
}
