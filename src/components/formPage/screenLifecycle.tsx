import { useNavigation } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { AppNavigation } from '../../navigation/routes';
import { useAppStore } from '../../redux/hooks';
import { flushChanges } from '../../redux/records/editThunks';

// What the native PDF view requires of its screen. It must not mount during a transition, and
// closing its document, as Android does when the screen is removed or covered, can crash the app.

/** A screen that reports no transition within this time appeared without one. */
const TRANSITION_START_TIMEOUT_MS = 250;

/** Longer than any stack transition, in case an interrupted one never reports its end. */
const TRANSITION_END_TIMEOUT_MS = 1500;

const HasAppearedContext = createContext(false);

/** Must wrap the whole screen, so that it mounts before the transition starts. */
export function ScreenAppearanceProvider({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation<AppNavigation>();
  const [hasAppeared, setHasAppeared] = useState(false);

  useEffect(() => {
    if (hasAppeared) {
      return undefined;
    }
    const markAppeared = (): void => setHasAppeared(true);
    let timer = setTimeout(markAppeared, TRANSITION_START_TIMEOUT_MS);
    const removeStartListener = navigation.addListener('transitionStart', () => {
      clearTimeout(timer);
      timer = setTimeout(markAppeared, TRANSITION_END_TIMEOUT_MS);
    });
    const removeEndListener = navigation.addListener('transitionEnd', ({ data }) => {
      if (!data.closing) {
        markAppeared();
      }
    });
    return () => {
      clearTimeout(timer);
      removeStartListener();
      removeEndListener();
    };
  }, [navigation, hasAppeared]);

  return <HasAppearedContext value={hasAppeared}>{children}</HasAppearedContext>;
}

/**
 * Whether the screen's opening transition has ended. It stays true beneath another screen: iOS
 * keeps the document open there, and Android's view reloads it when it is attached again.
 */
export function useHasScreenAppeared(): boolean {
  return useContext(HasAppearedContext);
}

/**
 * Calls `commitInput`, then delays the screen's removal until pending changes are written. The
 * screen must disable the swipe-back gesture, which removes it natively.
 */
export function useFlushBeforeRemoval(commitInput: () => void): void {
  const navigation = useNavigation();
  const store = useAppStore();

  useEffect(() => {
    let phase: 'idle' | 'flushing' | 'flushed' = 'idle';
    return navigation.addListener('beforeRemove', async event => {
      commitInput();
      if (phase === 'flushing') {
        event.preventDefault();
      } else if (phase === 'idle' && store.getSaveStatus() !== 'saved') {
        event.preventDefault();
        phase = 'flushing';
        await store.dispatch(flushChanges());
        phase = 'flushed';
        navigation.dispatch(event.data.action);
      }
    });
  }, [navigation, store, commitInput]);
}

/** The returned function writes pending changes, then navigates unless the user has left by then. */
export function useNavigateAfterFlush(): (navigate: () => void) => Promise<void> {
  const navigation = useNavigation();
  const store = useAppStore();

  return useCallback(
    async navigate => {
      let isRemovalRequested = false;
      const removeListener = navigation.addListener('beforeRemove', () => {
        isRemovalRequested = true;
      });
      await store.dispatch(flushChanges());
      removeListener();
      if (!isRemovalRequested && navigation.isFocused()) {
        navigate();
      }
    },
    [navigation, store],
  );
}
