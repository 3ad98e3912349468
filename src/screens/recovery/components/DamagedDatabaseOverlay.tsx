import type { ReactElement } from 'react';
import { Portal } from '../../../components/ui';
import type { IncidentRecord } from '../../../domain/records/record';
import { useBackPress } from '../../../hooks/useBackPress';
import { useAppDispatch } from '../../../redux/hooks';
import DamagedDatabaseScreen from '../DamagedDatabaseScreen';

interface Props {
  onRestart: () => void;
  onDismiss: () => void;
}

/** Covers the running app without unmounting it, so that unsaved entries can still be shared. */
export default function DamagedDatabaseOverlay(props: Props): ReactElement {
  const dispatch = useAppDispatch();
  useBackPress(true, props.onDismiss);

  function getUnsavedRecords(): IncidentRecord[] {
    const changes = dispatch((_dispatch, _getState, { writeQueue }) =>
      writeQueue.getPendingChanges(),
    );
    return changes.flatMap(change => change.records);
  }

  return (
    <Portal>
      <DamagedDatabaseScreen {...props} getUnsavedRecords={getUnsavedRecords} />
    </Portal>
  );
}
