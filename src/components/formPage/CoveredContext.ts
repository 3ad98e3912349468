import { createContext } from 'react';

/** Whether the nearest CoverableView is covered. */
export const CoveredContext = createContext(false);
