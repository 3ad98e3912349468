import { useContext, type ReactElement } from 'react';
import { useAppSelector } from '../redux/hooks';
import { selectIsDatabaseDamaged, selectSaveStatus } from '../redux/saveStatus/selectors';
import { RecoveryContext } from './RecoveryContext';
import ScreenBanner from './ui/ScreenBanner';

/** Reports failing writes on the screens whose top bar has no save status. */
export default function StorageBanner(): ReactElement | null {
  const openRecovery = useContext(RecoveryContext);
  const isDamaged = useAppSelector(selectIsDatabaseDamaged);
  const hasUnsavedChanges = useAppSelector(state => selectSaveStatus(state) === 'notSaved');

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
