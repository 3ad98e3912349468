import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { AppNavigation } from '../../navigation/routes';

/** A screen that reports no transition within this time appeared without one. */
const TRANSITION_START_TIMEOUT_MS = 250;

/** Longer than any stack transition, in case an interrupted one never reports its end. */
const TRANSITION_END_TIMEOUT_MS = 1500;

/**
 * Counts how often the screen has finished appearing. The native PDF view must not mount during a
 * transition, and it closes its document whenever another screen covers it. Call this hook in the
 * screen's root component, which mounts before the transition starts.
 */
export function useAppearanceCount(): number {
  const navigation = useNavigation<AppNavigation>();
  const [appearanceCount, setAppearanceCount] = useState(0);

  useFocusEffect(
    useCallback(() => {
      let timer = setTimeout(countAppearance, TRANSITION_START_TIMEOUT_MS);
      const removeStartListener = navigation.addListener('transitionStart', () => {
        clearTimeout(timer);
        timer = setTimeout(countAppearance, TRANSITION_END_TIMEOUT_MS);
      });
      const removeEndListener = navigation.addListener('transitionEnd', ({ data }) => {
        if (!data.closing) {
          countAppearance();
        }
      });

      function stopWaiting(): void {
        clearTimeout(timer);
        removeStartListener();
        removeEndListener();
      }

      function countAppearance(): void {
        stopWaiting();
        setAppearanceCount(count => count + 1);
      }

      return stopWaiting;
    }, [navigation]),
  );

  return appearanceCount;
}
