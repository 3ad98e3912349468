import { expect, type Page, test } from '@playwright/test';
import { getButton, getWorksheetTile, goBack, openApp, waitUntilSaved } from './support/app';
import { launchPersistentBrowser, listCachePaths, setFault } from './support/device';
import { pinchScreen } from './support/gestures';
import {
  drawHorizontalLine,
  drawStroke,
  getSketchPad,
  openNewSketch,
  openTacticalSketch,
} from './support/sketch';

async function drawWithStylus(page: Page) {
  const pad = (await getSketchPad(page).boundingBox())!;
  const session = await page.context().newCDPSession(page);
  const eventTypes = ['mousePressed', 'mouseMoved', 'mouseReleased'] as const;
  for (const [index, type] of eventTypes.entries()) {
    const position = { x: pad.x + 20 + index * 40, y: pad.y + 20 };
    await session.send('Input.dispatchMouseEvent', {
      type,
      ...position,
      button: 'left',
      pointerType: 'pen',
    });
  }
}

function expectStrokeCount(page: Page, strokeCount: number) {
  return expect(getSketchPad(page)).toHaveAccessibleName(new RegExp(` ${strokeCount} stroke`));
}

async function getStrokeAspectRatio(page: Page) {
  return page
    .getByTestId('sketch-strokes')
    .locator('path')
    .evaluate(path => {
      const { width, height } = path.getBoundingClientRect();
      return width / height;
    });
}

test('keeps strokes through a force-quit without Done', async () => {
  const firstLaunch = await launchPersistentBrowser(test.info());
  await openNewSketch(firstLaunch.page);
  await drawHorizontalLine(firstLaunch.page, 0.3);
  await expectStrokeCount(firstLaunch.page, 1);
  await waitUntilSaved(firstLaunch.page);

  await firstLaunch.killBrowser();
  const { page, closeBrowser } = await launchPersistentBrowser(test.info());
  await openApp(page);
  await getButton(page, /^Warehouse Fire/).click();
  await openTacticalSketch(page);

  await expectStrokeCount(page, 1);
  await closeBrowser();
});

test.describe('a sketch with one stroke', () => {
  test.beforeEach(async ({ page }) => {
    await openNewSketch(page);
    await drawStroke(page, [
      [0.1, 0.1],
      [0.5, 0.5],
    ]);
    await expectStrokeCount(page, 1);
  });

  test('redoes an undone stroke', async ({ page }) => {
    await getButton(page, 'Undo').click();
    await expectStrokeCount(page, 0);

    await getButton(page, 'Redo').click();

    await expectStrokeCount(page, 1);
  });

  test('erases only the stroke that the eraser crosses', async ({ page }) => {
    await drawHorizontalLine(page, 0.9);

    await getButton(page, 'Eraser').click();
    await drawHorizontalLine(page, 0.3);

    await expectStrokeCount(page, 1);
  });

  test('undoes Clear', async ({ page }) => {
    await getButton(page, 'Clear').click();
    await getButton(page.getByRole('alertdialog'), 'Clear').click();
    await expectStrokeCount(page, 0);

    await getButton(page, 'Undo').click();

    await expectStrokeCount(page, 1);
  });

  test('returns the tile to "Not started" when the last stroke is removed', async ({ page }) => {
    await getButton(page, 'Undo').click();
    await getButton(page, 'Done').click();
    await goBack(page);

    await expect(getWorksheetTile(page, 'CW-F')).toHaveAccessibleName(/Not started/);
  });

  test('stores the PNG on Back', async ({ page }) => {
    await goBack(page);
    await expect(getSketchPad(page)).toBeHidden();

    expect(await listCachePaths(page)).toEqual([expect.stringMatching(/\.png$/)]);
  });

  test('closes when the capture fails', async ({ page }) => {
    await setFault(page, 'viewCapture', true);

    await getButton(page, 'Done').click();

    await expect(getSketchPad(page)).toBeHidden();
  });

  test('keeps the proportions of the stroke through a rotation', async ({ page }) => {
    const portraitRatio = await getStrokeAspectRatio(page);

    await page.setViewportSize({ width: 844, height: 390 });
    await expect
      .poll(async () => (await getSketchPad(page).boundingBox())?.width)
      .toBeGreaterThan(400);

    expect(await getStrokeAspectRatio(page)).toBeCloseTo(portraitRatio, 1);
  });

  test('keeps a stroke in progress through a rotation', async ({ page }) => {
    await getSketchPad(page).hover({ force: true });
    await page.mouse.down();
    await page.getByTestId('live-stroke').waitFor();

    await page.setViewportSize({ width: 844, height: 390 });

    await expectStrokeCount(page, 2);
  });

  test('zooms with two fingers without drawing', async ({ page }) => {
    const pad = (await getSketchPad(page).boundingBox())!;

    await pinchScreen(page, { x: pad.x + pad.width / 2, y: pad.y + pad.height / 2 }, 80, 240);

    await expect
      .poll(async () => (await getSketchPad(page).boundingBox())!.width)
      .toBeGreaterThan(pad.width * 2);
    await expectStrokeCount(page, 1);
  });

  test('ignores a finger once a stylus has drawn', async ({ page }) => {
    await drawWithStylus(page);
    await expectStrokeCount(page, 2);

    await drawHorizontalLine(page, 0.8);

    await expectStrokeCount(page, 2);
  });

  test('draws with a finger again when stylus-only is turned off', async ({ page }) => {
    await drawWithStylus(page);

    await getButton(page, 'Draw with stylus only').click();
    await drawHorizontalLine(page, 0.8);

    await expectStrokeCount(page, 3);
  });
});
