import { FULL_SELECTION } from '../../src/export/formSelection';
import { createIncidentPackage, filterPackage } from '../../src/export/incidentPackage';
import { getChecklistTemplate } from '../../src/templates/catalog';
import { createChecklistForm, createPeriod, getTimestamp, INCIDENT } from './support/sampleForms';

const FILLED_ENTRY = { status: 'inProgress', values: {}, drawings: {} };

function createRun(role, actions) {
  const taskId = getChecklistTemplate(role).tasks[0].id;
  const entries = actions.map(action => ({ taskId, action }));
  return createChecklistForm(role, entries).run;
}

function listForms(...periodContents) {
  const records = periodContents.map((content, index) => ({
    period: createPeriod(index + 1),
    content: { worksheets: {}, checklists: {}, ...content },
  }));
  const { forms } = createIncidentPackage(INCIDENT, records);
  return forms.map(({ period, code, kind }) => `OP ${period.index} ${code} ${kind}`);
}

it('orders forms by period, then worksheets and checklists by code', () => {
  const firstContent = {
    worksheets: { 'CA-1': FILLED_ENTRY, 'CW-F': FILLED_ENTRY },
    checklists: { LNO: createRun('LNO', ['checked']), PIO: createRun('PIO', ['checked']) },
  };

  expect(listForms(firstContent, { worksheets: { 'CW-A': FILLED_ENTRY } })).toEqual([
    'OP 1 CW-F worksheet',
    'OP 1 CA-1 worksheet',
    'OP 1 PIO checklist',
    'OP 1 LNO checklist',
    'OP 2 CW-A worksheet',
  ]);
});

it('leaves out a worksheet that was only opened', () => {
  expect(listForms({ worksheets: { PAR: { ...FILLED_ENTRY, status: 'notStarted' } } })).toEqual([]);
});

it('leaves out a checklist whose only check was undone', () => {
  expect(listForms({ checklists: { IC: createRun('IC', ['checked', 'unchecked']) } })).toEqual([]);
});

it('includes only the log of a checklist with free text and no check', () => {
  const { run } = createChecklistForm('IC', [{ text: 'Command transferred' }]);

  expect(listForms({ checklists: { IC: run } })).toEqual(['OP 1 IC activityLog']);
});

it('includes the log of a checklist whose only task got a note and was unchecked', () => {
  const taskId = getChecklistTemplate('IC').tasks[0].id;
  const { run } = createChecklistForm('IC', [
    { taskId, action: 'checked' },
    { taskId, text: 'Dock Command' },
    { taskId, action: 'unchecked' },
  ]);

  expect(listForms({ checklists: { IC: run } })).toEqual(['OP 1 IC activityLog']);
});

it.each([
  [[], [getTimestamp(20)]],
  [['PAR'], []],
])(
  'with the forms %j left out, gives the CW-F incident clock the PAR times %j',
  (excludedCodes, expectedTimes) => {
    const context = { roundTimes: [getTimestamp(20)] };
    const content = {
      worksheets: { 'CW-F': FILLED_ENTRY, PAR: FILLED_ENTRY },
      checklists: {},
      context,
    };
    const fullPackage = createIncidentPackage(INCIDENT, [{ period: createPeriod(1), content }]);

    const { forms } = filterPackage(fullPackage, { ...FULL_SELECTION, excludedCodes });

    expect(forms[0].periodContext.roundTimes).toEqual(expectedTimes);
  },
);
