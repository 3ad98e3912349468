import { useCallback, useEffect, useState } from 'react';
import { EXPORTS_DIRECTORY } from '../../domain/cachePaths';
import { loadIncidents } from '../../redux/incidents/thunks';
import { loadSettings } from '../../redux/settings/thunks';
import { createAppStore, type AppStore } from '../../redux/store';
import type { DeviceServices } from '../../services/deviceServices';
import { useServices } from '../../services/ServicesContext';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; error: unknown };

interface Startup {
  state: StartupState;
  /** Discards the store and opens the database again. */
  restartApp: () => void;
}

async function openStore({ database, files }: DeviceServices): Promise<AppStore> {
  const store = createAppStore({ repository: await database.openRepository(), files });
  await Promise.all([store.dispatch(loadIncidents()), store.dispatch(loadSettings())]);
  return store;
}

export function useStartup(): Startup {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const restartApp = useCallback(() => setState({ status: 'loading' }), []);

  // A recipient may read a shared file after the share sheet closes, so exports last until the
  // next launch. A failed cleanup is repeated at the launch after that.
  useEffect(() => {
    services.files.deleteCachePath(EXPORTS_DIRECTORY).catch(() => {});
  }, [services]);

  useEffect(() => {
    if (state.status === 'loading') {
      openStore(services).then(
        store => setState({ status: 'ready', store }),
        (error: unknown) => setState({ status: 'failed', error }),
      );
    }
  }, [services, state.status]);

  return { state, restartApp };
}
