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
import { tapPageRect, waitForFormPage } from './support/formPage';
import { PINCH_STEP_COUNT, pinchScreen } from './support/gestures';
import { getSketchPad, openTacticalSketch, replaceSketchStrokes } from './support/sketch';

const CPU_THROTTLING_RATE = 4;
const TYPED_TEXT = ' near the overpass, both lanes blocked';
const POINTER_MOVE_COUNT = 60;

/** Returns the main thread's busy time, in ms, from the start of `action` until it is idle again. */
async function measureBusyMs(page: Page, action: () => Promise<unknown>) {
  const session = await page.context().newCDPSession(page);
  const readBusyMs = async () => {
    const { metrics } = await session.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'TaskDuration')!.value * 1000;
  };
  await page.waitForTimeout(1500);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
  await session.send('Performance.enable');
  await action();
  await page.waitForTimeout(1500);
  const busyMs = await readBusyMs();
  await session.detach();
  return busyMs;
}

/** Finds the control first, because a role query would count as the app's own time. */
async function measureTapMs(page: Page, control) {
  await control.hover();
  return measureBusyMs(page, async () => {
    await page.mouse.down();
    await page.mouse.up();
  });
}

async function measureKeystrokeMs(page: Page) {
  const busyMs = await measureBusyMs(page, () => page.keyboard.type(TYPED_TEXT, { delay: 100 }));
  return busyMs / TYPED_TEXT.length;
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
    moveSamples.push((await measureBusyMs(page, movePointer)) / POINTER_MOVE_COUNT);
    commitSamples.push(await measureBusyMs(page, () => page.mouse.up()));
    await getButton(page, 'Undo').click();
  }
  return { moveMs: getMedian(moveSamples), commitMs: getMedian(commitSamples) };
}

benchmark.beforeEach(async ({ page }) => {
  await openApp(page);
  await loadSampleIncidents(page);
});

benchmark('start', async ({ page }) => {
  printResult('Start, to the incident list', await measureBusyMs(page, () => page.reload()), ' ms');
});

benchmark('CW-M with 40 patients', async ({ page }) => {
  await getButton(page, /^Route 9/).click();
  printResult(
    'Open the Form view',
    await measureTapMs(page, getWorksheetTile(page, 'CW-M')),
    ' ms',
  );

  await getButton(page, 'Next page').click();
  await getButton(page, 'Next page').click();
  printResult(
    'Turn to the transport log',
    await measureTapMs(page, getButton(page, 'Next page')),
    ' ms',
  );
  await waitForFormPage(page);
  const pinchMs = await measureBusyMs(page, () => pinchScreen(page, { x: 195, y: 400 }, 80, 100));
  printResult('One pinch event', pinchMs / PINCH_STEP_COUNT, ' ms');

  await tapPageRect(page, getFieldCell('transportLog.12.injury', 'CW-M'));
  await getButton(page, 'Done').waitFor();
  printResult('Keystroke in the Form view', await measureKeystrokeMs(page), ' ms');
  await getButton(page, 'Done').click();

  const fieldListTab = page.getByRole('tab', { name: 'Field list' });
  printResult('Open the Field list', await measureTapMs(page, fieldListTab), ' ms');
  await getInput(page, 'Patient 12, Main injury').click();
  printResult('Keystroke in the Field list', await measureKeystrokeMs(page), ' ms');
});

benchmark('IC checklist', async ({ page }) => {
  await getButton(page, /^Dock Street/).click();
  await selectTab(page, 'Checklists');
  printResult(
    'Open the checklist',
    await measureTapMs(page, getButton(page, /^Incident Commander,/)),
    ' ms',
  );
  const uncheckedTask = page.getByRole('checkbox', { checked: false }).first();
  printResult('Check a task', await measureTapMs(page, uncheckedTask), ' ms');
});

benchmark('sketch', async ({ page }) => {
  // The stroke that is being drawn is the 10th and the 5,000th.
  const small = await measureSketchMs(page, 9);
  const large = await measureSketchMs(page, 4999);
  printResult('Pointer move, 10 strokes', small.moveMs, ' ms');
  printResult('Pointer move, 5,000 strokes', large.moveMs, ' ms');
  printResult('Pointer move, 5,000 against 10', large.moveMs / small.moveMs, '×', { atMost: 2 });
  printResult('End and save a stroke, 10 strokes', small.commitMs, ' ms');
  printResult('End and save a stroke, 5,000 strokes', large.commitMs, ' ms');
});
