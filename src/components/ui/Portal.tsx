import { useContext, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { OverlayContext } from './OverlayHost';

interface Props {
  children: ReactNode;
}

/**
 * Renders `children` in the OverlayHost, which is outside the navigator's contexts. Props arrive
 * there one commit late, so the state of a text input must live inside `children`.
 */
export default function Portal({ children }: Props): null {
  const id = useId();
  const registry = useContext(OverlayContext);
  if (!registry) {
    throw new Error('Portal was rendered outside an OverlayHost');
  }

  // This runs before the host mounts `children`, so an input among them can still take the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  useLayoutEffect(() => registry.setOverlay(id, children), [registry, id, children]);
  useLayoutEffect(() => () => registry.removeOverlay(id), [registry, id]);

  return null;
}
