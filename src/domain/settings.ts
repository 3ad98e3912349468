export type WorksheetMode = 'form' | 'fieldList';

export interface Settings {
  /** The mode last used. */
  worksheetMode: WorksheetMode;
  /** Whether Roll call was the mode last used on the PAR worksheet. */
  isRollCallPreferred: boolean;
}

export const DEFAULT_SETTINGS: Settings = { worksheetMode: 'form', isRollCallPreferred: false };
