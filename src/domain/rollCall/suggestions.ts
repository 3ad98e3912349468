import type { ListedUnit } from '../fields/listedUnits';
import { getUnitKey } from './units';

export interface UnitSource {
  /** Such as "CW-F" or "OP 1 PAR". */
  label: string;
  units: ListedUnit[];
}

export interface UnitSuggestion extends ListedUnit {
  key: string;
  sourceLabel: string;
}

function mergeDetails(preferred: ListedUnit, fallback: ListedUnit): Omit<ListedUnit, 'name'> {
  return {
    leader: preferred.leader || fallback.leader,
    assignment: preferred.assignment || fallback.assignment,
    crewCount: preferred.crewCount || fallback.crewCount,
  };
}

/**
 * Returns each unit of `sources` once, unless it is in `listedUnits`. Within a source, a later row
 * is a reassignment and wins. Between sources the first wins, and the others fill its blanks.
 */
export function getUnitSuggestions(
  sources: UnitSource[],
  listedUnits: ListedUnit[],
): UnitSuggestion[] {
  const suggestions = new Map<string, UnitSuggestion>();
  for (const { label, units } of sources) {
    for (const unit of units) {
      const key = getUnitKey(unit.name);
      const known = suggestions.get(key) ?? { ...unit, key, sourceLabel: label };
      const details =
        known.sourceLabel === label ? mergeDetails(unit, known) : mergeDetails(known, unit);
      suggestions.set(key, { ...known, ...details });
    }
  }
  for (const { name } of listedUnits) {
    suggestions.delete(getUnitKey(name));
  }
  return [...suggestions.values()];
}
