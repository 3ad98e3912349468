import type { ReactElement, ReactNode } from 'react';
import { Provider } from 'react-redux';
import { LoadingState, OverlayHost, Screen } from '../../../components/ui';
import OpenFailureScreen from '../OpenFailureScreen';
import { useStartup } from '../useStartup';
import RecoveryBoundary from './RecoveryBoundary';

interface Props {
  children: ReactNode;
}

/** Opens the database and provides the store to `children`, or shows why it cannot. */
export default function StoreLoader({ children }: Props): ReactElement {
  const { state, restartApp } = useStartup();
  switch (state.status) {
    case 'loading':
      return (
        <Screen>
          <LoadingState label="Loading incidents" />
        </Screen>
      );
    case 'failed':
      return (
        <OverlayHost>
          <OpenFailureScreen error={state.error} onRestart={restartApp} />
        </OverlayHost>
      );
    case 'ready':
      return (
        <Provider store={state.store}>
          <RecoveryBoundary onRestart={restartApp}>{children}</RecoveryBoundary>
        </Provider>
      );
  }
}
