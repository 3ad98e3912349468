import { expect, test, type Page } from '@playwright/test';
import {
  createIncident,
  getButton,
  getInput,
  getWorksheetTile,
  openApp,
  selectTab,
} from './support/app';
import { getFieldCell, openCanvas } from './support/canvas';
import { expectZoom, getScreenCenter, tapPageRect, waitForFormPage } from './support/formPage';
import { pinchScreen } from './support/gestures';
import { getSketchPad } from './support/sketch';

const checkboxCell = getFieldCell('strategy.initial.offensive');

test('a pinch zooms about the fingers', async ({ page }) => {
  const fitBox = await openCanvas(page);
  const cell = getFieldCell('assignments.1.task');
  const center = await getScreenCenter(page, cell);

  await pinchScreen(page, center, 60, 260);

  expect((await waitForFormPage(page)).width).toBeGreaterThan(fitBox.width * 1.5);
  const { x, y } = await getScreenCenter(page, cell);
  expect(Math.hypot(x - center.x, y - center.y)).toBeLessThan(24);
});

test('a pinch stops at 4×', async ({ page }) => {
  const fitBox = await openCanvas(page);

  await pinchScreen(page, { x: 195, y: 400 }, 40, 360);
  await pinchScreen(page, { x: 195, y: 400 }, 40, 360);

  await expectZoom(page, fitBox.width, 4);
  await expect(getButton(page, 'Zoom in')).toBeDisabled();
});

test('a pan stops at the corner of the page', async ({ page }) => {
  await openCanvas(page);
  await getButton(page, 'Zoom in').click();
  await waitForFormPage(page);

  await page.mouse.move(20, 220);
  await page.mouse.down();
  await page.mouse.move(380, 760, { steps: 20 });
  await page.mouse.up();

  const { x, y } = await waitForFormPage(page);
  const viewport = (await page.getByTestId('page-viewport').boundingBox())!;
  expect([x - viewport.x, y - viewport.y].map(Math.round)).toEqual([8, 8]);
});

test('a tap toggles a check box', async ({ page }) => {
  await openCanvas(page);

  await tapPageRect(page, checkboxCell);

  await expect(page.getByTestId('page-check-mark')).toHaveCount(1);
});

test('a double tap on a check box zooms and leaves it unchecked', async ({ page }) => {
  const fitBox = await openCanvas(page);

  await tapPageRect(page, checkboxCell, 2);

  await expect(getButton(page, 'Zoom out')).toBeEnabled();
  await expectZoom(page, fitBox.width, 2.5);
  await expect(page.getByTestId('page-tap')).toHaveCount(0);
  await expect(page.getByTestId('page-check-mark')).toHaveCount(0);
});

test('a near miss opens the closest text box', async ({ page }) => {
  await openCanvas(page);
  const cell = getFieldCell('sizeUp.address');

  await tapPageRect(page, { ...cell, x: cell.x - 15, w: 0 });

  await expect(getInput(page, 'Address')).toBeFocused();
});

test('a near miss selects a check box without toggling it', async ({ page }) => {
  await openCanvas(page);
  const cell = getFieldCell('assignments.3.rehab');

  await tapPageRect(page, { ...cell, x: cell.x + cell.w + 15, w: 0 });

  await expect(page.getByRole('switch', { name: 'Assignment 3, Rehab' })).not.toBeChecked();
});

test.describe('with exact intervals between touches', () => {
  test.beforeEach(({ page }) => page.clock.install());

  /** Runs `actions` with `intervalMs` between them on the page's clock, however slow the machine. */
  async function runAtIntervals(
    page: Page,
    intervalMs: number,
    ...actions: (() => Promise<unknown>)[]
  ) {
    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 30_000);
    for (const action of actions) {
      await action();
      await page.clock.runFor(intervalMs);
    }
    await page.clock.runFor(1000);
    await page.clock.resume();
  }

  function createTapAction(page: Page, { x, y }) {
    return () => page.mouse.click(x, y);
  }

  async function getButtonCenter(button) {
    await button.hover();
    const { x, y, width, height } = await button.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  async function getSketchBoxCenter(page: Page) {
    await openCanvas(page);
    await getButton(page, 'Next page').click();
    return getScreenCenter(page, getFieldCell('sketch.drawing'));
  }

  test('Yes on two adjacent factors checks both', async ({ page }) => {
    await openCanvas(page, 'CA-1');
    const first = await getScreenCenter(
      page,
      getFieldCell('factors.casualties.answer.yes', 'CA-1'),
    );
    const second = await getScreenCenter(
      page,
      getFieldCell('factors.evacuation.answer.yes', 'CA-1'),
    );

    await runAtIntervals(page, 180, createTapAction(page, first), createTapAction(page, second));

    await expect(page.getByTestId('page-check-mark')).toHaveCount(2);
  });

  test('a pan just after a tap keeps the check', async ({ page }) => {
    await openCanvas(page);
    const center = await getScreenCenter(page, checkboxCell);

    await runAtIntervals(page, 150, createTapAction(page, center), async () => {
      await page.mouse.down();
      await page.mouse.move(center.x, center.y - 80, { steps: 5 });
      await page.mouse.up();
    });

    await expect(page.getByTestId('page-check-mark')).toHaveCount(1);
  });

  test('Back just after a tap on the sketch box opens no sketch', async ({ page }) => {
    const tapSketchBox = createTapAction(page, await getSketchBoxCenter(page));
    const tapBack = createTapAction(page, await getButtonCenter(getButton(page, 'Back')));

    await runAtIntervals(page, 120, tapSketchBox, tapBack);

    await expect(getWorksheetTile(page, 'CW-F')).toBeVisible();
  });

  test('a slow double tap on the sketch box draws no dot', async ({ page }) => {
    const tapSketchBox = createTapAction(page, await getSketchBoxCenter(page));

    await runAtIntervals(page, 400, tapSketchBox, async () => {
      await getButton(page, 'Eraser').waitFor();
      await page.clock.runFor(20);
      await tapSketchBox();
    });

    await expect(getSketchPad(page)).toHaveAccessibleName('Sketch pad, 0 strokes');
  });

  test('a double tap on a worksheet tile does not act on its page', async ({ page }) => {
    await openApp(page);
    await createIncident(page);
    await selectTab(page, 'Worksheets');
    const tapTile = createTapAction(page, await getButtonCenter(getWorksheetTile(page, 'CW-F')));

    await runAtIntervals(page, 300, tapTile, tapTile);

    await waitForFormPage(page);
    await expect(getButton(page, 'Done').or(page.getByTestId('page-check-mark'))).toHaveCount(0);
  });
});
