import { expect, test, type Locator, type Page } from '@playwright/test';
import { getButton, getInput, loadSampleIncidents, openApp } from './support/app';
import { pauseAssetReads, simulateKeyboard } from './support/device';

const MAX_DOUBLE_TAP_INTERVAL_MS = 400;

/** Outlasts the double-tap guard and every animation. */
const SETTLE_MS = 600;

const SAMPLE_INCIDENT = /^Dock Street/;

/** `tab` selects a tab that has the same name as a button. */
type ControlName = string | RegExp | { tab: string };

/**
 * Each sweep starts on the sample incident list and double-taps its controls in order. A step is
 * the accessible name of a button, tab, check box or input. Add a sweep for each new screen.
 */
// prettier-ignore
const SWEEPS: Record<string, ControlName[]> = {
  'New incident': ['New incident', '4 h', 'Close', 'Keep editing', 'Save', 'Close', 'Discard'],
  'Library and About': [
    'Blank library', 'Checklists', /^Safety Officer,/, 'Back', 'Back',
    'More actions', /^About/, 'Open-source licenses', 'Back',
  ],
  'Incident Detail': [
    SAMPLE_INCIDENT, 'Next OP', '8 h', 'Start OP 2', /switch period$/, /^OP 1 ·/, 'Go to OP 2',
    'More actions', 'Edit OP', '4 h', 'Completed by', 'Save',
    'More actions', 'Edit incident', '8 h', 'Save',
    'More actions', 'Delete OP', 'Delete', 'More actions', 'Delete incident', 'Delete',
  ],
  Checklist: [
    SAMPLE_INCIDENT, 'Checklists', /^Incident Commander,/, /^Get a briefing/, 'Cancel',
    /^Get a briefing/, 'Uncheck', /^Get a briefing/, 'Add note', 'Done',
    /^Notify the agency/, /^Hold the operational period/, 'Log again',
    { tab: 'Log' }, /^Name and home agency/, 'Home agency', 'Done', 'Share', 'Close', 'Back',
  ],
  Timeline: [
    SAMPLE_INCIDENT, /^Timeline,/, 'Worksheets', /correct the time/, 'Strike out',
    /struck out/, 'Restore', /correct the time/, /^Use/, 'Share', 'Close',
  ],
  'Field list': [
    SAMPLE_INCIDENT, /, CW-F,/, 'Field list', 'Address', 'Now', 'Done',
    /^Basement.*Yes$/, 'Share', 'Close', 'Back',
  ],
  'Copy forward': [SAMPLE_INCIDENT, 'Next OP', 'Start OP 2', /, CW-F,/, /^Copy/, /^Copy/, 'Undo'],
  Sketch: [
    SAMPLE_INCIDENT, /, CW-F,/, 'Field list', 'Tactical sketch', /Open sketch/,
    'Red', 'Eraser', 'Clear', 'Clear', 'Done',
  ],
  Board: [
    SAMPLE_INCIDENT, /^Board,/, 'Add units', 'Second alarm', /^Add \d+ units?$/,
    /^Engine 12\b/, 'Ventilation', 'Rehab', 'Benchmarks', /^Under control/, 'Start PAR',
  ],
  Mayday: [
    SAMPLE_INCIDENT, 'Log', 'Close', 'Mayday',
    'Ladder 7', /^RIC deployed/, 'Another', 'More actions', /^Declared by mistake/, 'Strike out', 'Back',
  ],
  'Transfer of command': [
    SAMPLE_INCIDENT, 'More actions', 'Transfer of command', 'Transfer command', 'Close',
    'More actions', 'Share briefing', 'Close', 'More actions', 'Send incident', 'Close',
  ],
  'Close incident': [
    SAMPLE_INCIDENT, 'More actions', 'Close incident', /^Close (incident|anyway)$/, 'Reopen incident',
  ],
  'Recently deleted': [
    /^Cedar Creek/, 'More actions', 'Delete OP', 'Delete', 'More actions', 'Delete incident', 'Delete',
    /^Recently deleted/, /^Delete now, OP/, 'Delete now', /^Restore, Cedar/, 'Back to incidents',
  ],
  'My department': [
    'More actions', /^My department/, /^First alarm/, 'Close', 'Back',
    'More actions', /^Back up all incidents/, 'Close',
  ],
  'Start now': [/^Hazmat/, 'Back'],
  'Roll call': [
    SAMPLE_INCIDENT, /, PAR,/, 'Roll call', 'Start PAR', 'Interval', /^Engine 4\b/,
    'Finish', 'Finish PAR',
  ],
};

