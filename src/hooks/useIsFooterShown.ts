import { useKeyboardInset } from './useKeyboardInset';
import { useLayout } from './useLayout';

/** False above the keyboard of a phone in landscape, where only the focused input fits. */
export function useIsFooterShown(): boolean {
  const { isLandscapePhone } = useLayout();
  return useKeyboardInset() === 0 || !isLandscapePhone;
}
