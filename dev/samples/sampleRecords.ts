import {
  CHECKLIST_ROLES,
  WORKSHEET_CODES,
  type ChecklistRole,
  type WorksheetCode,
} from '../../src/domain/formModel/template';
import type { OperationalPeriod } from '../../src/domain/incident/incident';
import { addLogEntry, writeOfficer } from '../../src/domain/records/checklistRecords';
import { completeEdit } from '../../src/domain/records/completeEdit';
import { createEdit, type Edit } from '../../src/domain/records/edit';
import type { IncidentData } from '../../src/domain/records/incidentData';
import { writeStrokes } from '../../src/domain/records/strokeRecords';
import { writeFieldValues } from '../../src/domain/records/worksheetEdits';
import { addArrival } from '../../src/domain/roster/arrivals';
import { moveUnit } from '../../src/domain/roster/moves';
import { findUnitByName, getUnits } from '../../src/domain/roster/units';
import { parseDeviceTime } from '../../src/domain/time/deviceZone';
import { formatDate, toTimestamp, type Timestamp } from '../../src/domain/time/timestamp';
import { getWorksheetTemplate } from '../../src/templates/catalog';
import type { SamplePeriod } from './sampleIncident';

type SampleEdit = [editedAt: Timestamp, writeEdit: (edit: Edit) => void];

export function resolveTime(time: string, { start }: OperationalPeriod): Timestamp {
  const sameDayTime = parseDeviceTime(`${formatDate(start)} ${time}`);
  return toTimestamp(sameDayTime.add(sameDayTime.isBefore(start) ? 1 : 0, 'days'));
}

/** Fills one box after another, as a user would. */
function getWorksheetEdits(
  sample: SamplePeriod,
  period: OperationalPeriod,
  templateCode: WorksheetCode,
): SampleEdit[] {
  const template = getWorksheetTemplate(templateCode);
  const lastEditedAt = resolveTime(sample.lastEditTime, period);
  const drawingKey = { periodId: period.id, templateCode, fieldId: 'sketch.drawing' };
  const valueEdits = Object.entries(sample.worksheets[templateCode] ?? {}).map(
    ([fieldId, value]): SampleEdit => [
      lastEditedAt,
      edit => {
        writeFieldValues(edit, period.id, template, { [fieldId]: value });
        completeEdit(edit, [...edit.changedRecords.values()], getWorksheetTemplate);
      },
    ],
  );
  return [
    ...valueEdits,
    [lastEditedAt, edit => writeStrokes(edit, drawingKey, sample.sketches?.[templateCode] ?? [])],
  ];
}

function getBoardEdits(
  sample: SamplePeriod,
  period: OperationalPeriod,
  templateCode: WorksheetCode,
): SampleEdit[] {
  return (sample.boardUnits ?? []).flatMap(
    ({ arrivalTime, moves = [], ...arrival }): SampleEdit[] => [
      [resolveTime(arrivalTime, period), edit => addArrival(edit, period.id, arrival)],
      ...moves.map(([time, destination, task]): SampleEdit => [
        resolveTime(time, period),
        edit => {
          const unitId = findUnitByName(getUnits(edit.data), arrival.name)!.id;
          moveUnit(edit, { periodId: period.id, templateCode }, { unitId, destination, task });
        },
      ]),
    ],
  );
}

function getChecklistEdits(
  sample: SamplePeriod,
  period: OperationalPeriod,
  role: ChecklistRole,
): SampleEdit[] {
  const { events = [], ...officer } = sample.checklists?.[role] ?? {};
  const runKey = { periodId: period.id, role };
  const logEdits = events.map(([time, taskId, text]): SampleEdit => [
    resolveTime(time, period),
    edit => {
      if (taskId) {
        addLogEntry(edit, runKey, { taskId, action: 'checked' });
      }
      if (text) {
        addLogEntry(edit, runKey, { taskId, action: 'note', text });
      }
    },
  ]);
  return [[period.start, edit => writeOfficer(edit, runKey, officer)], ...logEdits];
}

export function addSampleRecords(
  data: IncidentData,
  sample: SamplePeriod,
  period: OperationalPeriod,
  commandWorksheetCode: WorksheetCode,
): IncidentData {
  return [
    ...WORKSHEET_CODES.flatMap(templateCode => getWorksheetEdits(sample, period, templateCode)),
    ...getBoardEdits(sample, period, commandWorksheetCode),
    ...CHECKLIST_ROLES.flatMap(role => getChecklistEdits(sample, period, role)),
  ].reduce((result, [editedAt, writeEdit]) => {
    const edit = createEdit(result, editedAt);
    writeEdit(edit);
    return edit.data;
  }, data);
}
