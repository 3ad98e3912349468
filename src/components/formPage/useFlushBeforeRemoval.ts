import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppStore } from '../../redux/hooks';
import { flushChanges } from '../../redux/periodContent/thunks';

/**
 * Delays the screen's removal until pending changes are written, because closing a PDF can crash
 * Android. The screen must disable the swipe-back gesture, which removes it natively.
 */
export function useFlushBeforeRemoval(): void {
  const navigation = useNavigation();
  const store = useAppStore();

  useEffect(() => {
    let phase: 'idle' | 'flushing' | 'flushed' = 'idle';
    return navigation.addListener('beforeRemove', async event => {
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
  }, [navigation, store]);
}
