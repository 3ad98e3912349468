import { appendChange } from '../../src/storage/pendingChanges';
import {
  buildCheckChange,
  buildNoteChange,
  buildPngChange,
  buildStrokesChange,
  buildValuesChange,
  STROKE,
} from './support/builders';

function coalesceChanges(changes) {
  return changes.reduce(appendChange, []).map(pending => pending.change);
}

const unitChange = buildValuesChange({ unit: 'E' });

it.each([
  ['one field', [unitChange, buildValuesChange({ unit: 'E1' })]],
  ['one drawing', [buildStrokesChange([STROKE]), buildStrokesChange([])]],
  ['one note', [buildNoteChange(1, 'C'), buildNoteChange(1, 'Co')]],
])('keeps only the latest change to %s', (_description, changes) => {
  expect(coalesceChanges(changes)).toEqual([changes[1]]);
});

it.each([
  ['a field in two periods', [unitChange, { ...unitChange, periodId: 'fire-op2' }]],
  ['a field in two worksheets', [unitChange, { ...unitChange, templateCode: 'CW-A' }]],
  ['a partly rewritten patch', [buildValuesChange({ unit: 'E1', task: 'Attack' }), unitChange]],
  ['a check and an uncheck', [buildCheckChange(1, true), buildCheckChange(2, false)]],
  ['strokes and their PNG path', [buildStrokesChange([STROKE]), buildPngChange('sketch.png')]],
])('keeps both changes for %s', (_description, changes) => {
  expect(coalesceChanges(changes)).toEqual(changes);
});
