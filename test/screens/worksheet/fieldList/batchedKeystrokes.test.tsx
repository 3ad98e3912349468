import { act, screen } from '@testing-library/react-native';
import { BATCH_TIMEOUT_MS } from '../../../../src/redux/store';
import { blurInput, pressControl, typeText } from '../../../support/renderApp';
import { renderFieldList } from './renderFieldList';

const INPUT_LABEL = 'First count, Delayed (Yellow)';

const getTotal = () => screen.getByLabelText(/^First count, Total/);

let list;

beforeEach(async () => {
  list = await renderFieldList('CW-M', 'patients.first.red', { 'patients.first.red': '100' });
  await typeText(INPUT_LABEL, '1', '12');
});

it('stores each keystroke at once', () => {
  expect(list.getValues()['patients.first.yellow']).toBe('12');
});

it('shows each keystroke in its input at once', () => {
  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('12');
});

it('updates a total at once for the first keystroke only', () => {
  expect(getTotal()).toHaveTextContent(/101$/);
});

it('updates a total for later keystrokes within BATCH_TIMEOUT_MS', async () => {
  await act(() => jest.advanceTimersByTimeAsync(BATCH_TIMEOUT_MS));

  expect(getTotal()).toHaveTextContent(/112$/);
});

it('updates a total at once on blur', async () => {
  await blurInput(INPUT_LABEL);

  expect(getTotal()).toHaveTextContent(/112$/);
});

it('steps a count from its last keystroke', async () => {
  await pressControl(`Increase ${INPUT_LABEL}`);

  expect(screen.getByLabelText(INPUT_LABEL)).toHaveDisplayValue('13');
});
