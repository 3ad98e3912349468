import { createContext } from 'react';

/** Whether the screen's content spans a tablet, as opposed to a centered column. */
export const FullWidthContext = createContext(false);
