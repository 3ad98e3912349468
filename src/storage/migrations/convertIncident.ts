import { parseRowReference } from '../../domain/fields/tableRows';
import type { Incident } from '../../domain/incident/incident';
import { addLogEntry, writeOfficer } from '../../domain/records/checklistRecords';
import { getCollection } from '../../domain/records/collections';
import { createIncidentData, getAllRecords } from '../../domain/records/incidentData';
import {
  appendPeriod,
  buildIncident,
  getIncidentAlerts,
} from '../../domain/records/incidentHeader';
import type { IncidentRecord } from '../../domain/records/record';
import { writeSketchImage, writeStrokes } from '../../domain/records/strokeRecords';
import { writeField } from '../../domain/records/worksheetEdits';
import { isParRecordField } from '../../domain/rollCall/parFormEdits';
import { getEpochMs } from '../../domain/time/timestamp';
import { groupItems } from '../../domain/utils/arrays';
import { createId } from '../../domain/utils/id';
import { getWorksheetTemplate } from '../../templates/catalog';
import {
  addDatesToTimes,
  getField,
  getLastEditTime,
  replayEdit,
  type Conversion,
} from './conversion';
import { convertRollCall } from './convertRollCall';
import { convertRoster } from './convertRoster';
import type { Cell, Version1Incident, Version1Period } from './version1';

const MAYDAY_TIME_PATTERN = /^mayday(?:Actions|Outcome)\.(?!evacuationOrdered)/;

function convertHeader({ periods, ...header }: Version1Incident): Incident {
  const incident = periods
    .slice(1)
    .reduce(
      (result, period) => appendPeriod(result, period, period.createdAt),
      buildIncident(header, periods[0]!, header.createdAt),
    );
  return {
    ...incident,
    ...header,
    periods: incident.periods.map((period, periodIndex) => {
      const { index, createdAt, updatedAt } = periods[periodIndex]!;
      return { ...period, index, createdAt, updatedAt };
    }),
  };
}

/** With one Mayday, the list of actions is its own. Otherwise it stays in the column for all. */
function assignMaydayTimes(cells: Cell[]): Cell[] {
  const rowNumbers = new Set(
    cells.flatMap(({ fieldId }) => {
      const row = parseRowReference(fieldId);
      return row?.tableId === 'mayday' ? row.rowNumber : [];
    }),
  );
  const [rowNumber] = rowNumbers;
  return rowNumbers.size === 1
    ? cells.map(cell => ({
        ...cell,
        fieldId: cell.fieldId.replace(MAYDAY_TIME_PATTERN, `mayday.${rowNumber}.`),
      }))
    : cells;
}

/**
 * Returns the cells of each table row, in row order, then each other cell or choice group in the
 * order of its edit. So a unit's last row is its current assignment, and "Mayday cleared" follows
 * every Mayday.
 */
function groupIntoEdits(cells: Cell[]): Cell[][] {
  const getRowNumber = ([cell]: Cell[]): number =>
    parseRowReference(cell!.fieldId)?.rowNumber ?? Number.MAX_SAFE_INTEGER;
  const groups = groupItems(cells, cell => {
    const row = parseRowReference(cell.fieldId);
    const { id } = getField(cell).choiceGroup ?? getField(cell);
    return getCollection(cell.templateCode, row ? `${row.tableId}.${row.rowNumber}` : id);
  });
  return [...groups.values()].sort(
    (first, second) =>
      getRowNumber(first) - getRowNumber(second) ||
      getEpochMs(first[0]!.updatedAt) - getEpochMs(second[0]!.updatedAt),
  );
}

function convertForms(conversion: Conversion, period: Version1Period): void {
  const periodId = period.id;
  const plainCells = period.cells.filter(
    cell => cell.templateCode !== 'PAR' || !isParRecordField(cell.fieldId),
  );
  for (const cells of groupIntoEdits(plainCells)) {
    replayEdit(conversion, getLastEditTime(cells), edit => {
      for (const cell of cells) {
        const template = getWorksheetTemplate(cell.templateCode);
        writeField(edit, periodId, template, getField(cell), cell.value);
      }
    });
  }
  for (const { strokes, pngCache, updatedAt, ...field } of period.drawings) {
    replayEdit(conversion, updatedAt, edit => {
      const key = { periodId, ...field };
      writeStrokes(
        edit,
        key,
        strokes.map(stroke => ({ id: createId(), ...stroke })),
      );
      if (pngCache) {
        writeSketchImage(edit, key, pngCache);
      }
    });
  }
  for (const { role, updatedAt, ...officer } of period.officers) {
    replayEdit(conversion, updatedAt, edit => writeOfficer(edit, { periodId, role }, officer));
  }
  for (const { role, ...entry } of period.logEntries) {
    replayEdit(conversion, entry.at, edit => addLogEntry(edit, { periodId, role }, entry));
  }
}

export function convertIncident(source: Version1Incident): {
  incident: Incident;
  records: IncidentRecord[];
} {
  const header = convertHeader(source);
  const conversion = { data: createIncidentData(header.periods) };
  const periods = source.periods.map(period => ({
    ...period,
    cells: assignMaydayTimes(addDatesToTimes(period)),
  }));
  for (const period of periods) {
    convertForms(conversion, period);
    convertRoster(conversion, period);
  }
  convertRollCall(conversion, periods);
  return {
    incident: { ...header, alerts: getIncidentAlerts(conversion.data) },
    records: getAllRecords(conversion.data),
  };
}
