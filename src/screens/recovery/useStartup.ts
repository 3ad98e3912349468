import { useCallback, useEffect, useState } from 'react';
import type { AppStore } from '../../redux/store';
import { logError } from '../../services/errorLog';
import { useServices } from '../../services/ServicesContext';
import { openStore } from './openStore';

type StartupState =
  | { status: 'loading' }
  | { status: 'ready'; store: AppStore }
  | { status: 'failed'; error: unknown };

interface Startup {
  state: StartupState;
  /** Opens the database again. */
  restartApp: () => void;
}

export function useStartup(): Startup {
  const services = useServices();
  const [state, setState] = useState<StartupState>({ status: 'loading' });
  const restartApp = useCallback(() => setState({ status: 'loading' }), []);

  useEffect(() => {
    if (state.status === 'loading') {
      openStore(services).then(
        store => setState({ status: 'ready', store }),
        (error: unknown) => {
          logError('openDatabase', error);
          setState({ status: 'failed', error });
        },
      );
    }
  }, [services, state.status]);

  return { state, restartApp };
}
