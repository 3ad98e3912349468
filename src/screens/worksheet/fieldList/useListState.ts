import { useMemo, useState, type RefObject } from 'react';
import { Keyboard, type TextInput } from 'react-native';
import { isTextField } from '../../../domain/fields/input';
import { createTableRow, getUsedRowCount } from '../../../domain/fields/tableRows';
import { findField } from '../../../domain/fields/templateFields';
import type { Field, FieldRow, WorksheetTemplate } from '../../../domain/formModel/template';
import type { FieldValues } from '../../../domain/formModel/worksheet';
import { useAppStore } from '../../../redux/hooks';
import { selectFieldValues } from '../../../redux/worksheets/selectors';
import type { FieldTarget } from '../useWorksheetViews';
import { findAdjacentField, type Step } from './fieldOrder';
import { getListSection, getSectionTables } from './sections';

/** A longer table is split into pages, so the list needs no virtualization. */
export const ROWS_PER_PAGE = 20;

/** The field that the list is at. Each new object is a new request to scroll to it. */
export interface Cursor {
  field: Field;
  /** `step` is Prev, Next or Add row; `target` is Search or the Form view. */
  source: 'tap' | 'step' | 'target';
  isEditing: boolean;
  isHighlighted?: boolean;
}

export interface ListState {
  sectionId: string;
  pageIndex: number;
  expandedRows: FieldRow[];
  cursor: Cursor | null;
}

export interface ListActions {
  showSection: (sectionId: string) => void;
  /** Collapses every row. */
  showPage: (pageIndex: number) => void;
  /** Leaves the other rows as they are, so that the tapped row does not move. */
  toggleRow: (row: FieldRow) => void;
  /** Records that the input of `field` has taken focus. */
  setFocusedField: (field: Field) => void;
  /** Edits `field`, in whichever section and row it is. */
  moveToField: (field: Field) => void;
  /** Prev or Next. */
  stepFromField: (field: Field, step: Step) => void;
  stopEditing: () => void;
}

export function getPageIndex(rowNumber: number): number {
  return Math.floor((rowNumber - 1) / ROWS_PER_PAGE);
}

/** An empty table opens with its first row expanded. */
function createSectionState(
  template: WorksheetTemplate,
  values: FieldValues,
  sectionId?: string,
): ListState {
  const section = getListSection(template, sectionId);
  const expandedRows = getSectionTables(section)
    .filter(table => getUsedRowCount(table, values) === 0)
    .map(table => createTableRow(table, 1));
  return { sectionId: section.id, pageIndex: 0, expandedRows, cursor: null };
}

function createCursorState(cursor: Cursor): ListState {
  const { section, row } = cursor.field;
  return {
    sectionId: section,
    pageIndex: getPageIndex(row?.number ?? 1),
    expandedRows: row?.tableId ? [row] : [],
    cursor,
  };
}

function toggleExpandedRow(state: ListState, row: FieldRow): ListState {
  const otherRows = state.expandedRows.filter(({ id }) => id !== row.id);
  const isExpanding = otherRows.length === state.expandedRows.length;
  const isEditingOutsideRow = state.cursor?.isEditing && state.cursor.field.row?.id !== row.id;
  return {
    ...state,
    expandedRows: isExpanding ? [...otherRows, row] : otherRows,
    cursor: isEditingOutsideRow ? state.cursor : null,
  };
}

function focusField(state: ListState, field: Field): ListState {
  const isEdited = state.cursor?.isEditing && state.cursor.field.id === field.id;
  return isEdited ? state : { ...state, cursor: { field, source: 'tap', isEditing: true } };
}

function finishEditing(state: ListState): ListState {
  const { cursor } = state;
  return cursor?.isEditing
    ? { ...state, cursor: { field: cursor.field, source: 'tap', isEditing: false } }
    : state;
}

/**
 * Tracks what the list shows. The actions keep their identity. Unmounting a focused input closes
 * the keyboard, so the input of `focusHolderRef` takes the focus while a row or section is replaced.
 */
export function useListState(
  periodId: string,
  template: WorksheetTemplate,
  target: FieldTarget | null,
  focusHolderRef: RefObject<TextInput | null>,
): [ListState, ListActions] {
  const store = useAppStore();

  function createTargetState(): ListState {
    const field = target && findField(template, target.fieldId);
    const isHighlighted = target?.isHighlighted;
    return field
      ? createCursorState({ field, source: 'target', isEditing: false, isHighlighted })
      : createSectionState(template, selectFieldValues(store.getState(), periodId, template.code));
  }

  const [state, setState] = useState(createTargetState);
  const [appliedTarget, setAppliedTarget] = useState(target);
  if (target && target !== appliedTarget) {
    setAppliedTarget(target);
    setState(createTargetState());
  }

  const actions = useMemo((): ListActions => {
    const getValues = (): FieldValues =>
      selectFieldValues(store.getState(), periodId, template.code);

    function moveToField(field: Field): void {
      setState(createCursorState({ field, source: 'step', isEditing: true }));
      if (!isTextField(field)) {
        Keyboard.dismiss();
      }
    }

    function stepFromField(field: Field, step: Step): void {
      const nextField = findAdjacentField(template, field, step, getValues());
      if (!nextField) {
        return;
      }
      const isSameGroup =
        nextField.section === field.section && nextField.row?.id === field.row?.id;
      if (!isSameGroup && isTextField(nextField)) {
        focusHolderRef.current?.focus();
      }
      moveToField(nextField);
    }

    return {
      showSection: sectionId => setState(createSectionState(template, getValues(), sectionId)),
      showPage: pageIndex =>
        setState(({ sectionId }) => ({ sectionId, pageIndex, expandedRows: [], cursor: null })),
      toggleRow: row => setState(current => toggleExpandedRow(current, row)),
      setFocusedField: field => setState(current => focusField(current, field)),
      moveToField,
      stepFromField,
      stopEditing: () => setState(finishEditing),
    };
  }, [store, periodId, template, focusHolderRef]);
  return [state, actions];
}
