import type { UnitColumns, WorksheetCode } from '../formModel/template';
import { parseQuantity, sumQuantities } from '../formulas/quantity';
import { COMMAND_WORKSHEET_CODES, getCollection } from '../records/collections';
import type { TemplateLookup } from '../records/completeEdit';
import { getLiveRecords, type IncidentData } from '../records/incidentData';
import { readText, type IncidentRecord } from '../records/record';
import { getUnitKey } from '../text/names';
import type { UnitDraft } from './unitDraft';
import { getUnits } from './units';

export interface UnitSuggestion extends UnitDraft {
  key: string;
  templateCode: WorksheetCode;
}

function readUnit(row: IncidentRecord, columns: UnitColumns): UnitDraft {
  const readTexts = (columnIds: string[] = []): string[] =>
    columnIds.map(columnId => readText(row, columnId).trim()).filter(Boolean);
  const crew = sumQuantities(readTexts(columns.crewCount).map(parseQuantity));
  return {
    name: readTexts(columns.name).join(' '),
    leader: readTexts(columns.leader).join(' '),
    assignment: readTexts(columns.assignment).join(', '),
    crew: crew && !crew.isPartial ? String(crew.amount) : '',
  };
}

/** Returns each unreleased unit that a command worksheet's table names and the roster lacks. */
export function getUnitSuggestions(
  data: IncidentData,
  getTemplate: TemplateLookup,
): UnitSuggestion[] {
  const collections = Object.keys(data.collections);
  const usedCodes = COMMAND_WORKSHEET_CODES.filter(code =>
    collections.some(collection => collection.startsWith(code)),
  );
  const suggestions = new Map<string, UnitSuggestion>();
  for (const templateCode of usedCodes) {
    for (const { id, unitColumns } of getTemplate(templateCode).tables) {
      const rows = getLiveRecords(data, getCollection(templateCode, id)).filter(
        row => !row.values.released,
      );
      for (const unit of unitColumns ? rows.map(row => readUnit(row, unitColumns)) : []) {
        const key = getUnitKey(unit.name);
        // A later row is a reassignment, and an earlier one fills its blanks.
        const known = suggestions.get(key) ?? unit;
        suggestions.set(key, {
          key,
          templateCode,
          name: known.name,
          crew: unit.crew || known.crew,
          assignment: unit.assignment || known.assignment,
          leader: unit.leader || known.leader,
        });
      }
    }
  }
  const rosterKeys = new Set(getUnits(data).map(unit => getUnitKey(unit.name)));
  return [...suggestions.values()].filter(({ key }) => key !== '' && !rosterKeys.has(key));
}
