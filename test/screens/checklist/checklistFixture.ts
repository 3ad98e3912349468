import { screen } from '@testing-library/react-native';
import { flushChanges } from '../../../src/redux/records/editThunks';
import { getChecklistTemplate } from '../../../src/templates/catalog';
import { readStoredContent } from '../../storage/support/repositories';
import { createIncidentFixture } from '../../support/incidentFixture';
import { pressControl, renderApp } from '../../support/renderApp';

export const [FIRST_TASK] = getChecklistTemplate('IC').tasks;

export function getLogRows() {
  return screen.getAllByHintText('Corrects the time');
}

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
    return (await readStoredContent(services.repository, periodId)).checklists.IC;
  }

  return { readStoredRun };
}
