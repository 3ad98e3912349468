import { createContext } from 'react';
import type { View } from 'react-native';

/** Tells the enclosing FormScrollView which field has the focus, or that none has. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);
