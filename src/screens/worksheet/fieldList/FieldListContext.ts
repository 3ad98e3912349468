import { createContext, useContext } from 'react';
import type { Field, WorksheetTemplate } from '../../../domain/template';
import type { TextFrame } from './model/textSize';

/** What every item needs. It does not change while the user types or moves between fields. */
export interface FieldListContextValue {
  periodId: string;
  template: WorksheetTemplate;
  /** The inside of a card. */
  frame: TextFrame;
  onFieldFocus: (field: Field) => void;
  onAddRow: (tableId: string, rowNumber: number) => void;
  onClearRow: (tableId: string, rowNumber: number) => void;
  onStopEditing: () => void;
  onEditPeriod: () => void;
  onOpenSketch: (fieldId: string) => void;
}

export const FieldListContext = createContext<FieldListContextValue | null>(null);

export function useFieldListContext(): FieldListContextValue {
  const context = useContext(FieldListContext);
  if (!context) {
    throw new Error('useFieldListContext requires a FieldListContext provider');
  }
  return context;
}
