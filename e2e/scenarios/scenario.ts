import type { Page } from '@playwright/test';
import { getButton, loadSampleIncidents, openApp } from '../support/app';
import { setDeviceClock, setSafeAreaInsets, simulateKeyboard } from '../support/device';
import { simulateFontScale } from '../support/fontScale';

const COLOR_SCHEMES = ['light', 'dark'] as const;

const STABLE_FRAME_COUNT = 4;

/** Starts on the empty Incidents screen, and calls `inspectState` in each state that it reaches. */
export type Scenario = (
  page: Page,
  inspectState: (stateName: string) => Promise<void>,
) => Promise<void>;

export const DEVICES = {
  '320x568': { viewport: { width: 320, height: 568 }, insets: { top: 20 }, keyboardHeight: 253 },
  '390x844': {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    keyboardHeight: 336,
  },
  '820x1180': {
    viewport: { width: 820, height: 1180 },
    insets: { top: 24, bottom: 20 },
    keyboardHeight: 337,
  },
  '1180x820': {
    viewport: { width: 1180, height: 820 },
    insets: { top: 24, bottom: 20 },
    keyboardHeight: 422,
  },
};

export async function openSampleIncident(page: Page, name: string) {
  await loadSampleIncidents(page);
  await getButton(page, new RegExp(`^${name}`)).click();
  await getButton(page, 'Next OP').waitFor();
}

/** Waits until the layout, spinners aside, is unchanged for `STABLE_FRAME_COUNT` frames. */
function waitForStableLayout(page: Page) {
  return page.evaluate(async requiredFrameCount => {
    const getLayoutJson = () =>
      JSON.stringify(
        [...document.querySelectorAll('body :not([role=progressbar] *)')].map(element =>
          element.getBoundingClientRect(),
        ),
      );
    let previousLayoutJson = getLayoutJson();
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const layoutJson = getLayoutJson();
      stableFrameCount = layoutJson === previousLayoutJson ? stableFrameCount + 1 : 0;
      previousLayoutJson = layoutJson;
    }
  }, STABLE_FRAME_COUNT);
}

/** Calls `inspectScreen` for each state of `scenario`, once in each color scheme. */
export async function runScenario(
  page: Page,
  scenario: Scenario,
  { viewport, insets, keyboardHeight, fontScale = 1 },
  inspectScreen: (stateName: string, colorScheme: string) => Promise<unknown>,
) {
  await setSafeAreaInsets(page, insets);
  await page.setViewportSize(viewport);
  await setDeviceClock(page, '2027-01-09 03:00');
  await openApp(page);
  await simulateKeyboard(page, keyboardHeight);
  if (fontScale > 1) {
    await simulateFontScale(page, fontScale);
  }

  await scenario(page, async stateName => {
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      await inspectScreen(stateName, colorScheme);
    }
  });
}
