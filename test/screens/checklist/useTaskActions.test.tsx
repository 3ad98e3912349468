import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { selectLog } from '../../../src/redux/checklists/selectors';
import { useTaskActions } from '../../../src/screens/checklist/useTaskActions';
import { getChecklistTemplate } from '../../../src/templates/catalog';
import { createIncidentFixture } from '../../support/incidentFixture';

const [task, otherTask] = getChecklistTemplate('IC').tasks;

async function renderTaskActions() {
  const { store, periodId } = await createIncidentFixture();
  const runKey = { periodId, role: 'IC' };
  const onUncheckRequest = jest.fn();
  const { result } = renderHook(() => useTaskActions(runKey, onUncheckRequest), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return { ...result.current, onUncheckRequest, getLog: () => selectLog(store.getState(), runKey) };
}

it('requests confirmation for a checked task', async () => {
  const { toggleTask, onUncheckRequest } = await renderTaskActions();

  toggleTask(task);
  toggleTask(task);

  expect(onUncheckRequest).toHaveBeenCalledWith(task);
});

it('checks two tasks that are tapped in quick succession', async () => {
  const { toggleTask, getLog } = await renderTaskActions();

  toggleTask(task);
  toggleTask(otherTask);

  expect(getLog()).toMatchObject([{ taskId: task.id }, { taskId: otherTask.id }]);
});
