import type { ReactElement } from 'react';
import { Portal } from '../../components/ui';
import { useBackPress } from '../../hooks/useBackPress';
import DamagedDatabaseScreen from './DamagedDatabaseScreen';

interface Props {
  onRestart: () => void;
  onDismiss: () => void;
}

/** Covers the running app without unmounting it, so that unsaved entries can still be shared. */
export default function DamagedDatabaseOverlay(props: Props): ReactElement {
  useBackPress(true, props.onDismiss);
  return (
    <Portal>
      <DamagedDatabaseScreen {...props} />
    </Portal>
  );
}
