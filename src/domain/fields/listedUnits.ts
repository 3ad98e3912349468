import { parseQuantity, sumQuantities } from '../formulas/quantity';
import type { UnitColumns, WorksheetTemplate } from '../template';
import type { FieldValues } from '../worksheet';
import { getText } from './fieldValue';
import { getUsedRowNumbers } from './tableRows';

export interface ListedUnit {
  name: string;
  leader: string;
  assignment: string;
  /** Null when the crew is blank or not a number. */
  crewCount: number | null;
}

function readUnit(rowId: string, columns: UnitColumns, values: FieldValues): ListedUnit {
  const readTexts = (columnIds: string[] = []): string[] =>
    columnIds.map(columnId => getText(values, `${rowId}.${columnId}`).trim()).filter(Boolean);

  const crew = sumQuantities(readTexts(columns.crewCount).map(parseQuantity));
  return {
    name: readTexts(columns.name).join(' '),
    leader: readTexts(columns.leader).join(' '),
    assignment: readTexts(columns.assignment).join(', '),
    crewCount: crew && !crew.isPartial ? crew.amount : null,
  };
}

/** Returns the units that the worksheet's tables name, in row order. A unit may repeat. */
export function getListedUnits(template: WorksheetTemplate, values: FieldValues): ListedUnit[] {
  return template.tables
    .flatMap(({ id, unitColumns }) =>
      unitColumns
        ? getUsedRowNumbers(id, values).map(row => readUnit(`${id}.${row}`, unitColumns, values))
        : [],
    )
    .filter(unit => unit.name !== '');
}
