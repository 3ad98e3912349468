import { expect, type Page } from '@playwright/test';
import { PAGE_SIZE, type Rect } from '../../src/domain/formModel/geometry';

export function getFormPage(page: Page) {
  return page.getByRole('img', { name: /, page \d+ of \d+$/ });
}

/** Waits until the page has loaded and stopped moving, and returns its box in the window. */
export async function waitForFormPage(page: Page) {
  const formPage = getFormPage(page);
  await expect(formPage).toHaveAttribute('aria-busy', 'false', { timeout: 30_000 });
  // Playwright's "stable" state counts real frames, which an installed clock does not follow.
  await formPage.evaluate(async element => {
    const getBoxJson = () => JSON.stringify(element.getBoundingClientRect());
    let stableFrameCount = 0;
    while (stableFrameCount < 3) {
      const previousBoxJson = getBoxJson();
      await new Promise(requestAnimationFrame);
      stableFrameCount = getBoxJson() === previousBoxJson ? stableFrameCount + 1 : 0;
    }
  });
  return (await formPage.boundingBox())!;
}

/** Retries, because the page is also at rest before a zoom animation starts. */
export function expectZoom(page: Page, fitWidth: number, expectedZoom: number) {
  return expect
    .poll(async () => (await waitForFormPage(page)).width / fitWidth)
    .toBeCloseTo(expectedZoom);
}

/** Converts a rectangle in PDF points to window coordinates. */
async function getScreenRect(page: Page, rect: Rect) {
  const { x, y, width } = await waitForFormPage(page);
  const scale = width / PAGE_SIZE.width;
  return {
    x: x + rect.x * scale,
    y: y + rect.y * scale,
    width: rect.w * scale,
    height: rect.h * scale,
  };
}

export async function getScreenCenter(page: Page, rect: Rect) {
  const { x, y, width, height } = await getScreenRect(page, rect);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function tapPageRect(page: Page, rect: Rect, clickCount = 1) {
  const { x, y } = await getScreenCenter(page, rect);
  await page.mouse.click(x, y, { clickCount });
}
