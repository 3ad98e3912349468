import type { Formula } from '../../src/domain/formulas/formula';
import type {
  CellOptions,
  CheckboxCell,
  ChoiceCell,
  TextCell,
  TextCellOptions,
} from './definition';

type Labels = Record<string, string>;

export function defineText(id: string, label: string, options?: TextCellOptions): TextCell {
  return { kind: 'text', id, label, ...options };
}

export function defineMultiline(
  id: string,
  label: string,
  lineCount: number,
  options?: TextCellOptions,
): TextCell {
  return { ...defineText(id, label, options), lineCount };
}

export function defineTime(id: string, label: string, options?: TextCellOptions): TextCell {
  return { ...defineText(id, label, options), format: 'time' };
}

export function defineCount(id: string, label: string, options?: TextCellOptions): TextCell {
  return { ...defineText(id, label, options), format: 'count' };
}

export function definePhone(id: string, label: string, options?: TextCellOptions): TextCell {
  return { ...defineText(id, label, options), format: 'phone' };
}

export function defineFormula(
  id: string,
  label: string,
  formula: Formula,
  options?: TextCellOptions,
): TextCell {
  return { ...defineText(id, label, options), formula };
}

export function defineCheckbox(id: string, label: string, options?: CellOptions): CheckboxCell {
  return { kind: 'checkbox', id, label, ...options };
}

/** A clearable group in which checking one box clears the others. */
export function defineOneOf(
  id: string,
  label: string,
  optionLabels: Labels,
  options?: CellOptions,
): ChoiceCell {
  return { kind: 'choice', id, label, options: optionLabels, isExclusive: true, ...options };
}

export function defineAnyOf(
  id: string,
  label: string,
  optionLabels: Labels,
  options?: CellOptions,
): ChoiceCell {
  return { ...defineOneOf(id, label, optionLabels, options), isExclusive: false };
}
