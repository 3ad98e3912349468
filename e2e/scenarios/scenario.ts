import type { Page } from '@playwright/test';
import { getButton, loadSampleIncidents, openApp } from '../support/app';
import { setDeviceClock, simulateKeyboard } from '../support/device';
import { simulateFontScale } from '../support/fontScale';

const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Long enough for a sheet, a zoom or the keyboard to come to rest. */
const ANIMATION_DURATION_MS = 500;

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

/** Calls `inspectScreen` for each state of `scenario`, once in each color scheme. */
export async function runScenario(
  page: Page,
  scenario: Scenario,
  { viewport, insets, keyboardHeight, fontScale = 1 },
  inspectScreen: (stateName: string, colorScheme: string) => Promise<unknown>,
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize(viewport);
  await setDeviceClock(page, '2027-01-09 03:00');
  await openApp(page);
  await simulateKeyboard(page, keyboardHeight);
  if (fontScale > 1) {
    await simulateFontScale(page, fontScale);
  }

  await scenario(page, async stateName => {
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(() => new Promise(resolve => setTimeout(resolve, 150)));
      await inspectScreen(stateName, colorScheme);
    }
  });
}
