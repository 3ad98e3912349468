import { expect, test } from '@playwright/test';
import { SCENARIOS } from './scenarios/allScenarios';
import { DEVICES, runScenario } from './scenarios/scenario';

const devices = {
  ...DEVICES,
  '844x390': {
    viewport: { width: 844, height: 390 },
    insets: { left: 47, right: 47, bottom: 21 },
    keyboardHeight: 209,
  },
  '390x844-large-text': { ...DEVICES['390x844'], fontScale: 2 },
  // The largest accessibility size on iOS.
  '390x844-largest-text': { ...DEVICES['390x844'], fontScale: 3.571 },
};

for (const [deviceName, device] of Object.entries(devices)) {
  for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
    test(`captures ${scenarioName} at ${deviceName} without console warnings`, async ({ page }) => {
      test.slow();
      const messages: string[] = [];
      page.on('pageerror', error => messages.push(error.message));
      page.on('console', message => {
        if (['warning', 'error'].includes(message.type())) {
          messages.push(message.text());
        }
      });

      await runScenario(page, scenario, device, (stateName, colorScheme) =>
        page.screenshot({
          path: `build/screenshots/${deviceName}-${colorScheme}/${scenarioName}-${stateName}.png`,
        }),
      );

      // React logs the render error that the recovery scenario causes.
      expect(messages.filter(message => !message.includes('RenderErrorBoundary'))).toEqual([]);
    });
  }
}
