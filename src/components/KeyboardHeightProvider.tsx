import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardHeightContext } from '../hooks/useKeyboardInset';
import { useServices } from '../services/ServicesContext';

interface Props {
  children: ReactNode;
}

/** Subscribes at the root, so that a bar mounted after the keyboard opened still has its height. */
export default function KeyboardHeightProvider({ children }: Props): ReactElement {
  const { systemEvents } = useServices();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => systemEvents.subscribeToKeyboardHeight(setKeyboardHeight), [systemEvents]);

  return <KeyboardHeightContext value={keyboardHeight}>{children}</KeyboardHeightContext>;
}
