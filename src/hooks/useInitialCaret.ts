import { useState } from 'react';
import type { TextInputProps } from 'react-native';

interface CaretProps extends Pick<TextInputProps, 'selection'> {
  onFocus: () => void;
}

/** Without a selection, a multiline input can take its first focus with the caret before `text`. */
export function useInitialCaret(text: string): CaretProps {
  const [hasHadFocus, setHasHadFocus] = useState(false);
  return {
    selection: hasHadFocus ? undefined : { start: text.length, end: text.length },
    onFocus: () => setHasHadFocus(true),
  };
}
