import { formatBoardTime } from '../../domain/board/benchmarks';
import { getCommandWorksheetCode } from '../../domain/board/kinds';
import { getStrategyMode, STRATEGY_NAMES } from '../../domain/board/strategy';
import { findPrintedField } from '../../domain/fields/templateFields';
import {
  CHECKLIST_ROLES,
  type ChecklistRole,
  type FormCode,
  type TemplateField,
} from '../../domain/formModel/template';
import type { Drawing } from '../../domain/formModel/worksheet';
import { getChecklistRun } from '../../domain/records/checklistRecords';
import { parseCollection } from '../../domain/records/collections';
import { getLatestPeriodId, type IncidentData } from '../../domain/records/incidentData';
import { getDivisions } from '../../domain/roster/divisions';
import { getOnSceneText, getUnits } from '../../domain/roster/units';
import { getEpochMs, type Timestamp } from '../../domain/time/timestamp';
import type { TimelineEvent } from '../../domain/timeline/event';
import { getFormSummary, getWorksheetTemplate } from '../../templates/catalog';
import type { FormHeader } from '../exportForm';
import { describeUnreadableParts, filterPackage, type IncidentPackage } from '../incidentPackage';
import { getBriefingAlerts, type BriefingAlert } from './alerts';
import {
  getWorksheetForms,
  joinDetails,
  readBenchmarks,
  readFacts,
  type Fact,
  type FactSources,
} from './facts';
import { getBriefingUnits, type BriefingUnit } from './units';

export interface BriefingSketch {
  title: string;
  field: TemplateField;
  drawing: Drawing;
}

/** The incident's current state, modeled on ICS 201. `layoutBriefing` omits what does not fit. */
export interface Briefing extends FormHeader {
  generatedAt: Timestamp;
  alerts: BriefingAlert[];
  situation: Fact[];
  objectives: Fact[];
  organization: Fact[];
  sketch: BriefingSketch | undefined;
  units: BriefingUnit[];
  unitSummary: string;
  /** Rows that name a resource which is not on the roster. */
  resources: Fact[];
  /** The latest of `eventCount` events, newest first. */
  events: (TimelineEvent & { timeText: string })[];
  eventCount: number;
  excludedFormCount: number;
  /** The urgent alerts on the forms that the sender left out. */
  excludedAlertCount: number;
  damageNote: string | null;
}

const MAX_EVENT_COUNT = 20;

const SITUATION_SOURCES: FactSources = {
  'CW-A': ['sizeUp.location', 'sizeUp.nature', 'situation', 'people', 'sizeUp'],
  'CW-F': ['sizeUp.address', 'sizeUp', 'search'],
  'CW-H': ['scene.location', 'products', 'product', 'protectiveActions', 'scene'],
  'CW-L': ['threat.location', 'threat', 'suspects', 'casualties', 'locations'],
  'CW-M': ['declaration.location', 'declaration', 'patients', 'locations'],
  'CS-S': ['hazards', 'message', 'procedures.evacuationSignal'],
  'CA-1': ['decision.selectedType', 'decision.trend'],
};

const OBJECTIVE_SOURCES: FactSources = {
  'CW-A': ['objectives', 'objectives.emphasis', 'closeout.openIssues'],
  'CW-H': ['entryPlan.objectives', 'controlActions'],
};

const ORGANIZATION_SOURCES: FactSources = {
  'CW-A': ['organization'],
  'CW-F': ['sizeUp.incidentCommander', 'organization'],
  'CW-H': ['organization'],
  'CW-L': ['command'],
  'CW-M': ['positions'],
  'CS-P': ['setup.officer'],
  'CS-L': ['setup.officer'],
  'CS-S': ['setup.officer'],
};

const RESOURCE_SOURCES: FactSources = {
  'CW-A': ['resources'],
  'CW-F': ['rescueCrews'],
  'CW-H': ['mutualAid'],
  'CW-L': ['perimeter'],
  'CW-M': ['vehicles'],
};

