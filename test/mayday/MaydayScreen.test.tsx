import { act, screen } from '@testing-library/react-native';
import { MaydayButton } from '../../src/components/status/StripButtons';
import { getMaydays, getOpenMaydays } from '../../src/domain/records/maydays';
import MaydayScreen from '../../src/screens/mayday/MaydayScreen';
import { createScene, setClock } from '../records/scene';
import { advanceClock, pressText, renderScreens } from '../status/renderScreens';
import { blurInput, pressControl, typeText } from '../support/renderApp';

let scene;
let navigation;
let services;

const IncidentDetail = () => <MaydayButton incidentId="fire" />;
const getBoxText = fieldId => scene.readBox('CW-F', fieldId).text;

beforeEach(async () => {
  scene = await createScene();
  scene.addUnits({ 'Ladder 7': 4 });
  scene.updateUnit('Ladder 7', { assignment: 'Roof' });
  ({ navigation, services } = await renderScreens(scene, { IncidentDetail, Mayday: MaydayScreen }));
  await pressText('Mayday');
});

it('counts the seconds since the tap', async () => {
  await advanceClock(7000);

  expect(screen.getByText('0:07')).toBeOnTheScreen();
});

it('re-renders no other text on a tick', async () => {
  await advanceClock(1000);
  const { props } = screen.getByText('Received 14:00');

  await advanceClock(1000);

  expect(screen.getByText('Received 14:00').props).toBe(props);
});

it('keeps the screen on', () => {
  expect(services.isScreenKeptOn()).toBe(true);
});

it('adds no Mayday when the route is opened again', async () => {
  const { params } = navigation.getCurrentRoute();
  await act(async () => navigation.goBack());

  await act(async () => navigation.navigate('Mayday', params));

  expect(getMaydays(scene.data)).toHaveLength(1);
});

it('shows typed text on CW-F', async () => {
  await typeText('Problem and needs', 'Low', 'Low air');

  expect(getBoxText('mayday.1.problem')).toBe('Low air');
});

it('fills in the assignment of a unit whose name is typed', async () => {
  await typeText('Unit', 'ladder-7');
  await blurInput('Unit');

  expect(screen.getByLabelText('Assignment')).toHaveDisplayValue('Roof');
});

it('opens the time of a stamped action', async () => {
  await pressText('RIC deployed');

  await pressText('RIC deployed');

  expect(screen.getByText('Correct the time')).toBeOnTheScreen();
});

it('stamps the Mayday that the switcher selects', async () => {
  await pressText('Another');
  await pressText('Mayday 1');
  setClock('14:03');

  await pressText('Located');

  expect([1, 2].map(row => getBoxText(`mayday.${row}.located`))).toEqual(['14:03', '']);
});

it('starts a PAR with the Mayday as its trigger', async () => {
  await pressText('Start PAR');

  expect(scene.getLatestRound().trigger).toBe('Mayday or missing member');
  expect(getBoxText('mayday.1.parStarted')).toBe('14:00');
});

describe('Clear Mayday', () => {
  it('leaves the Mayday open when it is canceled', async () => {
    await pressText('Clear Mayday');
    await pressText('Cancel');

    expect(getOpenMaydays(scene.data)).toHaveLength(1);
  });

  it('replaces the timer once it is confirmed', async () => {
    setClock('14:12');

    await pressText('Clear Mayday');
    await pressText('Clear Mayday');

    expect(screen.getByText('Cleared 14:12')).toBeOnTheScreen();
  });
});

describe('Declared by mistake', () => {
  async function strikeOutMayday() {
    await pressControl('More actions');
    await pressText('Declared by mistake');
    await pressText('Strike out');
  }

  it('ends the alert and returns to the previous screen', async () => {
    await strikeOutMayday();

    expect(getOpenMaydays(scene.data)).toEqual([]);
    expect(navigation.getCurrentRoute().name).toBe('IncidentDetail');
  });

  it('shows the Mayday that is still open', async () => {
    const { maydayId } = navigation.getCurrentRoute().params;
    await pressText('Another');

    await strikeOutMayday();

    expect(navigation.getCurrentRoute().params.maydayId).toBe(maydayId);
  });
});

it('offers a new Mayday when its row is cleared on the form', async () => {
  await act(async () => scene.setValues('CW-F', { 'mayday.1.received': '' }));

  await pressText('Mayday');

  expect(screen.getByText('Received 14:00')).toBeOnTheScreen();
});
