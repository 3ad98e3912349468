import { EMPTY_UNIT_DRAFT } from '../../../src/domain/rollCall/unitDraft';
import {
  canRemoveUnit,
  getEditUnitPatch,
  getFullCrewPatch,
  getReinstateUnitPatch,
  getReleaseUnitPatch,
  getRemoveUnitPatch,
} from '../../../src/domain/rollCall/unitPatches';
import { createParWorksheet } from './parWorksheet';

describe.each(['3', '', 'unk'])('a unit with crew "%s"', crew => {
  it('joins the round in progress when it arrives', () => {
    const par = createParWorksheet('4');
    par.startRound();

    par.addUnit('Medic 2', crew);
    par.countUnit(1, 4);
    par.finishRound();

    expect(par.readResult(1)).toBe('1 unit not answered');
  });

  it('does not join a round that was completed before it arrived', () => {
    const par = createParWorksheet('4');
    par.startRound();
    par.countUnit(1, 4);

    par.addUnit('Medic 2', crew);

    expect(par.readResult(1)).toBe('All accounted for');
  });

  it('stays silent in the round in progress when it is released', () => {
    const par = createParWorksheet('4', crew);
    par.startRound();
    par.countUnit(1, 4);

    par.applyPatch(getReleaseUnitPatch, 2);

    expect(par.readResult(1)).toBe('1 unit not answered');
  });

  it('is not called after its release', () => {
    const par = createParWorksheet('4', crew);
    par.applyPatch(getReleaseUnitPatch, 2);

    par.startRound();
    par.countUnit(1, 4);

    expect(par.readResult(1)).toBe('All accounted for');
  });

  it('joins the round in progress when it is reinstated', () => {
    const par = createParWorksheet('4', crew);
    par.applyPatch(getReleaseUnitPatch, 2);
    par.startRound();

    par.applyPatch(getReinstateUnitPatch, 2);

    expect(par.readResult(1)).toBe('2 units not answered');
  });

  describe('whose Expected is blank in a round filled in on the form', () => {
    function createSkippedRound() {
      const par = createParWorksheet('4', crew);
      par.startRound();
      par.finishRound();
      par.setValues({
        'rounds.2.units.1.expectedCount': '4',
        'rounds.2.units.1.countedCount': '4',
        'rounds.2.completedAt': '08:30',
      });
      return par;
    }

    it('stays not answered there when it is released', () => {
      const par = createSkippedRound();

      par.applyPatch(getReleaseUnitPatch, 2);

      expect(par.readResult(2)).toBe('1 unit not answered');
    });

    it('stays out of that round when it is reinstated', () => {
      const par = createSkippedRound();
      par.setValues({ 'units.2.released': true });

      par.applyPatch(getReinstateUnitPatch, 2);

      expect(par.readResult(2)).toBe('All accounted for');
    });
  });
});

describe('a new crew size', () => {
  const draft = { ...EMPTY_UNIT_DRAFT, name: 'Engine 1', crew: '5' };

  it('applies to the round in progress', () => {
    const par = createParWorksheet('4', '3');
    par.startRound();
    par.countUnit(1, 4);

    par.applyPatch(getEditUnitPatch, 1, draft);

    expect(par.readResult(1)).toBe('1 missing, 1 unit not answered');
  });

  it('applies to the next round and not to the finished one', () => {
    const par = createParWorksheet('4');
    par.startRound();
    par.countUnit(1, 4);

    par.applyPatch(getEditUnitPatch, 1, draft);
    par.startRound();

    expect(par.values).toMatchObject({
      'rounds.1.units.1.expectedCount': '4',
      'rounds.2.units.1.expectedCount': '5',
    });
  });
});

describe('setting an unknown crew size during a round', () => {
  it('confirms a silent unit', () => {
    const par = createParWorksheet('unk');
    par.startRound();

    par.applyPatch(getFullCrewPatch, 1, 1, 4);

    expect(par.readResult(1)).toBe('All accounted for');
  });

  it('keeps a lower count as a shortfall', () => {
    const par = createParWorksheet('');
    par.startRound();
    par.countUnit(1, 3);

    par.applyPatch(getFullCrewPatch, 1, 1, 4);

    expect(par.readResult(1)).toBe('1 missing');
  });
});

it('leaves no value behind when a unit is removed', () => {
  const par = createParWorksheet('4');

  par.setValues(getRemoveUnitPatch(1));

  expect(par.values).toEqual({});
});

it('allows removal only of a unit that has been in no round', () => {
  const par = createParWorksheet('4');
  par.startRound();
  par.finishRound();
  par.addUnit('Medic 2', '2');

  expect([1, 2].map(unitNumber => canRemoveUnit(par.values, unitNumber))).toEqual([false, true]);
});

it('does not give a new unit the row of a cleared unit that has counts', () => {
  const par = createParWorksheet();
  par.setValues({ 'rounds.1.units.1.expectedCount': '4', 'rounds.1.completedAt': '08:30' });

  par.addUnit('Medic 2', '2');

  expect(par.values['units.2.unit']).toBe('Medic 2');
});
