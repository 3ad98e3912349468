import { hasValue } from '../../../src/domain/fields/fieldValue';
import {
  getCountPatch,
  getFinishRoundPatch,
  getStartRoundPatch,
} from '../../../src/domain/rollCall/roundPatches';
import { EMPTY_UNIT_DRAFT } from '../../../src/domain/rollCall/unitDraft';
import { getAddUnitPatch } from '../../../src/domain/rollCall/unitPatches';
import { getLatestRoundNumber } from '../../../src/domain/rollCall/parFields';
import type { FieldValues } from '../../../src/domain/worksheet';
import { readText } from '../formulas/readFormula';

/** A PAR worksheet that lists Engine 1, Engine 2 and so on, with the given crew texts. */
export function createParWorksheet(...crews: string[]) {
  const par = {
    values: {} as FieldValues,
    /** Stands for an edit on the form. */
    setValues(patch: FieldValues) {
      const entries = Object.entries({ ...par.values, ...patch });
      par.values = Object.fromEntries(entries.filter(([, value]) => hasValue(value)));
    },
    applyPatch<Args extends unknown[]>(
      getPatch: (values: FieldValues, ...args: Args) => FieldValues,
      ...args: Args
    ) {
      par.setValues(getPatch(par.values, ...args));
    },
    addUnit(name: string, crew: string) {
      par.applyPatch(getAddUnitPatch, { ...EMPTY_UNIT_DRAFT, name, crew });
    },
    startRound() {
      par.applyPatch(getStartRoundPatch, 'Interval');
    },
    countUnit(unitNumber: number, countedCount: number | null) {
      par.applyPatch(getCountPatch, getLatestRoundNumber(par.values), unitNumber, countedCount);
    },
    finishRound() {
      par.applyPatch(getFinishRoundPatch, getLatestRoundNumber(par.values));
    },
    /** Returns what the form shows and prints. */
    readField: (fieldId: string): string => readText('PAR', fieldId, par.values),
    readResult: (roundNumber: number): string => par.readField(`rounds.${roundNumber}.result`),
  };
  crews.forEach((crew, index) => par.addUnit(`Engine ${index + 1}`, crew));
  return par;
}
