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

function setClockBackOneHour() {
  jest.setSystemTime(Date.now() - 3_600_000);
}

it.each([
  ['toggleTask', 'toggleTask'],
  ['toggleTask', 'repeatTask'],
  ['repeatTask', 'repeatTask'],
])('treats a quick %s and %s as one check, even if the clock goes back', async (first, second) => {
  const actions = await renderTaskActions();

  actions[first](task);
  jest.advanceTimersByTime(200);
  setClockBackOneHour();
  actions[second](task);

  expect(actions.getLog()).toMatchObject([{ action: 'checked' }]);
  expect(actions.onUncheckRequest).not.toHaveBeenCalled();
});

it('requests confirmation on a later tap, even if the clock has gone back', async () => {
  const { toggleTask, onUncheckRequest } = await renderTaskActions();

  toggleTask(task);
  jest.advanceTimersByTime(1000);
  setClockBackOneHour();
  toggleTask(task);

  expect(onUncheckRequest).toHaveBeenCalledWith(task);
});

it('checks two tasks that are tapped in quick succession', async () => {
  const { toggleTask, getLog } = await renderTaskActions();

  toggleTask(task);
  toggleTask(otherTask);

  expect(getLog()).toMatchObject([{ taskId: task.id }, { taskId: otherTask.id }]);
});
