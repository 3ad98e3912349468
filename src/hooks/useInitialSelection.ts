import { useState } from 'react';
import type { TextInputProps } from 'react-native';

interface SelectionProps extends Pick<TextInputProps, 'selection'> {
  onFocus: () => void;
}

/** Controls an input's selection until its first focus, which can otherwise put the caret at 0. */
export function useInitialSelection(start: number, end = start): SelectionProps {
  const [hasHadFocus, setHasHadFocus] = useState(false);
  return {
    selection: hasHadFocus ? undefined : { start, end },
    onFocus: () => setHasHadFocus(true),
  };
}