function getControl(page: Page, name: ControlName) {
  if (typeof name === 'object' && 'tab' in name) {
    return page.getByRole('tab', { name: name.tab, exact: true });
  }
  const roles = ['button', 'tab', 'checkbox', 'textbox'] as const;
  return roles
    .map(role => page.getByRole(role, { name, exact: true }))
    .reduce((union, locator) => union.or(locator))
    .first();
}

/** Returns a function that taps the control's current position, whatever is there by then. */
async function createTapper(page: Page, control: Locator) {
  await control.scrollIntoViewIfNeeded();
  await control.hover();
  const { x, y, width, height } = (await control.boundingBox())!;
  return async (elapsedMs: number) => {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.clock.runFor(elapsedMs);
  };
}

async function tapControls(page: Page, names: ControlName[]) {
  for (const name of names) {
    await getControl(page, name).tap();
    await page.clock.runFor(SETTLE_MS);
  }
}

/** Flushes pending changes, then returns the stored incidents and what identifies the screen. */
async function readOutcome(page: Page) {
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  return {
    incidents: JSON.parse(
      await page.evaluate(() => window.previewControls.readStoredIncidents().then(JSON.stringify)),
    ),
    title: await page.getByRole('heading').first().allTextContents(),
    tabs: await page.getByRole('tab', { selected: true }).allTextContents(),
    focusedInput: await page.evaluate(
      () => document.querySelector('input:focus, textarea:focus')?.ariaLabel,
    ),
  };
}

/** The first read waits for a commit in progress, after which the tap's action can write again. */
async function readFinalOutcome(page: Page) {
  await readOutcome(page);
  return readOutcome(page);
}

test.use({ hasTouch: true });

// With the clock paused, the interval between two taps does not depend on the machine's load.
test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: '2027-01-09T03:00:00-06:00' });
  await openApp(page);
  await simulateKeyboard(page, 336);
  await loadSampleIncidents(page);
  await page.clock.pauseAt('2027-01-09T03:05:00-06:00');
});

for (const [sweepName, controlNames] of Object.entries(SWEEPS)) {
  test(`a double tap has the outcome of a single tap: ${sweepName}`, async ({ page }) => {
    for (const name of controlNames) {
      await test.step(String(name), async () => {
        const tapPosition = await createTapper(page, getControl(page, name));
        await tapPosition(MAX_DOUBLE_TAP_INTERVAL_MS);
        const expectedOutcome = await readFinalOutcome(page);

        await tapPosition(SETTLE_MS);

        expect(await readOutcome(page)).toEqual(expectedOutcome);
      });
    }
  });
}

test('a double tap on a search result checks no task', async ({ page }) => {
  await tapControls(page, ['Search']);
  await getInput(page, 'Search').fill('liaison officer (lno)');
  const tapPosition = await createTapper(page, getControl(page, /^Liaison Officer/));
  await tapPosition(MAX_DOUBLE_TAP_INTERVAL_MS);
  await page.getByRole('checkbox').first().waitFor();
  const expectedOutcome = await readOutcome(page);

  await tapPosition(SETTLE_MS);

  expect(await readOutcome(page)).toEqual(expectedOutcome);
});

test('a double tap on Cancel does not build the package again', async ({ page }) => {
  await tapControls(page, [SAMPLE_INCIDENT, 'Share package']);
  const resumeAssetReads = await pauseAssetReads(page);
  await tapControls(page, ['Share PDF']);
  const tapPosition = await createTapper(page, getButton(page, 'Cancel'));
  await tapPosition(0);
  await resumeAssetReads();
  // The export checks its abort signal after a timer.
  await expect(async () => {
    await page.clock.runFor(1);
    expect(await getButton(page, 'Share PDF').isVisible()).toBe(true);
  }).toPass({ intervals: [100] });

  await tapPosition(0);

  await expect(page.getByRole('dialog')).toHaveAccessibleName('Share package');
});

test('every quick tap on Next counts', async ({ page }) => {
  await tapControls(page, [SAMPLE_INCIDENT, /, CW-F,/, 'Field list', 'Address']);
  await tapControls(page, ['Next', 'Next', 'Next']);
  const { focusedInput: expectedInput } = await readOutcome(page);
  await tapControls(page, ['Prev', 'Prev', 'Prev']);
  const tapPosition = await createTapper(page, getButton(page, 'Next'));

  for (let tapCount = 0; tapCount < 3; tapCount++) {
    await tapPosition(120);
  }

  await expect(getInput(page, expectedInput!)).toBeFocused();
});
