import { mkdirSync, writeFileSync } from 'node:fs';
import { type Locator, type Page, test } from '@playwright/test';

/** Another build's preview. Each round runs it too, and the report compares the two. */
const { BASELINE_URL } = process.env;
/** Receives a `.cpuprofile` of each action. Profiling inflates the times. */
const { PROFILE_DIRECTORY } = process.env;
const ROUND_COUNT = Number(process.env.ROUND_COUNT ?? 4);
const CPU_THROTTLING_RATE = Number(process.env.CPU_THROTTLING_RATE ?? 4);

/** Before an action. It covers the debounced save and the double-tap guard of the previous step. */
const SETTLE_TIMEOUT_MS = 800;
/** After an action. It also covers a page's load. */
const IDLE_TIMEOUT_MS = 2500;
const TYPED_TEXT = ' near the overpass, both lanes blocked';

/** The main thread's processor time for one event. `scriptMs` omits layout and painting. */
interface Sample {
  label: string;
  url: string;
  totalMs: number;
  scriptMs: number;
}

type Recorder = ReturnType<typeof createRecorder>;

function createRecorder(page: Page, url: string, samples: Sample[]) {
  const isProfiled = PROFILE_DIRECTORY && url !== BASELINE_URL;

  /** Measures from the start of `action` until the page is idle. */
  async function measureAction(label: string, action: () => Promise<unknown>, eventCount = 1) {
    const session = await page.context().newCDPSession(page);
    await page.waitForTimeout(SETTLE_TIMEOUT_MS);
    await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
    if (isProfiled) {
      await session.send('Profiler.enable');
      await session.send('Profiler.setSamplingInterval', { interval: 200 });
      await session.send('Profiler.start');
    }
    await session.send('Performance.enable', { timeDomain: 'threadTicks' });
    await action();
    await page.waitForTimeout(IDLE_TIMEOUT_MS);
    const { metrics } = await session.send('Performance.getMetrics');
    if (isProfiled) {
      const { profile } = await session.send('Profiler.stop');
      mkdirSync(PROFILE_DIRECTORY, { recursive: true });
      writeFileSync(`${PROFILE_DIRECTORY}/${label}.cpuprofile`, JSON.stringify(profile));
    }
    await session.detach();

    const getMs = (metricName: string) =>
      (metrics.find(({ name }) => name === metricName)!.value * 1000) / eventCount;
    samples.push({ label, url, totalMs: getMs('TaskDuration'), scriptMs: getMs('ScriptDuration') });
  }

  /** Finds the control first, because a role query would count as the app's own time. */
  async function measureTap(label: string, control: Locator) {
    // An earlier action's toast would otherwise close during the measurement.
    await page.getByRole('button', { name: 'Undo', exact: true }).waitFor({ state: 'hidden' });
    await control.hover();
    await measureAction(label, async () => {
      await page.mouse.down();
      await page.mouse.up();
    });
  }

  function measureKeystroke(label: string) {
    const typeText = () => page.keyboard.type(TYPED_TEXT, { delay: 100 });
    return measureAction(label, typeText, TYPED_TEXT.length);
  }

  return { measureAction, measureTap, measureKeystroke };
}

/** A virtual machine's stalls only add time, so the minimum repeats better than the median. */
function printMinimums(samples: Sample[], urls: string[]) {
  for (const label of new Set(samples.map(sample => sample.label))) {
    const [current, baseline] = urls.map(url => {
      const matches = samples.filter(sample => sample.label === label && sample.url === url);
      const totalMs = Math.min(...matches.map(sample => sample.totalMs));
      const scriptMs = Math.min(...matches.map(sample => sample.scriptMs));
      return { totalMs, text: `${totalMs.toFixed(1)} ms (script ${scriptMs.toFixed(1)})` };
    });
    const comparison = baseline
      ? `  baseline ${baseline.text.padStart(26)}  ${(baseline.totalMs / current!.totalMs).toFixed(2)}×`
      : '';
    console.log(`  ${label.padEnd(48)}${current!.text.padStart(26)}${comparison}`);
  }
}

/**
 * Runs `scenario` on a fresh install in each round, and prints each action's lowest time. With
 * `hasBaseline`, the two builds alternate, so that machine noise affects them alike.
 */
export function defineBenchmark(
  title: string,
  scenario: (page: Page, recorder: Recorder) => Promise<void>,
  { hasBaseline = false } = {},
) {
  test(title, async ({ browser, baseURL }) => {
    const urls = hasBaseline && BASELINE_URL ? [baseURL!, BASELINE_URL] : [baseURL!];
    const samples: Sample[] = [];
    for (let roundIndex = 0; roundIndex < ROUND_COUNT; roundIndex++) {
      for (const url of urls) {
        const page = await browser.newPage({ baseURL: url });
        await scenario(page, createRecorder(page, url, samples));
        await page.close();
      }
    }
    printMinimums(samples, urls);
  });
}
