import type { ComponentProps, ReactElement } from 'react';
import { useBackPress } from '../../hooks/useBackPress';
import OverlayPanel from './OverlayPanel';
import Portal from './Portal';

type Props = ComponentProps<typeof OverlayPanel>;

/** A modal panel, shown while it is mounted. */
export default function Overlay(props: Props): ReactElement {
  useBackPress(true, props.onClose);

  return (
    <Portal>
      <OverlayPanel {...props} />
    </Portal>
  );
}
