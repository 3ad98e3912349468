import { defineCount, defineFormula, defineText, type RowBlock } from '../schema';

export const YES_NO_UNKNOWN = { yes: 'Yes', no: 'No', unknown: 'Unknown' };

export const WEATHER_ROW: RowBlock = [
  defineText('windFrom', 'Wind from', { span: 2, carriesOver: false }),
  defineText('windSpeed', 'Wind mph', { span: 2, carriesOver: false }),
  defineText('temperature', 'Temperature °F', { span: 2, carriesOver: false }),
  defineText('forecast', 'Forecast', { span: 6, carriesOver: false }),
];

/** Each heading names its color, so that a black-and-white print loses nothing. */
export const TRIAGE_COLUMNS = [
  defineCount('red', 'Immediate (Red)', { stripeColor: '#D11A2A' }),
  defineCount('yellow', 'Delayed (Yellow)', { stripeColor: '#F2C200' }),
  defineCount('green', 'Minor or Minimal (Green)', { stripeColor: '#1E8E3E' }),
  defineCount('gray', 'Expectant (Gray, SALT)', { stripeColor: '#9AA3AF' }),
  defineCount('black', 'Dead (Black)', { stripeColor: '#111827' }),
].map(column => ({ ...column, heading: column.label.replace(' (', '\n(') }));

export const TRIAGE_TOTAL = defineFormula('total', 'Total', {
  kind: 'sum',
  operands: TRIAGE_COLUMNS.map(({ id }) => `.${id}`),
});
