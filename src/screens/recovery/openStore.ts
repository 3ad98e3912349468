import { EXPORTS_DIRECTORY } from '../../domain/cachePaths';
import { loadIncidents } from '../../redux/incidents/thunks';
import { loadSettings } from '../../redux/settings/thunks';
import { createAppStore, type AppStore } from '../../redux/store';
import type { DeviceServices } from '../../services/deviceServices';
import { loadErrorLog, logError } from '../../services/errorLog';
import type { Repository } from '../../storage/repository';

/**
 * Android remounts the app in the same runtime when it recreates the activity. Reusing the store
 * keeps the changes that could not be written yet.
 */
const storesByRepository = new WeakMap<Repository, AppStore>();

export async function openStore({ database, files }: DeviceServices): Promise<AppStore> {
  loadErrorLog(files);
  const repository = await database.openRepository();
  let store = storesByRepository.get(repository);
  if (!store) {
    store = createAppStore({ repository, files });
    storesByRepository.set(repository, store);
    // A recipient may read a shared file after the share sheet closes, so exports last until the
    // next launch. A failed cleanup is repeated at the launch after that.
    files.deleteCachePath(EXPORTS_DIRECTORY).catch(error => logError('deleteExports', error));
  }
  await Promise.all([store.dispatch(loadIncidents()), store.dispatch(loadSettings())]);
  return store;
}
