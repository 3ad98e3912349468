import type { Incident } from '../../domain/incident/incident';
import { MAX_NAME_LENGTH } from '../../domain/incident/validation';
import {
  checkFileSize,
  IncidentFileError,
  isPortableRecord,
  type FileHeader,
  type IncidentSnapshot,
} from '../../domain/incidentFile/incidentFile';
import { readIncidentFile } from '../../domain/incidentFile/readFile';
import { mergeDepartment } from '../../domain/merge/mergeDepartment';
import { mergeIncident, type MergeResult } from '../../domain/merge/mergeIncident';
import type { Answers } from '../../domain/merge/questions';
import { getAllRecords } from '../../domain/records/incidentData';
import { getIncidentAlerts, reviseIncident } from '../../domain/records/incidentHeader';
import { indexRecordsByKey, type IncidentRecord } from '../../domain/records/record';
import type { Department } from '../../domain/settings/department';
import { getCurrentTimestamp } from '../../domain/time/timestamp';
import { sumNumbers } from '../../domain/utils/arrays';
import { createId } from '../../domain/utils/id';
import { createProgressReporter, type ExportMonitor } from '../../export/progress';
import type { IncomingFile } from '../../services/deviceServices';
import { DamagedDatabaseError } from '../../storage/errors';
import { getWorksheetTemplate } from '../../templates/catalog';
import { incidentSaved, incidentsLoaded } from '../incidents/reducer';
import {
  requireIncident,
  selectIncident,
  selectIncidentSummaries,
  selectPeriod,
} from '../incidents/selectors';
import { deletedItemsChanged, selectDeletedItems } from '../recentlyDeleted/slice';
import { correctCommit } from '../records/commitThunks';
import { closeOpenEdit, flushChanges } from '../records/editThunks';
import { selectIncidentData } from '../records/selectors';
import { selectDepartment, selectSettings, settingsChanged } from '../settings/slice';
import { changeDepartment } from '../settings/thunks';
import type { AppThunk, RootState } from '../store';
import { readSnapshot } from './exportThunks';

/** What importing one incident of a file would do. */
export interface IncidentPlan extends MergeResult {
  remote: IncidentSnapshot;
  /** Null for an incident that is new to this device. */
  local: IncidentSnapshot | null;
  /** Whether `local` is in Recently deleted, from which the import restores it. */
  isDeleted?: boolean;
}

interface CommittedPlan extends Pick<IncidentPlan, 'local'> {
  changes: IncidentSnapshot;
}

export interface OpenedFile extends FileHeader {
  plans: IncidentPlan[];
}

/** Record ids stay, because they are unique within their period only. */
function assignNewIds(
  { incident, records }: IncidentSnapshot,
  incidentId: string,
): IncidentSnapshot {
  const periodIds = new Map(incident.periods.map(({ id }) => [id, createId()]));
  const periods = incident.periods.map(period => ({
    ...period,
    id: periodIds.get(period.id)!,
    incidentId,
  }));
  return {
    incident: { ...incident, id: incidentId, periods, currentPeriodId: periods.at(-1)!.id },
    records: records.map(record => ({ ...record, periodId: periodIds.get(record.periodId)! })),
  };
}

/** Plans "Keep separate". The suffix of the name distinguishes the copy in the incident list. */
export function planSeparateCopy({ remote }: IncidentPlan): IncidentPlan {
  const { incident, records } = assignNewIds(remote, createId());
  const name = `${incident.name} (copy)`;
  const patch = name.length <= MAX_NAME_LENGTH ? { name } : {};
  const copy = { incident: reviseIncident(incident, patch, getCurrentTimestamp()), records };
  return { remote: copy, local: null, changes: copy, questions: [] };
}

function isPeriodIdUsed(state: RootState, periodId: string): boolean {
  const deletedPeriods = selectDeletedItems(state).flatMap(
    item => item.period ?? item.incident.periods,
  );
  return (
    selectPeriod(state, periodId) !== undefined || deletedPeriods.some(({ id }) => id === periodId)
  );
}

