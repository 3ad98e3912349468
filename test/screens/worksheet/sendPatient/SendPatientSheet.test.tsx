import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DEFAULT_DEPARTMENT } from '../../../../src/domain/settings/department';
import { updateSettings } from '../../../../src/redux/settings/thunks';
import { pressControl, typeText } from '../../../support/renderApp';
import { renderFieldList } from '../fieldList/renderFieldList';

const RESOURCES = {
  'patients.first.red': '40',
  'hospitals.1.name': 'St. Anne',
  'hospitals.1.redCapacity': '1',
  'hospitals.1.yellowCapacity': '4',
  'hospitals.2.name': 'Lakeside',
  'vehicles.1.unit': 'Medic 2',
  'vehicles.2.unit': 'Medic 9',
};
const CURRENT_TIME = expect.stringMatching(/^2027-01-09T14:00/);

async function openTransportLog(values = {}) {
  const fixture = await renderFieldList('CW-M', null, { ...RESOURCES, ...values });
  await pressControl('Transport log');
  return fixture;
}

/** Opens the sheet and taps each of `labels` in it. Returns the number of taps. */
async function tapInSheet(...labels) {
  await pressControl('Send a patient');
  const sheet = within(screen.getByLabelText(/^Patient \d+$/));
  for (const label of labels) {
    await act(async () => fireEvent.press(sheet.getByText(label)));
  }
  return 1 + labels.length;
}

it('sends a patient in four taps and no typing', async () => {
  const { getValues } = await openTransportLog();

  const tapCount = await tapInSheet('Red', 'Medic 9', 'St. Anne');

  expect(tapCount).toBe(4);
  expect(getValues()).toEqual({
    ...RESOURCES,
    'transportLog.1.category.red': true,
    'transportLog.1.unit': 'Medic 9',
    'transportLog.1.destination': 'St. Anne',
    'transportLog.1.departed': CURRENT_TIME,
    'vehicles.2.committed': CURRENT_TIME,
  });
});

it('sends 40 patients in at most 130 taps', async () => {
  await openTransportLog();
  const labels = Array.from({ length: 40 }, (_, index) =>
    index % 2 === 0 ? ['Red', 'Medic 2', 'St. Anne'] : ['Green', 'Medic 9', 'Lakeside'],
  );

  const tapCount = await tapInSheet(...labels.flat());
  await pressControl('Close');

  expect(tapCount + 1).toBeLessThanOrEqual(130);
  expect(screen.getByLabelText('Departed, 40')).toBeOnTheScreen();
});

it.each([
  [[], 'St. Anne, 5 open'],
  [['Yellow'], 'St. Anne, 4 Yellow open'],
  [['Red', 'St. Anne', 'Red'], 'St. Anne, Full for Red'],
  [['Red'], 'Lakeside, Beds unknown'],
])('after taps on %j a hospital reads "%s"', async (labels, expectedName) => {
  await openTransportLog();

  await tapInSheet(...labels);

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

it('asks for a category instead of sending a second patient on a repeated tap', async () => {
  await openTransportLog();

  await tapInSheet('Red', 'St. Anne', 'St. Anne');

  expect(screen.getByText('Choose a category first')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Patient 2' })).toBeOnTheScreen();
});

it('leaves the tag number blank for the next patient', async () => {
  const { getValues } = await openTransportLog();
  await tapInSheet('Red');
  await typeText('Tag number', '107');

  await pressControl(/^Lakeside/);

  expect(getValues()['transportLog.1.tagNumber']).toBe('107');
  expect(screen.getByLabelText('Tag number')).toHaveDisplayValue('');
});

it('offers a typed unit and hospital for the next patient', async () => {
  await openTransportLog();
  await tapInSheet('Red');
  await pressControl('Other…, unit');
  await typeText('Unit name', 'Air 1 ');
  await pressControl('Other…, hospital');
  await typeText('Hospital name', 'Valley');

  await pressControl('Send');

  expect(screen.getByRole('button', { name: 'Air 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Valley/ })).toBeOnTheScreen();
});

it('offers the hospitals of My department while the Hospitals table is empty', async () => {
  const { store } = await renderFieldList('CW-M', 'transportLog.1.tagNumber');
  const department = { ...DEFAULT_DEPARTMENT, hospitals: ['Valley'] };
  await act(async () => store.dispatch(updateSettings({ department })));

  await tapInSheet();

  expect(screen.getByRole('button', { name: 'Valley, Beds unknown' })).toBeOnTheScreen();
});

it('restores the worksheet with Undo', async () => {
  const { getValues } = await openTransportLog();

  await tapInSheet('Red', 'Medic 9', 'St. Anne', 'Undo Patient 1');

  expect(getValues()).toEqual(RESOURCES);
});

it('asks before it discards a typed tag number', async () => {
  await openTransportLog();
  await tapInSheet();
  await typeText('Tag number', '107');

  await pressControl('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('refuses patient 501 with a message that names the limit', async () => {
  await openTransportLog({ 'transportLog.500.tagNumber': '500' });

  await tapInSheet('Red', 'St. Anne');

  expect(screen.getByText('A table can have at most 500 rows')).toBeOnTheScreen();
});
