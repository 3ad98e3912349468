import fc from 'fast-check';
import { getOpenRoundNumber, getRoundNumbers } from '../../../src/domain/rollCall/parFields';
import { getRoundTally } from '../../../src/domain/rollCall/roundTally';
import { EMPTY_UNIT_DRAFT } from '../../../src/domain/rollCall/unitDraft';
import {
  getEditUnitPatch,
  getReinstateUnitPatch,
  getReleaseUnitPatch,
} from '../../../src/domain/rollCall/unitPatches';
import { getRollCallUnits } from '../../../src/domain/rollCall/units';
import { createParWorksheet } from './parWorksheet';

const actionArbitrary = fc.record({
  kind: fc.constantFrom('add', 'edit', 'toggleReleased', 'count', 'count', 'startOrFinish'),
  unitIndex: fc.nat(),
  crew: fc.constantFrom('', 'unk', '0', '1', '2'),
  countedCount: fc.constantFrom(null, 0, 1, 2, 3),
});

function runAction(par, { kind, unitIndex, crew, countedCount }) {
  const units = getRollCallUnits(par.values);
  const { unitNumber, name, isReleased } = units[unitIndex % units.length];
  const hasOpenRound = getOpenRoundNumber(par.values) !== null;
  if (kind === 'add') {
    par.addUnit(`Medic ${units.length}`, crew);
  } else if (kind === 'edit') {
    par.applyPatch(getEditUnitPatch, unitNumber, { ...EMPTY_UNIT_DRAFT, name, crew });
  } else if (kind === 'toggleReleased') {
    par.applyPatch(isReleased ? getReinstateUnitPatch : getReleaseUnitPatch, unitNumber);
  } else if (!hasOpenRound) {
    par.startRound();
  } else if (kind === 'count') {
    par.countUnit(unitNumber, countedCount);
  } else {
    par.finishRound();
  }
}

function getFinishedTallies(values) {
  return getRoundNumbers(values)
    .filter(roundNumber => roundNumber !== getOpenRoundNumber(values))
    .map(roundNumber => getRoundTally(values, roundNumber));
}

it('keeps the tally of every finished round through any sequence of roll call actions', () => {
  fc.assert(
    fc.property(fc.array(actionArbitrary, { minLength: 20, maxLength: 40 }), actions => {
      const par = createParWorksheet('2', '');
      for (const action of actions) {
        const expectedTallies = getFinishedTallies(par.values);

        runAction(par, action);

        expect(getFinishedTallies(par.values).slice(0, expectedTallies.length)).toEqual(
          expectedTallies,
        );
      }
    }),
    { seed: 1 },
  );
});
