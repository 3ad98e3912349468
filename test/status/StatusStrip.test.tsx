import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import StatusStrip from '../../src/components/status/StatusStrip';
import { getCurrentTimestamp } from '../../src/domain/time/timestamp';
import { updateIncident } from '../../src/redux/incidents/thunks';
import { addMayday } from '../../src/redux/mayday/thunks';
import { lightColors } from '../../src/theme/colors';
import { createScene, setClock } from '../records/scene';
import { advanceClock, pressText, renderScreens } from './renderScreens';

let scene;

beforeEach(async () => {
  scene = await createScene();
});

function renderStrip(onRender = () => {}) {
  const IncidentDetail = () => (
    <Profiler id="strip" onRender={onRender}>
      <StatusStrip incidentId="fire" />
    </Profiler>
  );
  return renderScreens(scene, { IncidentDetail });
}

it('shows the elapsed time beneath a countdown', async () => {
  scene.setParInterval(20);

  await renderStrip();

  expect(screen.getByLabelText('PAR due in 20 min, 6 h elapsed')).toBeOnTheScreen();
});

it('has the danger fill once the PAR is due', async () => {
  scene.setParInterval(1);
  await renderStrip();

  await advanceClock(60_000);

  expect(screen.getByLabelText(/^PAR overdue/)).toHaveStyle({
    backgroundColor: lightColors.dangerFill,
  });
});

it.each([
  ['a tick that changes no text', () => advanceClock(30_000)],
  ['a keystroke', () => act(async () => scene.typeValues('PAR', { 'notes.text': 'Wind' }))],
])('does not render on %s', async (_description, causeUpdate) => {
  scene.setParInterval(20);
  const onRender = jest.fn();
  await renderStrip(onRender);
  onRender.mockClear();

  await causeUpdate();

  expect(onRender).not.toHaveBeenCalled();
});

it('opens the Board from the elapsed time', async () => {
  const { navigation } = await renderStrip();

  await pressText('6 h elapsed');

  expect(navigation.getCurrentRoute().name).toBe('Board');
});

it("opens an entrant's row in the period in which it was recorded", async () => {
  scene.typeValues('CW-H', { 'entryLog.2.onAir': '1400', 'entryLog.2.allowedMinutes': '20' });
  await scene.startNextPeriod();
  const { navigation } = await renderStrip();

  await pressText('Turn back in 20 min');

  expect(navigation.getCurrentRoute().params).toEqual({
    periodId: scene.firstPeriodId,
    templateCode: 'CW-H',
    targetFieldId: 'entryLog.2.out',
  });
});

it('opens a less urgent alert from "+1"', async () => {
  scene.setParInterval(20);
  scene.dispatch(addMayday('fire'));
  setClock('14:20');
  const { navigation } = await renderStrip();

  await pressText('+1');
  await pressText('PAR overdue');

  expect(navigation.getCurrentRoute().params).toMatchObject({ opensRollCall: true });
});

it('has no Mayday button for a closed incident', async () => {
  await scene.dispatch(updateIncident('fire', { closedAt: getCurrentTimestamp() }));

  await renderStrip();

  expect(screen.getByText('Incident closed')).toBeOnTheScreen();
  expect(screen.queryByText('Mayday')).toBeNull();
});

describe('the screen', () => {
  it('is not kept on without a countdown', async () => {
    const { services } = await renderStrip();

    expect(services.isScreenKeptOn()).toBe(false);
  });

  it('is kept on while a countdown is in view', async () => {
    scene.setParInterval(20);

    const { services } = await renderStrip();

    expect(services.isScreenKeptOn()).toBe(true);
  });

  it('is not kept on by a countdown beneath another screen', async () => {
    scene.setParInterval(20);
    const { services, navigation } = await renderStrip();

    await act(async () => navigation.navigate('Worksheet'));

    expect(services.isScreenKeptOn()).toBe(false);
  });
});
