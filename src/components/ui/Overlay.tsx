import { useLayoutEffect, type ComponentProps, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useBackPress } from '../../hooks/useBackPress';
import OverlayPanel from './OverlayPanel';
import Portal from './Portal';

type Props = ComponentProps<typeof OverlayPanel>;

/** A modal panel, shown while it is mounted. */
export default function Overlay(props: Props): ReactElement {
  useBackPress(true, props.onClose);

  // This runs before the host mounts the panel, so an input inside it can still take the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <OverlayPanel {...props} />
    </Portal>
  );
}
