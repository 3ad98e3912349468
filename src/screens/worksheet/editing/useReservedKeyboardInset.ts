import { useState } from 'react';
import { useKeyboardInset } from '../../../hooks/useKeyboardInset';
import { useLayout } from '../../../hooks/useLayout';

/**
 * Returns the inset that the keyboard had when a field without text closed it. The reservation
 * ends when the keyboard opens again or the device rotates; without one, the result is 0.
 */
export function useReservedKeyboardInset(needsKeyboard: boolean): number {
  const inset = useKeyboardInset();
  const { isLandscape } = useLayout();
  const [previous, setPrevious] = useState({ inset, isLandscape });
  const [reservedInset, setReservedInset] = useState(0);

  if (inset !== previous.inset || isLandscape !== previous.isLandscape) {
    setPrevious({ inset, isLandscape });
    if (inset > 0 || isLandscape !== previous.isLandscape) {
      setReservedInset(0);
    }
  } else if (!needsKeyboard && inset > reservedInset) {
    setReservedInset(inset);
  }
  return reservedInset;
}
