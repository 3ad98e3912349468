import which from 'which';

/** The headless shell comes first: it has no browser interface, so a test takes less time. */
const COMMAND_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

/** This list replaces Playwright's own, so it repeats the features that the tests need off. */
const DISABLED_FEATURES = [
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'AimEnabled',
  'LensOverlay',
  // Chromium renders its toolbar even when headless, which costs a second of CPU time per test.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${COMMAND_NAMES.join(', ')} is on PATH, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}

export const launchOptions = {
  executablePath: findChromium(),
  // Only localhost resolves, so the browser's own services stay offline too.
  args: [
    '--disable-quic',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost',
    // The headless shell otherwise rounds each glyph's width to whole pixels.
    '--font-render-hinting=none',
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
};
