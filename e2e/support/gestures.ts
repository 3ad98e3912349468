import type { Page } from '@playwright/test';

export const PINCH_STEP_COUNT = 12;

/** Moves two fingers apart, or together, about `center`. Distances are in CSS pixels. */
export async function pinchScreen(
  page: Page,
  center: { x: number; y: number },
  startDistance: number,
  endDistance: number,
) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= PINCH_STEP_COUNT; step++) {
    const radius = (startDistance + ((endDistance - startDistance) * step) / PINCH_STEP_COUNT) / 2;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: center.x - radius, y: center.y },
        { id: 1, x: center.x + radius, y: center.y },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
