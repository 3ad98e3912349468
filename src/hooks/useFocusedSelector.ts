import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppSelector, useAppStore } from '../redux/hooks';
import type { RootState } from '../redux/store';

/**
 * Like `useAppSelector`, but a covered screen keeps the state that it last showed. A costly selector
 * would otherwise compute, and its screen render, at each keystroke on the screen above.
 */
export function useFocusedSelector<Result>(selector: (state: RootState) => Result): Result {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const frozenState = useMemo(() => (isFocused ? null : store.getState()), [isFocused, store]);
  return useAppSelector(state => selector(frozenState ?? state));
}
