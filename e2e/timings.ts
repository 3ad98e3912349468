import type { Page } from '@playwright/test';
import {
  getButton,
  getInput,
  getWorksheetTile,
  goBack,
  loadSampleIncidents,
  openApp,
  openWorksheet,
  selectTab,
} from './support/app';
import { getLogButton, getUnitTile, showPanel } from './support/board';
import { getFieldCell } from './support/canvas';
import { queryRows } from './support/device';
import { getSectionChip, getTableRow, seedTransportLog } from './support/fieldList';
import { tapPageRect, waitForFormPage } from './support/formPage';
import { PINCH_STEP_COUNT, pinchScreen } from './support/gestures';
import { getUnitRow } from './support/rollCall';
import { getSketchPad, openTacticalSketch, replaceSketchStrokes } from './support/sketch';
import { defineBenchmark } from './support/timing';

const POINTER_MOVE_COUNT = 60;
const WITH_BASELINE = { hasBaseline: true };

/** What is added to the Dock Street sample. */
const WORKLOADS = {
  sample: { unitCount: 0, moveCount: 0 },
  '200 units': { unitCount: 200, moveCount: 5000 },
};

const VIEWPORTS = { phone: { width: 390, height: 844 }, tablet: { width: 1180, height: 820 } };

async function openAppWithSamples(page: Page) {
  await openApp(page);
  await loadSampleIncidents(page);
}

/** Stores the moves one second apart. Each unit's last assignment is open. */
async function openFireIncident(page: Page, { unitCount, moveCount }) {
  await openAppWithSamples(page);
  const insertRecords = (count: number, columns: string) =>
    queryRows(
      page,
      `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ${count})
       INSERT INTO records (period_id, revisions, collection, id, sequence, position, record_values)
       SELECT periods.id, '[]', ${columns}
       FROM incidents JOIN operational_periods AS periods ON periods.id = current_period_id, numbers
       WHERE name LIKE 'Dock Street%' AND n <= ${count}`,
    );
  const formatTimeSql = (seconds: string) =>
    `strftime('%Y-%m-%dT%H:%M:%f', substr(start_at, 1, 19), (${seconds}) || ' seconds') || substr(start_at, -6)`;
  const unitNumber = `(101 + n % ${unitCount})`;
  await insertRecords(
    unitCount,
    `'PAR/units', 'unit-' || ${unitNumber}, 1000 + n, NULL,
     json_object('unit', 'County ' || ${unitNumber}, 'crewCount', 4, 'arrivedAt', start_at)`,
  );
  await insertRecords(
    moveCount,
    `'CW-F/assignments', 'move-' || n, 2000 + n, 6 + n,
     json_patch('{}', json_object('unitId', 'unit-' || ${unitNumber}, 'unit', 'County ' || ${unitNumber},
       'crewCount', 4, 'division', 'Division ' || (1 + n % 8), 'task', 'Search',
       'in', ${formatTimeSql('n')},
       'out', iif(n <= ${moveCount - unitCount}, ${formatTimeSql(`n + ${unitCount}`)}, NULL)))`,
  );
  await openApp(page);
  await getButton(page, /^Dock Street/).click();
}

defineBenchmark(
  'start',
  async (page, { measureAction }) => {
    await openAppWithSamples(page);
    // Chromium writes its code cache during the second start. The phone app ships as bytecode.
    await openApp(page);
    await measureAction('Start, to the incident list', () => page.reload());
  },
  WITH_BASELINE,
);

defineBenchmark(
  'CW-M with 40 patients',
  async (page, { measureAction, measureTap, measureKeystroke }) => {
    await openAppWithSamples(page);
    await getButton(page, /^Route 9/).click();
    await measureTap('Open the Form view', getWorksheetTile(page, 'CW-M'));

    await getButton(page, 'Next page').click();
    await getButton(page, 'Next page').click();
    await measureTap('Turn to the transport log', getButton(page, 'Next page'));
    await waitForFormPage(page);
    const pinchPage = () => pinchScreen(page, { x: 195, y: 400 }, 80, 240);
    await measureAction('One pinch event', pinchPage, PINCH_STEP_COUNT);
    await pinchScreen(page, { x: 195, y: 400 }, 300, 40);

    await tapPageRect(page, getFieldCell('transportLog.12.sex', 'CW-M'));
    await measureTap('Next in the Form view', getButton(page, 'Next'));
    await measureKeystroke('Keystroke in the Form view');
    await measureTap('Next in the Form view, to a unit box', getButton(page, 'Next'));
    await getButton(page, 'Done').click();

    await measureTap('Open the Field list', page.getByRole('tab', { name: 'Field list' }));
    await getInput(page, /^Patient 12, Sex/).click();
    await measureTap('Next in the Field list', getButton(page, 'Next'));
    await measureKeystroke('Keystroke in the Field list');
    await measureTap('Next in the Field list, to a unit box', getButton(page, 'Next'));
    await getButton(page, 'Done').click();

    await measureTap('Return to the Form view', page.getByRole('tab', { name: 'Form' }));
  },
  WITH_BASELINE,
);

