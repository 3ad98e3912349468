import { findRecord } from '../../../src/domain/records/incidentData';
import { getPeriodContent } from '../../../src/domain/records/periodContent';
import { getMissingUnits } from '../../../src/domain/rollCall/missingMembers';
import { readStoredData } from '../../storage/support/repositories';
import { COUNT_FIELD_ID, CREW_COUNT } from './randomEdits';

/** A model of one incident. The functions that change it share no code with the app. */
export function createModel() {
  return { missingCount: 0, currentIndex: 0, periods: [] };
}

export function addPeriodToModel(model) {
  model.currentIndex = (model.periods.at(-1)?.index ?? 0) + 1;
  const content = { values: {}, strokeCount: 0, countHistory: [], logs: { IC: [], SOFR: [] } };
  model.periods.push({ index: model.currentIndex, ...content });
}

/** A missing member outlives the period in which the round was called. */
export function deletePeriodFromModel(model, index) {
  model.periods = model.periods.filter(period => period.index !== index);
  if (model.currentIndex === index) {
    model.currentIndex = model.periods.at(-1).index;
  }
}

function setValues(period, values) {
  const entries = Object.entries({ ...period.values, ...values });
  period.values = Object.fromEntries(entries.filter(([, text]) => text.trim() !== ''));
}

export function applyEditToModel(model, index, description) {
  const period = model.periods.find(item => item.index === index);
  const { action, count, role, text = '' } = description;
  if (action === 'type' || action === 'fill') {
    setValues(period, description.values ?? { [description.fieldId]: text });
  } else if (action === 'count' && count !== period.countHistory.at(-1)) {
    setValues(period, { [COUNT_FIELD_ID]: String(count) });
    period.countHistory.push(count);
  } else if (action === 'draw') {
    period.strokeCount = description.strokeCount;
  } else if (action === 'check' || action === 'note') {
    period.logs[role].push(text);
  } else if (action === 'callPar' || action === 'accountFor') {
    model.missingCount = CREW_COUNT - (count ?? CREW_COUNT);
  }
}

function convertPeriod(data, { id: periodId, index }) {
  const { worksheets, checklists } = getPeriodContent(data, periodId);
  const countRecord = findRecord(data, { periodId, collection: 'CW-F/fields', id: COUNT_FIELD_ID });
  const getLogTexts = role => checklists[role]?.log.map(entry => entry.text) ?? [];
  return {
    index,
    values: worksheets['CW-F']?.values ?? {},
    strokeCount: worksheets['CW-F']?.drawings['sketch.drawing']?.strokes.length ?? 0,
    countHistory: countRecord?.revisions.map(revision => revision.values.value) ?? [],
    logs: { IC: getLogTexts('IC'), SOFR: getLogTexts('SOFR') },
  };
}

export function convertToModel(incident, data) {
  return {
    missingCount: getMissingUnits(data)[0]?.missingCount ?? 0,
    currentIndex: incident.periods.find(period => period.id === incident.currentPeriodId).index,
    periods: incident.periods.map(period => convertPeriod(data, period)),
  };
}

/** Resolves with the committed incident in the model's shape, which is empty for an unknown id. */
export async function readStoredModel(repository, incidentId) {
  const incident = (await repository.listIncidents()).find(({ id }) => id === incidentId);
  return incident
    ? convertToModel(incident, await readStoredData(repository, incident))
    : createModel();
}
