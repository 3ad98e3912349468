import type { IncidentRecord } from '../../domain/records/record';
import { loadIncidents } from '../../redux/incidents/thunks';
import { deleteExports } from '../../redux/maintenance';
import { loadDeletedItems } from '../../redux/recentlyDeleted/thunks';
import { loadSettings } from '../../redux/settings/thunks';
import { createAppStore, type AppStore } from '../../redux/store';
import type { DatabaseService, DeviceServices } from '../../services/deviceServices';
import { loadErrorLog } from '../../services/errorLog';
import type { Repository } from '../../storage/repository';
import { salvageDatabase } from '../../storage/salvage/salvageDatabase';

/**
 * Android remounts the app in the same runtime when it recreates the activity. Reusing the store
 * keeps the changes that could not be written yet.
 */
const storesByRepository = new WeakMap<Repository, AppStore>();

/**
 * Copies what is readable in the latest archived database, unless that has been done. The report
 * is written last, so a launch after a kill repeats the copy.
 */
export async function recoverLatestArchive(
  database: DatabaseService,
  repository: Repository,
  unsavedRecords?: readonly IncidentRecord[],
): Promise<void> {
  const archiveName = (await database.listArchives()).at(-1);
  if (
    !archiveName ||
    (await repository.getSettings()).recoveryReport?.archiveName === archiveName
  ) {
    return;
  }
  const result = await database.readArchive(archiveName, driver =>
    salvageDatabase(driver, repository, unsavedRecords),
  );
  await repository.saveSettings({ recoveryReport: { ...result, archiveName, isDismissed: false } });
}

export async function openStore({ database, files }: DeviceServices): Promise<AppStore> {
  loadErrorLog(files);
  const repository = await database.openRepository();
  let store = storesByRepository.get(repository);
  if (!store) {
    await recoverLatestArchive(database, repository);
    store = createAppStore({ repository, files });
    storesByRepository.set(repository, store);
    store.dispatch(deleteExports());
  }
  await Promise.all(
    [loadIncidents(), loadDeletedItems(), loadSettings()].map(thunk => store.dispatch(thunk)),
  );
  return store;
}
