import { flushChanges } from '../../../src/redux/records/editThunks';
import { getChecklistTemplate } from '../../../src/templates/catalog';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderApp } from '../../support/renderApp';

export const [FIRST_TASK] = getChecklistTemplate('IC').tasks;

/** Opens the IC checklist after storing the thunks that `getSeedThunks(runKey)` returns. */
export async function renderChecklist(getSeedThunks = _runKey => []) {
  const { services, store, periodId } = await createIncidentFixture();
  getSeedThunks({ periodId, role: 'IC' }).forEach(thunk => store.dispatch(thunk));
  await store.dispatch(flushChanges());

  await renderApp(services);
  await pressControl(/^Warehouse Fire/);
  await pressControl('Checklists', 'tab');
  await pressControl(/^Incident Commander/);

  async function readStoredRun() {
    return (await services.repository.getPeriodRecord(periodId)).content.checklists.IC;
  }

  return { readStoredRun };
}
