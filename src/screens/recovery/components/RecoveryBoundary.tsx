import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { RecoveryContext } from '../../../components/StorageBanner';
import { OverlayHost } from '../../../components/ui';
import { useAutosave } from '../../../hooks/useAutosave';
import { useRetainedState } from '../../../navigation/useRetainedState';
import { selectIsDatabaseDamaged } from '../../../redux/database/slice';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { flushChanges } from '../../../redux/records/editThunks';
import DamagedDatabaseOverlay from './DamagedDatabaseOverlay';
import RenderErrorBoundary from './RenderErrorBoundary';

interface Props {
  onRestart: () => void;
  children: ReactNode;
}

/** Handles failures in the running app. Autosave runs here, so it outlives a render error. */
export default function RecoveryBoundary({ onRestart, children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const isDamaged = useAppSelector(selectIsDatabaseDamaged);
  const [isDismissed, setIsDismissed] = useState(false);
  const openRecovery = useCallback(() => setIsDismissed(false), []);
  const { retainState } = useRetainedState();
  useAutosave();

  function handleRenderError(): void {
    // Restoring the screen that threw would make it throw again.
    retainState(undefined);
    dispatch(flushChanges());
  }

  return (
    <RenderErrorBoundary onError={handleRenderError}>
      <OverlayHost>
        <RecoveryContext value={openRecovery}>{children}</RecoveryContext>
        {isDamaged && !isDismissed && (
          <DamagedDatabaseOverlay onRestart={onRestart} onDismiss={() => setIsDismissed(true)} />
        )}
      </OverlayHost>
    </RenderErrorBoundary>
  );
}
