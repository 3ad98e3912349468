import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { memoizeByIdentity } from '../domain/utils/memoize';
import { useAppStore } from '../redux/hooks';
import type { RootState } from '../redux/store';

/**
 * Like `useAppSelector`, but a covered screen ignores the store until it has the focus again. It
 * would otherwise run `selector`, and render, at each keystroke on the screen above.
 */
export function useFocusedSelector<Result>(selector: (state: RootState) => Result): Result {
  const store = useAppStore();
  const navigation = useNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', onChange),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    [store, navigation],
  );
  const selectResult = memoizeByIdentity(selector);
  return useSyncExternalStore(subscribe, () => selectResult(store.getState()));
}
