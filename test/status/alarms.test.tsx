import { act } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import StatusStrip from '../../src/components/status/StatusStrip';
import { useAlarms } from '../../src/components/status/useAlarms';
import { MS_PER_MINUTE } from '../../src/domain/time/duration';
import { getCurrentTimestamp } from '../../src/domain/time/timestamp';
import { updateIncident } from '../../src/redux/incidents/thunks';
import { flushChanges } from '../../src/redux/records/editThunks';
import { createScene } from '../records/scene';
import { launchStore } from '../redux/support/storeFixture';
import { advanceClock, pressText, renderScreens } from './renderScreens';

let scene;

beforeEach(async () => {
  scene = await createScene();
  jest.spyOn(Toast, 'show').mockClear();
});

/** Returns the `vibrate` mock. `params` are those of the route that the user is on. */
async function renderAlarms(params = { incidentId: 'fire' }) {
  const navigationRef = { current: { getCurrentRoute: () => ({ params }) } };
  function IncidentDetail() {
    useAlarms(navigationRef);
    return <StatusStrip incidentId="fire" />;
  }
  return (await renderScreens(scene, { IncidentDetail })).services.vibrate;
}

it('does not vibrate before a PAR is due', async () => {
  scene.setParInterval(1);
  const vibrate = await renderAlarms();

  await advanceClock(MS_PER_MINUTE - 1000);

  expect(vibrate).not.toHaveBeenCalled();
});

it('vibrates when a PAR is due and each minute after', async () => {
  scene.setParInterval(1);
  const vibrate = await renderAlarms();

  await advanceClock(3 * MS_PER_MINUTE);

  expect(vibrate).toHaveBeenCalledTimes(3);
});

it('vibrates when a turn-back is due', async () => {
  scene.typeValues('CW-H', { 'entryLog.1.onAir': '1400', 'entryLog.1.allowedMinutes': '2' });
  const vibrate = await renderAlarms();

  await advanceClock(2 * MS_PER_MINUTE);

  expect(vibrate).toHaveBeenCalledTimes(1);
});

it('stops when the alert is tapped', async () => {
  scene.setParInterval(1);
  const vibrate = await renderAlarms();
  await advanceClock(MS_PER_MINUTE);

  await pressText('PAR overdue');
  await advanceClock(2 * MS_PER_MINUTE);

  expect(vibrate).toHaveBeenCalledTimes(1);
});

it('is not acknowledged by a tap on the countdown', async () => {
  scene.setParInterval(1);
  const vibrate = await renderAlarms();

  await pressText('PAR due in 1 min');
  await advanceClock(MS_PER_MINUTE);

  expect(vibrate).toHaveBeenCalledTimes(1);
});

it('vibrates for the PAR after an acknowledged one', async () => {
  scene.addUnits({ 'Engine 4': 4 });
  scene.setParInterval(1);
  const vibrate = await renderAlarms();
  await advanceClock(MS_PER_MINUTE);
  await pressText('PAR overdue');

  await act(async () => scene.callRound({ 'Engine 4': 4 }));
  await advanceClock(MS_PER_MINUTE);

  expect(vibrate).toHaveBeenCalledTimes(2);
});

it('vibrates after a restart, before the incident is opened', async () => {
  scene.setParInterval(1);
  await scene.dispatch(flushChanges());
  scene.store = await launchStore({ repository: scene.repository });
  const vibrate = await renderAlarms({});

  await advanceClock(MS_PER_MINUTE);

  expect(vibrate).toHaveBeenCalledTimes(1);
});

it('does not vibrate for a closed incident', async () => {
  scene.setParInterval(1);
  await scene.dispatch(updateIncident('fire', { closedAt: getCurrentTimestamp() }));
  const vibrate = await renderAlarms();

  await advanceClock(2 * MS_PER_MINUTE);

  expect(vibrate).not.toHaveBeenCalled();
});

it('names the alarm in a toast on a screen outside its incident', async () => {
  scene.setParInterval(1);
  await renderAlarms({});

  await advanceClock(MS_PER_MINUTE);

  expect(Toast.show.mock.calls).toMatchObject([[{ text1: 'PAR overdue · Warehouse Fire' }]]);
});

it('shows no toast on a screen of the incident', async () => {
  scene.setParInterval(1);
  await renderAlarms({ periodId: scene.periodId });

  await advanceClock(MS_PER_MINUTE);

  expect(Toast.show).not.toHaveBeenCalled();
});
