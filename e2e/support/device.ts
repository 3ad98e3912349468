import { execFileSync } from 'node:child_process';
import { chromium, type Page, type Route, type TestInfo } from '@playwright/test';
import type { Fault } from '../../dev/standIns/faults';
import { launchOptions } from './chromium';

export function setFault(page: Page, fault: Fault, isActive: boolean) {
  return page.evaluate(args => window.previewControls.setFault(args.fault, args.isActive), {
    fault,
    isActive,
  });
}

export function queryRows(page: Page, sql: string) {
  return page.evaluate(source => window.previewControls.queryRows(source), sql);
}

export function listCachePaths(page: Page) {
  return page.evaluate(() => window.previewControls.listCachePaths());
}

export function deleteCachePath(page: Page, cachePath: string) {
  return page.evaluate(path => window.previewControls.deleteCachePath(path), cachePath);
}

export function simulateKeyboard(page: Page, keyboardHeight: number) {
  return page.evaluate(height => window.previewControls.simulateKeyboard(height), keyboardHeight);
}

export function pressAndroidBack(page: Page) {
  return page.keyboard.press('Escape');
}

/** Every call within one test uses the same profile, so the second call is a relaunch. */
export async function launchPersistentBrowser(testInfo: TestInfo) {
  const context = await chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    launchOptions,
  );

  /** Sends SIGKILL to every browser process, so no unload handler or flush runs. */
  async function killBrowser() {
    const session = await context.browser()!.newBrowserCDPSession();
    const { processInfo } = await session.send('SystemInfo.getProcessInfo');
    const closeEvent = context.waitForEvent('close');
    const browserPid = processInfo.find(({ type }) => type === 'browser')!.id;
    // Playwright gives the browser its own process group, which a wrapper script can lead.
    const processGroupId = Number(execFileSync('ps', ['-o', 'pgid=', '-p', String(browserPid)]));
    process.kill(-processGroupId, 'SIGKILL');
    await closeEvent;
  }

  return { page: await context.newPage(), killBrowser, closeBrowser: () => context.close() };
}

/** Holds the app's reads of forms and fonts until the returned function is called. */
export async function pauseAssetReads(page: Page) {
  const pausedRoutes: Route[] = [];
  await page.route(/\.(pdf|ttf)$/, route => pausedRoutes.push(route));
  return async () => {
    await page.route(/\.(pdf|ttf)$/, route => route.continue());
    await Promise.all(pausedRoutes.map(route => route.continue()));
  };
}

/** `localTime` is `YYYY-MM-DD HH:mm` in the browser's zone. The clock keeps running. */
export function setDeviceClock(page: Page, localTime: string) {
  return page.clock.setSystemTime(`${localTime.replace(' ', 'T')}:00-06:00`);
}

export function dismissKeyboard(page: Page) {
  return page.evaluate(() => (document.activeElement as HTMLElement).blur());
}

export async function setSafeAreaInsets(page: Page, insets) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
