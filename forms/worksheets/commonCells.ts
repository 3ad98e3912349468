import { TRIAGE_CATEGORIES } from '../../src/domain/formulas/formula';
import { defineCount, defineFormula, defineText, type RowBlock } from '../schema';

export const YES_NO_UNKNOWN = { yes: 'Yes', no: 'No', unknown: 'Unknown' };

export const WIND_CELLS: RowBlock = [
  defineText('windFrom', 'Wind from', { span: 2, carriesOver: false }),
  defineText('windSpeed', 'Wind mph', { span: 2, carriesOver: false }),
];

export const WEATHER_ROW: RowBlock = [
  ...WIND_CELLS,
  defineText('temperature', 'Temperature °F', { span: 2, carriesOver: false }),
  defineText('forecast', 'Forecast', { span: 6, carriesOver: false }),
];

const TRIAGE_HEADINGS = {
  red: { label: 'Immediate (Red)', stripeColor: '#D11A2A' },
  yellow: { label: 'Delayed (Yellow)', stripeColor: '#F2C200' },
  green: { label: 'Minor or Minimal (Green)', stripeColor: '#1E8E3E' },
  gray: { label: 'Expectant (Gray, SALT)', stripeColor: '#9AA3AF' },
  black: { label: 'Dead (Black)', stripeColor: '#111827' },
};

/** Each heading names its color, so that a black-and-white print loses nothing. */
export const TRIAGE_COLUMNS = TRIAGE_CATEGORIES.map(id => {
  const { label, stripeColor } = TRIAGE_HEADINGS[id];
  return { ...defineCount(id, label, { stripeColor, heading: label.replace(' (', '\n(') }), id };
});

export const TRIAGE_TOTAL = defineFormula('total', 'Total', {
  kind: 'sum',
  operands: TRIAGE_COLUMNS.map(({ id }) => `.${id}`),
});
