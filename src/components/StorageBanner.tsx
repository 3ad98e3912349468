import { useContext, type ReactElement } from 'react';
import { useHasSaveFailed } from '../hooks/useSaveStatus';
import { selectIsDatabaseDamaged } from '../redux/database/slice';
import { useAppSelector } from '../redux/hooks';
import { RecoveryContext } from './RecoveryContext';
import { ScreenBanner } from './ui';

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
