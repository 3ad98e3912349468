import { screen } from '@testing-library/react-native';
import { pressControl, pressControls, renderApp, typeText } from '../../support/renderApp';

let repository;

async function readDepartment() {
  return (await repository.getSettings()).department;
}

async function addNames(noun, text) {
  await typeText(`New ${noun}, separated by commas`, text);
  await pressControl(`Add ${noun}`);
}

beforeEach(async () => {
  ({ repository } = await renderApp());
  await pressControls('More actions', /^My department/);
  await addNames('units', 'E4, L7');
});

it('saves my name, position, hospitals and interval', async () => {
  await typeText('My name', 'Capt. Peña');
  await addNames('hospitals', 'St. Brigid; Lakeside');
  await pressControls('Safety Officer', /^PAR interval/, '15 min');

  expect(await readDepartment()).toMatchObject({
    userName: 'Capt. Peña',
    position: 'SOFR',
    hospitals: ['St. Brigid', 'Lakeside'],
    parIntervalMinutes: 15,
  });
});

it('saves a unit once, however it is spelled', async () => {
  await addNames('units', 'e-4, M3');

  expect((await readDepartment()).units.map(({ name }) => name)).toEqual(['E4', 'L7', 'M3']);
});

it.each([
  ['Unit', 'l 7', 'L7 is already saved'],
  ['Usual crew', 'four', 'Enter a whole number, or leave it blank'],
])('rejects %s "%s"', async (label, text, expectedError) => {
  await pressControl(/^E4/);
  await typeText(label, text);

  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it('removes a deleted unit from its group', async () => {
  await pressControl('New group');
  await typeText('Group name', 'First alarm');
  await pressControls('E4', 'L7', 'Save');

  await pressControls('E4, crew unknown', 'Remove unit');

  const { units, groups } = await readDepartment();
  expect(groups).toMatchObject([{ name: 'First alarm', unitIds: [units[0].id] }]);
});

it('reports a failed write', async () => {
  repository.failWrites();

  await typeText('Agency', 'Port Alder');

  expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
});
