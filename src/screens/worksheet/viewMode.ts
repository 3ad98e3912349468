import { findPrintedField } from '../../domain/fields/templateFields';
import type { WorksheetCode } from '../../domain/formModel/template';
import type { Settings, WorksheetMode } from '../../domain/settings/settings';
import type { RouteParams } from '../../navigation/routes';
import { selectSettings } from '../../redux/settings/slice';
import { updateSettings } from '../../redux/settings/thunks';
import type { AppThunk } from '../../redux/store';
import { getWorksheetTemplate } from '../../templates/catalog';

export type ViewMode = WorksheetMode | 'rollCall';

function getLastUsedMode(templateCode: WorksheetCode, settings: Settings): ViewMode {
  return templateCode === 'PAR' && settings.isRollCallPreferred
    ? 'rollCall'
    : settings.worksheetMode;
}

/** The mode last used, unless the route asks for Roll call or for a field that it cannot show. */
export function getOpeningMode(params: RouteParams['Worksheet'], settings: Settings): ViewMode {
  const { templateCode, targetFieldId, opensRollCall } = params;
  if (targetFieldId !== undefined) {
    const printedField = findPrintedField(getWorksheetTemplate(templateCode), targetFieldId);
    return printedField ? settings.worksheetMode : 'fieldList';
  }
  return opensRollCall ? 'rollCall' : getLastUsedMode(templateCode, settings);
}

export function saveLastUsedMode(templateCode: WorksheetCode, mode: ViewMode): AppThunk {
  return (dispatch, getState) => {
    if (mode !== getLastUsedMode(templateCode, selectSettings(getState()))) {
      dispatch(
        updateSettings({
          ...(mode !== 'rollCall' && { worksheetMode: mode }),
          ...(templateCode === 'PAR' && { isRollCallPreferred: mode === 'rollCall' }),
        }),
      );
    }
  };
}
