import { expect, test } from '@playwright/test';
import axe from 'axe-core';
import { SCENARIOS } from './scenarios/allScenarios';
import { DEVICES, runScenario } from './scenarios/scenario';

/** The dark theme changes only colors, so the other rules would repeat their results. */
const AXE_OPTIONS = {
  light: { resultTypes: ['violations'] },
  dark: { resultTypes: ['violations'], runOnly: ['color-contrast'] },
};

/** axe ignores the viewport's clipping, and takes a loading page for its caption's background. */
function isOverLoadingPage({ any: checks }) {
  return checks
    .flatMap(({ id, relatedNodes }) => (id === 'color-contrast' ? relatedNodes : []))
    .some(({ html }) => html.includes('aria-busy="true"') && html.includes('role="img"'));
}

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  test(`the ${scenarioName} states have no serious accessibility violation`, async ({ page }) => {
    test.slow();
    await page.addInitScript(axe.source);
    await runScenario(page, scenario, DEVICES['390x844'], async (stateName, colorScheme) => {
      const violations = await page.evaluate(
        options => window.axe.run(options).then(results => results.violations),
        AXE_OPTIONS[colorScheme],
      );

      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.filter(node => !isOverLoadingPage(node)).map(({ html }) => `${id}: ${html}`),
        );

      expect.soft(seriousViolations, `${stateName}, ${colorScheme}`).toEqual([]);
    });
  });
}
