import { createContext, useContext, type ReactElement } from 'react';
import { useHasSaveFailed } from '../hooks/useSaveStatus';
import { selectIsDatabaseDamaged } from '../redux/database/slice';
import { useAppSelector } from '../redux/hooks';
import { ScreenBanner } from './ui';

/** Reopens the damaged-database screen after the user has dismissed it. */
export const RecoveryContext = createContext<(() => void) | undefined>(undefined);

/** Reports failing writes on the screens whose top bar has no save status. */
export default function StorageBanner(): ReactElement | null {
  const openRecovery = useContext(RecoveryContext);
  const isDamaged = useAppSelector(selectIsDatabaseDamaged);
  const hasUnsavedChanges = useHasSaveFailed();

  if (isDamaged) {
    return (
      <ScreenBanner
        tone="danger"
        icon="alert"
        title="Saved records are damaged"
        message="New entries cannot be saved."
        onPress={openRecovery}
      />
    );
  }
  return hasUnsavedChanges ? (
    <ScreenBanner
      tone="danger"
      icon="alert"
      title="Recent entries are not saved"
      message="Keep Tailboard open and free up space."
    />
  ) : null;
}
