import { TextInput } from 'react-native';
import type { Unsubscribe } from '../../src/services/deviceServices';

const TEXT_INPUT_SELECTOR = 'textarea, input:not(.date-time-picker)';

const listeners = new Set<(height: number) => void>();

export function subscribeToKeyboardHeight(listener: (height: number) => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Covers the foot of the window while a text input has focus, as a phone's keyboard does. */
export function simulateKeyboard(keyboardHeight: number): void {
  const panel = document.querySelector<HTMLElement>('#keyboard')!;
  panel.style.height = `${keyboardHeight}px`;

  const updatePanel = (): void => {
    panel.hidden = !document.activeElement?.matches(TEXT_INPUT_SELECTOR);
    listeners.forEach(listener => listener(panel.hidden ? 0 : keyboardHeight));
  };
  // Deferred, so that the keyboard stays open when focus moves between two inputs.
  document.addEventListener('focusin', () => setTimeout(updatePanel));
  document.addEventListener('focusout', () => setTimeout(updatePanel));
}

/** A click on a button blurs a browser's focused input; a tap on a phone does not. */
export function keepInputFocusOnClick(): void {
  document.addEventListener('mousedown', event => {
    const isTyping = document.activeElement?.matches(TEXT_INPUT_SELECTOR);
    if (isTyping && !(event.target as Element).matches('input, textarea')) {
      event.preventDefault();
    }
  });
}

/** react-native-web has only the predecessor of `currentlyFocusedInput`. */
export function addCurrentlyFocusedInput(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.activeElement?.closest(TEXT_INPUT_SELECTOR),
  });
}
