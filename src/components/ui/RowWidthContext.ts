import { createContext } from 'react';

/** Whether a ScreenRow is a centered column, spans a tablet, or shares one line with others. */
export const RowWidthContext = createContext<'column' | 'full' | 'shared'>('column');