export function planImport(
  state: RootState,
  { local, remote }: Pick<IncidentPlan, 'local' | 'remote'>,
  answers: Answers = {},
): IncidentPlan {
  if (!local) {
    // A file must not write into a period of another incident.
    const hasUsedId = remote.incident.periods.some(({ id }) => isPeriodIdUsed(state, id));
    const changes = hasUsedId ? assignNewIds(remote, remote.incident.id) : remote;
    return { local, remote, changes, questions: [] };
  }
  const options = {
    answers,
    tombstoneIds: new Set(selectSettings(state).tombstoneIds),
    now: getCurrentTimestamp(),
    getTemplate: getWorksheetTemplate,
  };
  const plan = { local, remote, ...mergeIncident({ local, remote }, options) };
  return selectIncident(state, local.incident.id)
    ? plan
    : { ...plan, isDeleted: true, changes: plan.changes ?? { ...local, records: [] } };
}

export function getAnswers({ questions }: IncidentPlan): Answers {
  return Object.fromEntries(questions.map(({ id, answer }) => [id, answer]));
}

/** Returns My department with the additions of `file`, or null when there are none. */
export function planDepartment(state: RootState, { department }: FileHeader): Department | null {
  return department && mergeDepartment({ local: selectDepartment(state), remote: department });
}

function readDeletedSnapshot(incident: Incident): AppThunk<Promise<IncidentSnapshot>> {
  return async (_dispatch, _getState, { repository }) => {
    const periodIds = incident.periods.map(period => period.id);
    const recordLists = await Promise.all([
      repository.readRecords(periodIds),
      ...periodIds.map(periodId => repository.readStrokes(periodId)),
    ]);
    return { incident, records: recordLists.flat() };
  };
}

function readLocalSnapshot(incidentId: string): AppThunk<Promise<IncidentSnapshot | null>> {
  return async (dispatch, getState) => {
    if (selectIncident(getState(), incidentId)) {
      const { unreadableParts, ...snapshot } = await dispatch(readSnapshot(incidentId));
      if (unreadableParts.length > 0) {
        throw new DamagedDatabaseError(`Some records of incidentId "${incidentId}" cannot be read`);
      }
      return snapshot;
    }
    const deletedItem = selectDeletedItems(getState()).find(({ id }) => id === incidentId);
    return deletedItem && !deletedItem.period
      ? dispatch(readDeletedSnapshot(deletedItem.incident))
      : null;
  };
}

function readPlan(remote: IncidentSnapshot, answers?: Answers): AppThunk<Promise<IncidentPlan>> {
  return async (dispatch, getState) => {
    const local = await dispatch(readLocalSnapshot(remote.incident.id));
    return planImport(getState(), { local, remote }, answers);
  };
}

async function readFileText(file: IncomingFile): Promise<string> {
  try {
    checkFileSize(file.byteCount);
    return await file.readText().catch(error => {
      throw new IncidentFileError('unreadable', `readText failed: ${String(error)}`);
    });
  } finally {
    await file.discard();
  }
}

/** Writes nothing. Rejects with IncidentFileError when the file cannot be imported. */
export function openFile(
  file: IncomingFile,
  monitor: ExportMonitor,
): AppThunk<Promise<OpenedFile>> {
  return async dispatch => {
    const { reportProgress } = createProgressReporter(monitor);
    const { snapshots, ...header } = await readIncidentFile(
      await readFileText(file),
      (stepNumber, stepCount) => reportProgress({ label: 'Reading', stepNumber, stepCount }),
    );
    const plans: IncidentPlan[] = [];
    for (const remote of snapshots) {
      const stepNumber = plans.length + 1;
      await reportProgress({ label: 'Comparing', stepNumber, stepCount: snapshots.length });
      plans.push(await dispatch(readPlan(remote)));
    }
    return { ...header, plans };
  };
}

