import { screen } from '@testing-library/react-native';
import { createRows } from '../../../domain/formulas/readFormula';
import { createTime } from '../../../support/clock';
import { renderWorksheet, tapField } from '../renderWorksheet';

const departure = { 'category.red': true, departed: createTime('14:00') };
const transportLog = createRows('transportLog', Array(13).fill(departure));

it('shows the count of the transport log in a blank Transported box and its total', async () => {
  await renderWorksheet('CW-M', transportLog);

  expect(screen.getAllByText('13')).toHaveLength(2);
});

it('outlines a typed count that differs from the transport log', async () => {
  await renderWorksheet('CW-M', { ...transportLog, 'patients.transported.red': '12' });

  expect(screen.getByTestId('page-warning')).toBeOnTheScreen();
});

it('gives the count of the transport log in the editor of a typed count', async () => {
  await renderWorksheet('CW-M', { ...transportLog, 'patients.transported.red': '12' });

  await tapField('patients.transported.red');

  expect(screen.getByText('The transport log counts 13')).toBeOnTheScreen();
});
