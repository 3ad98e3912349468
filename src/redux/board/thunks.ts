import { getDefaultIncidentName } from '../../domain/board/kinds';
import type { IncidentKind, IncidentSummary } from '../../domain/incident/incident';
import { getDefaultPeriodRange, getPeriodProgress } from '../../domain/incident/periods';
import type { Edit } from '../../domain/records/edit';
import { undoEdit } from '../../domain/records/undo';
import { getParClock, setParInterval } from '../../domain/rollCall/parClock';
import { createIncident, updateIncident } from '../incidents/thunks';
import { saveEdit } from '../records/editThunks';
import { openPeriod } from '../records/loadThunks';
import { selectDepartment } from '../settings/slice';
import type { AppThunk } from '../store';

/** Leaves a clock that the user has set or stopped as it is. */
function startDefaultParClock(periodId: string): AppThunk {
  return (dispatch, getState) => {
    const { parIntervalMinutes } = selectDepartment(getState());
    dispatch(
      saveEdit(periodId, edit => {
        const { intervalMinutes, stoppedAt } = getParClock(edit.data);
        if (parIntervalMinutes !== null && intervalMinutes === null && stoppedAt === null) {
          setParInterval(edit, periodId, parIntervalMinutes);
        }
      }),
    );
  };
}

/** Creates an incident that starts now and is named for its kind and time. */
export function startIncident(incidentId: string, kind: IncidentKind): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { userName, workPeriodMinutes } = selectDepartment(getState());
    const range = getDefaultPeriodRange(Date.now());
    const { currentPeriodId } = await dispatch(
      createIncident(
        incidentId,
        { name: getDefaultIncidentName(kind, range.start), number: null, kind, workPeriodMinutes },
        { ...range, completedBy: userName.trim() || null },
      ),
    );
    await dispatch(openPeriod(currentPeriodId));
    dispatch(startDefaultParClock(currentPeriodId));
  };
}

/**
 * Setting the first kind also applies the department's work period and, if the latest period is in
 * progress, its PAR interval. Changing the kind updates the name if it is still the default.
 */
export function setIncidentKind(
  incident: IncidentSummary,
  kind: IncidentKind,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { id, latestPeriod } = incident;
    if (incident.kind) {
      const { start } = incident.periods[0]!;
      const hasDefaultName = incident.name === getDefaultIncidentName(incident.kind, start);
      const name = hasDefaultName ? getDefaultIncidentName(kind, start) : incident.name;
      await dispatch(updateIncident(id, { kind, name }));
      return;
    }
    const workPeriodMinutes =
      incident.workPeriodMinutes ?? selectDepartment(getState()).workPeriodMinutes;
    await dispatch(updateIncident(id, { kind, workPeriodMinutes }));
    if (!incident.closedAt && getPeriodProgress(latestPeriod, Date.now()).phase === 'underWay') {
      dispatch(startDefaultParClock(latestPeriod.id));
    }
  };
}

/** Like `saveEdit`, but returns the thunk that undoes the edit, or null if it changed nothing. */
export function saveUndoableEdit(
  periodId: string,
  writeEdit: (edit: Edit) => void,
): AppThunk<AppThunk | null | undefined> {
  return saveEdit(periodId, edit => {
    const before = edit.data;
    writeEdit(edit);
    return edit.changedRecords.size > 0
      ? saveEdit(periodId, laterEdit => undoEdit(laterEdit, before, edit))
      : null;
  });
}
