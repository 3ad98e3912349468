import { classifyEntries, getLineLabel, type LogLine } from '../activityLog/logLines';
import { FIRST_OFFICER_ID, getOfficers } from '../activityLog/officers';
import { getTaskText } from '../activityLog/tasks';
import type { ChecklistRun } from '../formModel/checklist';
import type { ChecklistTemplate } from '../formModel/template';
import type { OperationalPeriod } from '../incident/incident';
import { getLogEntryKey } from '../records/checklistRecords';
import type { RecordList } from '../records/incidentData';
import { readText } from '../records/record';
import { memoizeByArguments, memoizeByIdentity } from '../utils/memoize';
import { createEvent, readTimeEvents, type TimelineEvent } from './event';

function formatLine(template: ChecklistTemplate, line: LogLine): string {
  if (line.kind === 'freeText') {
    return line.text;
  }
  const taskText = getTaskText(template, line.taskId);
  return `${getLineLabel(line)}: ${line.text ? `${line.text} (${taskText})` : taskText}`;
}

/** An event keeps its identity while other lines are logged. */
const getLineReader = memoizeByArguments(
  (template: ChecklistTemplate, period: OperationalPeriod) => {
    const runKey = { periodId: period.id, role: template.role };
    const formCodes = [template.role];
    return memoizeByIdentity((line: LogLine) =>
      createEvent({
        id: line.id,
        periodId: period.id,
        sequence: line.sequence,
        at: line.at,
        originalAt: line.originalAt,
        wasStamped: line.wasStamped,
        struckOutAt: line.struckOutAt,
        category: 'log',
        text: formatLine(template, line),
        source: template.shortTitle,
        formCodes,
        formTarget: { role: template.role, targetLogEntryId: line.id },
        timeTarget: { recordKey: getLogEntryKey(runKey, line.correctableId), valueKey: 'at' },
      }),
    );
  },
);

function readReliefEvents(
  { role, shortTitle }: ChecklistTemplate,
  firstOfficerName: string | null,
  officerRecords: RecordList,
): TimelineEvent[] {
  const events = [];
  let previousName = firstOfficerName;
  for (const record of officerRecords.filter(({ id }) => id !== FIRST_OFFICER_ID)) {
    const name = readText(record, 'officerName') || 'An unnamed officer';
    const source = previousName ? `From ${previousName}` : shortTitle;
    events.push(
      ...readTimeEvents(record, 'at', () => ({
        category: 'command',
        text: role === 'IC' ? `Command to ${name}` : `${name} took over as ${shortTitle}`,
        source,
        formCodes: [role],
        formTarget: { role, targetsOfficer: true },
      })),
    );
    previousName = record.values.struckOutAt ? previousName : name;
  }
  return events;
}

/** Returns the log lines and the reliefs of one position in one period. */
export const getRunEvents = memoizeByArguments(
  (
    template: ChecklistTemplate,
    period: OperationalPeriod,
    run: ChecklistRun,
    officerRecords: RecordList,
  ) => {
    const readLine = getLineReader(template, period);
    const { officerName } = getOfficers(run, period, template.role)[0]!;
    return classifyEntries(run.log)
      .map(line => readLine(line))
      .concat(readReliefEvents(template, officerName, officerRecords));
  },
);
