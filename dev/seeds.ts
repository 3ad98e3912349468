import type { IncidentInput, PeriodInput } from '../src/domain/incident/incident';
import { toUnitDraft, writeUnitDraft } from '../src/domain/roster/unitDraft';
import { addSavedUnits } from '../src/domain/settings/department';
import { createId } from '../src/domain/utils/id';
import { selectIncidentSummaries } from '../src/redux/incidents/selectors';
import { createIncident } from '../src/redux/incidents/thunks';
import { saveEdit } from '../src/redux/records/editThunks';
import { changeDepartment } from '../src/redux/settings/thunks';
import type { AppStore } from '../src/redux/store';
import { openStore } from '../src/screens/recovery/openStore';
import { database, getOpenRepository } from './standIns/database';
import { previewServices } from './standIns/previewServices';

/** `openStore` keeps one store per repository, so this returns the store of the running app. */
function getRunningStore(): Promise<AppStore> {
  return openStore({
    ...previewServices,
    database: { ...database, openRepository: async () => getOpenRepository() },
  });
}

/** Stores what Save stores on the New incident screen. */
export async function seedIncident(input: IncidentInput, firstPeriod: PeriodInput): Promise<void> {
  const { dispatch } = await getRunningStore();
  await dispatch(createIncident(createId(), input, firstPeriod));
}

/** Stores what Save stores in the Add unit sheet, in the incident that was edited last. */
export async function seedUnits(unitNames: string[], crewCount: number): Promise<void> {
  const { dispatch, getState } = await getRunningStore();
  const periodId = selectIncidentSummaries(getState())[0]!.currentPeriodId;
  const initialDraft = toUnitDraft(undefined);
  for (const name of unitNames) {
    const draft = { ...initialDraft, name, crew: String(crewCount) };
    dispatch(changeDepartment(department => addSavedUnits(department, [{ name, crewCount }])));
    dispatch(saveEdit(periodId, edit => writeUnitDraft(edit, periodId, { draft, initialDraft })));
  }
}