/** Merges the committed `changes` with the edits that this device has made since it read `local`. */
function mergeLaterEdits(state: RootState, { local, changes }: CommittedPlan): IncidentSnapshot {
  const { id, periods } = changes.incident;
  const addToLocal = (records: readonly IncidentRecord[]): IncidentRecord[] => [
    ...indexRecordsByKey(local!.records.concat(records.filter(isPortableRecord))).values(),
  ];
  const data = selectIncidentData(state, id)!;
  const incident = { ...requireIncident(state, id), periods };
  const plan = planImport(state, {
    local: { incident, records: addToLocal(getAllRecords(data)) },
    remote: { incident: changes.incident, records: addToLocal(changes.records) },
  });
  // If `data` was loaded after the commit, it has imported alerts that `incident.alerts` lacks.
  const alerts = getIncidentAlerts(data);
  return plan.changes ?? { incident: { ...changes.incident, alerts }, records: [] };
}

function publishSnapshots(snapshots: readonly IncidentSnapshot[]): AppThunk {
  return (dispatch, getState) => {
    snapshots
      .filter(({ incident }) => selectIncidentData(getState(), incident.id))
      .forEach(snapshot => dispatch(incidentSaved(snapshot)));
    // A single action, because the incident list is sorted again after each one.
    const incidents = snapshots.map(snapshot => snapshot.incident);
    dispatch(incidentsLoaded([...selectIncidentSummaries(getState()), ...incidents]));
    const deletedItems = selectDeletedItems(getState()).filter(
      ({ id, period }) => period || !selectIncident(getState(), id),
    );
    dispatch(deletedItemsChanged(deletedItems));
  };
}

/** Shows the committed import, together with whatever was changed since `initialState`. */
function publishImport(
  plans: readonly CommittedPlan[],
  initialState: RootState,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(closeOpenEdit());
    const state = getState();
    const isEdited = ({ changes: { incident } }: CommittedPlan): boolean =>
      selectIncidentData(state, incident.id) !== selectIncidentData(initialState, incident.id);
    dispatch(publishSnapshots(plans.flatMap(plan => (isEdited(plan) ? [] : plan.changes))));
    await Promise.all(
      plans
        .filter(isEdited)
        .map(plan => dispatch(correctCommit(plan.changes, mergeLaterEdits(state, plan)))),
    );
  };
}

/**
 * Merges again with the plans' answers, in case this device has changed since, and stores the
 * result in one transaction. After a failure or a cancellation it rejects, and nothing has changed.
 */
export function importFile(file: OpenedFile, monitor: ExportMonitor): AppThunk<Promise<void>> {
  return (dispatch, getState, { repository, writeQueue, runExclusively }) =>
    runExclusively(async () => {
      const { reportProgress, yieldIfDue } = createProgressReporter(monitor);
      const initialState = getState();
      await dispatch(flushChanges());
      if (writeQueue.getSaveStatus() === 'notSaved') {
        throw new Error('The retry of a pending change would overwrite imported records');
      }

      const plans: CommittedPlan[] = [];
      for (const plan of file.plans.filter(({ changes }) => changes)) {
        await yieldIfDue();
        const { local, changes } = await dispatch(readPlan(plan.remote, getAnswers(plan)));
        plans.push(...(changes ? [{ local, changes }] : []));
      }
      const snapshots = plans.map(plan => plan.changes);
      const localDepartment = selectDepartment(getState());
      const department = planDepartment(getState(), file);
      const settings = department ? { department } : {};
      const stepCount = sumNumbers(snapshots.map(({ records }) => records.length));
      await repository.importIncidents(snapshots, settings, stepNumber =>
        reportProgress({ label: 'Saving entries', stepNumber, stepCount }),
      );
      if (selectDepartment(getState()) === localDepartment) {
        dispatch(settingsChanged(settings));
      } else {
        dispatch(changeDepartment(current => planDepartment(getState(), file) ?? current));
      }
      await dispatch(publishImport(plans, initialState));
    });
}