/** Reads every period, because without one an alert or a unit's location would be out of date. */
export function createBriefing(
  fullPackage: IncidentPackage,
  data: IncidentData,
  excludedCodes: readonly FormCode[],
  generatedAt: Timestamp,
): Briefing {
  const selectedPackage = filterPackage(fullPackage, { excludedPeriodIds: [], excludedCodes });
  const includedData = omitForms(data, excludedCodes);
  const allAlerts = getBriefingAlerts(data, getEpochMs(generatedAt));
  const alerts = allAlerts.filter(alert => !excludedCodes.includes(alert.formCode));
  const events = (selectedPackage.events ?? []).filter(event => !event.struckOutAt);

  return {
    incident: fullPackage.incident,
    period: fullPackage.periods.at(-1)!,
    generatedAt,
    alerts,
    situation: readFacts(selectedPackage, SITUATION_SOURCES).filter(
      fact => fact.label !== getPositionLabel('IC'),
    ),
    objectives: [
      ...readStrategy(data, includedData),
      ...readFacts(selectedPackage, OBJECTIVE_SOURCES),
      ...readBenchmarks(selectedPackage),
    ],
    organization: readOrganization(selectedPackage, includedData),
    sketch: findSketch(selectedPackage),
    units: getBriefingUnits(data, excludedCodes),
    unitSummary: excludedCodes.includes('PAR')
      ? 'Only those with an assignment'
      : getOnSceneText(getUnits(data)),
    resources: readFacts(selectedPackage, RESOURCE_SOURCES),
    events: events
      .slice(-MAX_EVENT_COUNT)
      .reverse()
      .map(event => ({ ...event, timeText: formatBoardTime(data, event.at) })),
    eventCount: events.length,
    excludedFormCount: excludedCodes.length,
    excludedAlertCount: allAlerts.filter(alert => alert.isUrgent && !alerts.includes(alert)).length,
    damageNote: describeUnreadableParts(fullPackage),
  };
}

function omitForms(data: IncidentData, codes: readonly FormCode[]): IncidentData {
  const entries = Object.entries(data.collections).filter(
    ([name]) => !codes.includes(parseCollection(name).formCode),
  );
  return { ...data, collections: Object.fromEntries(entries) };
}

/** Returns nothing if an excluded form has changed the strategy since. */
function readStrategy(data: IncidentData, includedData: IncidentData): Fact[] {
  const mode = getStrategyMode(includedData);
  return mode && mode === getStrategyMode(data)
    ? [{ label: 'Strategy', text: STRATEGY_NAMES[mode] }]
    : [];
}

function getPositionLabel(role: ChecklistRole): string {
  return getFormSummary(role).shortTitle;
}

/**
 * `worksheetFacts` name the holder of `role`. A relief is logged on the checklist and changes no
 * worksheet, so it comes first. Otherwise the checklist's officer is used only if `worksheetFacts`
 * is empty.
 */
function readOfficer(data: IncidentData, role: ChecklistRole, worksheetFacts: Fact[]): Fact[] {
  const label = getPositionLabel(role);
  const run = getChecklistRun(data, { periodId: getLatestPeriodId(data), role });
  const text = run?.officerName ?? run?.inheritedName;
  if (!run || !text) {
    return worksheetFacts;
  }
  if (run.officers.length === 1 && !run.inheritedName) {
    return worksheetFacts.length > 0 ? worksheetFacts : [{ label, text }];
  }
  const otherFacts = worksheetFacts.filter(fact => fact.text !== text);
  return [
    { label: `${label} now`, text },
    ...otherFacts.map(fact => ({ ...fact, label: `${label} on the worksheet` })),
  ];
}

function readOrganization(selectedPackage: IncidentPackage, includedData: IncidentData): Fact[] {
  const facts = readFacts(selectedPackage, ORGANIZATION_SOURCES);
  const officerLabels = CHECKLIST_ROLES.map(getPositionLabel);
  const { completedBy } = selectedPackage.periods.at(-1)!;
  return [
    ...CHECKLIST_ROLES.flatMap(role => {
      const worksheetFacts = facts.filter(fact => fact.label === getPositionLabel(role));
      return readOfficer(includedData, role, worksheetFacts);
    }),
    ...facts.filter(fact => !officerLabels.includes(fact.label)),
    ...getDivisions(includedData).map(({ name, supervisor, channel }) => ({
      label: 'Division/Group',
      text: joinDetails([name, supervisor, channel]),
    })),
    ...(completedBy ? [{ label: 'Forms completed by', text: completedBy }] : []),
  ];
}

/** Within the latest period that has a sketch, prefers that of the incident's command worksheet. */
function findSketch(selectedPackage: IncidentPackage): BriefingSketch | undefined {
  const forms = getWorksheetForms(selectedPackage).filter(
    form => Object.keys(form.drawings).length > 0,
  );
  const commandCode = getCommandWorksheetCode(selectedPackage.incident.kind);
  const form =
    forms.find(({ code, period }) => code === commandCode && period === forms[0]!.period) ??
    forms[0];
  if (!form) {
    return undefined;
  }
  const [fieldId, drawing] = Object.entries(form.drawings)[0]!;
  const field = findPrintedField(getWorksheetTemplate(form.code), fieldId);
  return (
    field && { title: `${field.label} · ${form.code}, OP ${form.period.index}`, field, drawing }
  );
}
