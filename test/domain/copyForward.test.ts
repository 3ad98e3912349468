import { getCopyableSections, getCopyPatch, getUndoPatch } from '../../src/domain/copyForward';
import { getWorksheetTemplate } from '../../src/templates/catalog';

function copyValues(templateCode, sourceValues, destinationValues = {}) {
  const template = getWorksheetTemplate(templateCode);
  const source = { values: sourceValues, drawings: {} };
  const fields = getCopyableSections(template, source).flatMap(section => section.fields);
  return getCopyPatch(template, fields, source, { values: destinationValues, drawings: {} }).values;
}

describe('copying', () => {
  it('copies PAR units without their results', () => {
    const values = {
      'units.1.unit': 'Engine 4',
      'rounds.1.trigger': 'Mayday',
      'rounds.7.units.1.countedCount': '4',
    };

    expect(copyValues('PAR', values)).toEqual({ 'units.1.unit': 'Engine 4' });
  });

  it('keeps a released PAR unit released', () => {
    const values = { 'units.1.unit': 'Engine 4', 'units.1.released': true };

    expect(copyValues('PAR', values)).toEqual(values);
  });

  it('copies a row added past the printed ones', () => {
    expect(copyValues('CW-F', { 'divisions.40.name': 'Roof' })).toEqual({
      'divisions.40.name': 'Roof',
    });
  });

  it('does not overwrite a value', () => {
    const values = { 'sizeUp.address': '410 Dock Street', 'sizeUp.channel': 'Tac 2' };

    expect(copyValues('CW-F', values, { 'sizeUp.address': '412' })).toEqual({
      'sizeUp.channel': 'Tac 2',
    });
  });

  it('does not add a second answer to a one-of group', () => {
    expect(
      copyValues('CW-F', { 'sizeUp.basement.yes': true }, { 'sizeUp.basement.no': true }),
    ).toEqual({});
  });

  it('does not mix two periods in one table row', () => {
    expect(
      copyValues('CW-F', { 'divisions.1.supervisor': 'Diaz' }, { 'divisions.1.name': 'Roof' }),
    ).toEqual({});
  });
});

describe('undoing', () => {
  it('clears only the copied values that are unchanged', () => {
    const copy = { values: { unchanged: 'Tac 2', edited: '410' }, strokes: {} };
    const values = { unchanged: 'Tac 2', edited: '412', typed: 'Diaz' };

    expect(getUndoPatch(copy, { values, drawings: {} }).values).toEqual({ unchanged: '' });
  });

  it('keeps the strokes drawn since', () => {
    const [copiedStroke, newStroke] = [{ color: 'red' }, { color: 'blue' }];
    const copy = { values: {}, strokes: { sketch: [copiedStroke] } };
    const drawings = { sketch: { strokes: [copiedStroke, newStroke] } };

    expect(getUndoPatch(copy, { values: {}, drawings }).strokes).toEqual({ sketch: [newStroke] });
  });
});
