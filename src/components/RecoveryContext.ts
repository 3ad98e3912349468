import { createContext } from 'react';

/** Reopens the damaged-database screen after the user has dismissed it. */
export const RecoveryContext = createContext<(() => void) | undefined>(undefined);
