import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';

interface OverlayRegistry {
  /** Adds an overlay on top, or updates the one with this `id` in its position. */
  setOverlay(id: string, content: ReactNode): void;
  removeOverlay(id: string): void;
}

const OverlayContext = createContext<OverlayRegistry | null>(null);

interface Props {
  children: ReactNode;
}

/**
 * Draws sheets and dialogs above `children`. React Native's Modal is unsuitable: while one closes,
 * iOS can present neither the share sheet nor another Modal.
 */
export default function OverlayHost({ children }: Props): ReactElement {
  const [overlays, setOverlays] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const topOverlayId = [...overlays.keys()].at(-1);
  const registry = useMemo<OverlayRegistry>(
    () => ({
      setOverlay: (id, content) => setOverlays(current => new Map(current).set(id, content)),
      removeOverlay: id =>
        setOverlays(current => new Map([...current].filter(([overlayId]) => overlayId !== id))),
    }),
    [],
  );

  // `collapsable` keeps a change of `aria-hidden` from moving the native children to a new parent.
  return (
    <OverlayContext value={registry}>
      <View collapsable={false} aria-hidden={overlays.size > 0} style={commonStyles.fill}>
        {children}
      </View>
      {[...overlays].map(([id, content]) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={id !== topOverlayId}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

interface PortalProps {
  children: ReactNode;
}

/**
 * Renders `children` in the OverlayHost, which is outside the navigator's contexts. Props arrive
 * there one commit late, so the state of a text input must live inside `children`.
 */
export function Portal({ children }: PortalProps): null {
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
