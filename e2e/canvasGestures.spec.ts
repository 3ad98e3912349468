import { expect, test } from '@playwright/test';
import { getButton, getInput } from './support/app';
import { getFieldCell, openCanvas } from './support/canvas';
import { expectZoom, getScreenCenter, tapPageRect, waitForFormPage } from './support/formPage';
import { pinchScreen } from './support/gestures';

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

  await page.mouse.move(20, 160);
  await page.mouse.down();
  await page.mouse.move(380, 700, { steps: 20 });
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
