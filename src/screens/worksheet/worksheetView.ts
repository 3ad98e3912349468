import type { WorksheetCode } from '../../domain/formModel/template';

/** A request to bring a field into view. Each new object is a new request. */
export interface FieldTarget {
  fieldId: string;
  isHighlighted: boolean;
  /** Set when the field is a search result. */
  searchTerms?: readonly string[];
}

/** What the worksheet screen passes to both the Form view and the Field list. */
export interface WorksheetViewProps {
  periodId: string;
  templateCode: WorksheetCode;
  target: FieldTarget | null;
  /** Reports the edited or topmost visible field, so that the other view can open at it. */
  onPositionChange: (fieldId: string) => void;
  /** Reports whether a field is being edited. */
  onEditingChange: (isEditing: boolean) => void;
  onEditPeriod: () => void;
  onOpenSketch: (fieldId: string) => void;
}
