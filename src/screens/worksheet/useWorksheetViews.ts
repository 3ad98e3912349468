import { useCallback, useEffect, useRef, useState } from 'react';
import type { WorksheetCode } from '../../domain/formModel/template';
import type { RouteParams } from '../../navigation/routes';
import { useAppStore } from '../../redux/hooks';
import { selectSettings } from '../../redux/settings/slice';
import { getOpeningMode, saveLastUsedMode, type ViewMode } from './viewMode';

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

interface WorksheetViews {
  mode: ViewMode;
  target: FieldTarget | null;
  /** Opens `mode` with `fieldId` highlighted, or else at the current position. */
  showView: (mode: ViewMode, fieldId?: string) => void;
  setPosition: (fieldId: string) => void;
}

interface ViewState extends Pick<WorksheetViews, 'mode' | 'target'> {
  params: RouteParams['Worksheet'];
}

function createTarget(
  fieldId: string | undefined,
  isHighlighted: boolean,
  searchTerms?: readonly string[],
): FieldTarget | null {
  return fieldId === undefined ? null : { fieldId, isHighlighted, searchTerms };
}

export function useWorksheetViews(params: RouteParams['Worksheet']): WorksheetViews {
  const { templateCode, targetFieldId } = params;
  const { dispatch, getState } = useAppStore();
  const createOpeningState = (): ViewState => ({
    params,
    mode: getOpeningMode(params, selectSettings(getState())),
    target: createTarget(targetFieldId, true, params.searchTerms),
  });
  const [state, setState] = useState(createOpeningState);
  const { mode, target } = state;
  const positionRef = useRef(targetFieldId);

  // Navigating to the open worksheet, as the PAR clock does, changes only its params.
  if (state.params !== params) {
    setState(createOpeningState());
  }

  // A view that opens only because it can show `targetFieldId` is not saved.
  useEffect(() => {
    if (params.opensRollCall) {
      dispatch(saveLastUsedMode(params.templateCode, 'rollCall'));
    }
  }, [dispatch, params]);

  const setPosition = useCallback((fieldId: string): void => {
    positionRef.current = fieldId;
  }, []);

  function showView(nextMode: ViewMode, fieldId?: string): void {
    positionRef.current = fieldId ?? positionRef.current;
    setState({
      params,
      mode: nextMode,
      target: createTarget(positionRef.current, fieldId !== undefined),
    });
    if (nextMode !== mode) {
      dispatch(saveLastUsedMode(templateCode, nextMode));
    }
  }

  return { mode, target, showView, setPosition };
}
