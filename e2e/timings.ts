import { type Page, test as benchmark } from '@playwright/test';
import { getMedian } from '../bench/support/measure';
import { printResult } from '../bench/support/report';
import {
  getButton,
  getInput,
  getWorksheetTile,
  loadSampleIncidents,
  openApp,
  selectTab,
} from './support/app';
import { getFieldCell } from './support/canvas';
import { getSectionChip, getTableRow, seedTransportLog } from './support/fieldList';
import { tapPageRect, waitForFormPage } from './support/formPage';
import { PINCH_STEP_COUNT, pinchScreen } from './support/gestures';
import { getSketchPad, openTacticalSketch, replaceSketchStrokes } from './support/sketch';

const CPU_THROTTLING_RATE = 4;
const IDLE_TIMEOUT_MS = 2500;
const TYPED_TEXT = ' near the overpass, both lanes blocked';
const POINTER_MOVE_COUNT = 60;

/**
 * Returns the main thread's time per event, in ms, from the start of `action` until it is idle.
 * `scriptMs` omits the browser's own layout and painting.
 */
async function measureAction(page: Page, action: () => Promise<unknown>, eventCount = 1) {
  const session = await page.context().newCDPSession(page);
  await page.waitForTimeout(IDLE_TIMEOUT_MS);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
  await session.send('Performance.enable');
  await action();
  await page.waitForTimeout(IDLE_TIMEOUT_MS);
  const { metrics } = await session.send('Performance.getMetrics');
  await session.detach();

  const getMs = (metricName: string) =>
    (metrics.find(({ name }) => name === metricName)!.value * 1000) / eventCount;
  return { totalMs: getMs('TaskDuration'), scriptMs: getMs('ScriptDuration') };
}

function printTiming(label: string, { totalMs, scriptMs }) {
  printResult(label, totalMs, ' ms');
  printResult('  of which script', scriptMs, ' ms');
}

/** Finds the control first, because a role query would count as the app's own time. */
async function measureTap(page: Page, control) {
  await control.hover();
  return measureAction(page, async () => {
    await page.mouse.down();
    await page.mouse.up();
  });
}

function measureKeystroke(page: Page) {
  return measureAction(
    page,
    () => page.keyboard.type(TYPED_TEXT, { delay: 100 }),
    TYPED_TEXT.length,
  );
}

async function measureSketchMs(page: Page, strokeCount: number) {
  await replaceSketchStrokes(page, strokeCount);
  await openApp(page);
  await getButton(page, /^Dock Street/).click();
  await openTacticalSketch(page);
  const pad = (await getSketchPad(page).boundingBox())!;

  const moveSamples = [];
  const commitSamples = [];
  for (const offsetY of [30, 60, 90]) {
    await page.mouse.move(pad.x + 10, pad.y + offsetY);
    await page.mouse.down();
    const movePointer = () =>
      page.mouse.move(pad.x + pad.width - 10, pad.y + offsetY, { steps: POINTER_MOVE_COUNT });
    moveSamples.push((await measureAction(page, movePointer, POINTER_MOVE_COUNT)).totalMs);
    commitSamples.push((await measureAction(page, () => page.mouse.up())).totalMs);
    await getButton(page, 'Undo').click();
  }
  return { moveMs: getMedian(moveSamples), commitMs: getMedian(commitSamples) };
}

async function openAppWithSamples(page: Page) {
  await openApp(page);
  await loadSampleIncidents(page);
}

benchmark('start', async ({ page }) => {
  await openAppWithSamples(page);
  // Chromium writes its code cache during the second start. The phone app ships as bytecode.
  await openApp(page);
  printTiming('Start, to the incident list', await measureAction(page, () => page.reload()));
});

benchmark('CW-M with 40 patients', async ({ page }) => {
  await openAppWithSamples(page);
  await getButton(page, /^Route 9/).click();
  printTiming('Open the Form view', await measureTap(page, getWorksheetTile(page, 'CW-M')));

  await getButton(page, 'Next page').click();
  await getButton(page, 'Next page').click();
  printTiming('Turn to the transport log', await measureTap(page, getButton(page, 'Next page')));
  await waitForFormPage(page);
  const pinchPage = () => pinchScreen(page, { x: 195, y: 400 }, 80, 240);
  printTiming('One pinch event', await measureAction(page, pinchPage, PINCH_STEP_COUNT));
  await pinchScreen(page, { x: 195, y: 400 }, 300, 40);

  await tapPageRect(page, getFieldCell('transportLog.12.injury', 'CW-M'));
  await getButton(page, 'Done').waitFor();
  printTiming('Keystroke in the Form view', await measureKeystroke(page));
  printTiming('Next in the Form view', await measureTap(page, getButton(page, 'Next')));
  await getButton(page, 'Done').click();

  const fieldListTab = page.getByRole('tab', { name: 'Field list' });
  printTiming('Open the Field list', await measureTap(page, fieldListTab));
  await getInput(page, 'Patient 12, Main injury').click();
  printTiming('Keystroke in the Field list', await measureKeystroke(page));
  printTiming('Next in the Field list', await measureTap(page, getButton(page, 'Next')));
  await getButton(page, 'Done').click();

  const formTab = page.getByRole('tab', { name: 'Form' });
  printTiming('Return to the Form view', await measureTap(page, formTab));
});

benchmark('CW-M with 500 patients', async ({ page }) => {
  await seedTransportLog(page, 500);
  printTiming('Open a list of 500', await measureTap(page, getWorksheetTile(page, 'CW-M')));

  await getSectionChip(page, 'Transport log').click();
  await getTableRow(page, 'Patient 1').click();
  await getInput(page, 'Patient 1, Main injury').click();
  printTiming('Keystroke in a list of 500', await measureKeystroke(page));
  printTiming('Next in a list of 500', await measureTap(page, getButton(page, 'Next')));
});

benchmark('IC checklist', async ({ page }) => {
  await openAppWithSamples(page);
  await getButton(page, /^Dock Street/).click();
  await selectTab(page, 'Checklists');
  printTiming(
    'Open the checklist',
    await measureTap(page, getButton(page, /^Incident Commander,/)),
  );
  const uncheckedTask = page.getByRole('checkbox', { checked: false }).first();
  printTiming('Check a task', await measureTap(page, uncheckedTask));
});

benchmark('sketch', async ({ page }) => {
  await openAppWithSamples(page);
  // The stroke that is being drawn is the 10th and the 5,000th.
  const small = await measureSketchMs(page, 9);
  const large = await measureSketchMs(page, 4999);
  printResult('Pointer move, 10 strokes', small.moveMs, ' ms');
  printResult('Pointer move, 5,000 strokes', large.moveMs, ' ms');
  printResult('Pointer move, 5,000 against 10', large.moveMs / small.moveMs, '×', { atMost: 2 });
  printResult('End and save a stroke, 10 strokes', small.commitMs, ' ms');
  printResult('End and save a stroke, 5,000 strokes', large.commitMs, ' ms');
});