defineBenchmark(
  'IC checklist',
  async (page, { measureTap }) => {
    await openAppWithSamples(page);
    await getButton(page, /^Dock Street/).click();
    await selectTab(page, 'Checklists');
    await measureTap('Open the checklist', getButton(page, /^Incident Commander,/));
    await measureTap('Check a task', page.getByRole('checkbox', { checked: false }).first());
  },
  WITH_BASELINE,
);

for (const [size, workload] of Object.entries(WORKLOADS)) {
  for (const [device, viewport] of Object.entries(VIEWPORTS)) {
    const suffix = `${size}, ${device}`;
    defineBenchmark(`Board, ${suffix}`, async (page, { measureTap }) => {
      await page.setViewportSize(viewport);
      await openFireIncident(page, workload);
      await measureTap(`Open the Board, ${suffix}`, getButton(page, /^Board,/));
      await measureTap(`Tap a unit, ${suffix}`, getUnitTile(page, '.+').first());
      await measureTap(`Move a unit, ${suffix}`, getButton(page.getByRole('dialog'), 'Side A'));
      await showPanel(page, 'Benchmarks');
      await measureTap(`Stamp a benchmark, ${suffix}`, getButton(page, /^Loss stopped/));
      await measureTap(`Mayday, ${suffix}`, getButton(page, 'Mayday').first());
    });
  }

  defineBenchmark(`timeline and PAR, ${size}`, async (page, { measureTap, measureKeystroke }) => {
    await openFireIncident(page, workload);
    await measureTap(`Open the timeline, ${size}`, getButton(page, /^Timeline,/));
    await measureTap(`Open Log, ${size}`, getLogButton(page));
    await measureKeystroke(`Keystroke in Log, ${size}`);
    await measureTap(`Log an entry, ${size}`, getButton(page, 'Add to log'));
    await goBack(page);

    await openWorksheet(page, 'PAR', 'Roll call');
    await getButton(page, 'Start PAR').click();
    await measureTap(`Start a PAR, ${size}`, getButton(page, 'Interval'));
    await measureTap(`Answer a PAR, ${size}`, getUnitRow(page, 'Engine 12'));
  });
}

for (const patientCount of [10, 500]) {
  const size = `${patientCount} patients`;
  defineBenchmark(`transport log, ${size}`, async (page, { measureTap, measureKeystroke }) => {
    await seedTransportLog(page, patientCount);
    await measureTap(`Open the Field list, ${size}`, getWorksheetTile(page, 'CW-M'));

    await getSectionChip(page, 'Transport log').click();
    await getTableRow(page, 'Patient 1').click();
    await getInput(page, 'Patient 1, Main injury').click();
    await measureKeystroke(`Keystroke, ${size}`);
    await measureTap(`Next, ${size}`, getButton(page, 'Next'));
    await getButton(page, 'Done').click();

    await measureTap(`Open Send a patient, ${size}`, getButton(page, 'Send a patient'));
    const sheet = page.getByRole('dialog');
    await measureTap(`Choose a category, ${size}`, getButton(sheet, 'Red'));
    await measureTap(`Send a patient, ${size}`, getButton(sheet, /Ward\d/).first());
  });
}

for (const strokeCount of [10, 5000]) {
  const size = `${strokeCount} strokes`;
  defineBenchmark(`sketch, ${size}`, async (page, { measureAction }) => {
    await openAppWithSamples(page);
    // The measured stroke is the last one.
    await replaceSketchStrokes(page, strokeCount - 1);
    await openApp(page);
    await getButton(page, /^Dock Street/).click();
    await openTacticalSketch(page);
    const pad = (await getSketchPad(page).boundingBox())!;

    await page.mouse.move(pad.x + 10, pad.y + 30);
    await page.mouse.down();
    const movePointer = () =>
      page.mouse.move(pad.x + pad.width - 10, pad.y + 30, { steps: POINTER_MOVE_COUNT });
    await measureAction(`Pointer move, ${size}`, movePointer, POINTER_MOVE_COUNT);
    await measureAction(`End and save a stroke, ${size}`, () => page.mouse.up());
  });
}
