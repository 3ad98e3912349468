import { useCallback, useEffect, useRef, useState } from 'react';
import type { RouteParams } from '../../navigation/routes';
import { useAppStore } from '../../redux/hooks';
import { selectSettings } from '../../redux/settings/slice';
import { getOpeningMode, saveLastUsedMode, type ViewMode } from './viewMode';
import type { FieldTarget } from './worksheetView';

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
