import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { SCENARIOS } from './scenarios/allScenarios';
import { DEVICES, runScenario } from './scenarios/scenario';

/** axe ignores the viewport's clipping, and takes a loading page for its caption's background. */
function isOverLoadingPage({ any: checks }) {
  return checks
    .flatMap(({ id, relatedNodes }) => (id === 'color-contrast' ? relatedNodes : []))
    .some(({ html }) => html.includes('aria-busy="true"') && html.includes('role="img"'));
}

for (const [scenarioName, scenario] of Object.entries(SCENARIOS)) {
  test(`the ${scenarioName} states have no serious accessibility violation`, async ({ page }) => {
    test.slow();
    await runScenario(page, scenario, DEVICES['390x844'], async (stateName, colorScheme) => {
      // Legacy mode skips the extra page that only cross-origin frames need.
      const builder = new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] });
      // The dark theme changes only colors, so the other rules would repeat their results.
      if (colorScheme === 'dark') {
        builder.withRules('color-contrast');
      }

      const { violations } = await builder.analyze();

      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.filter(node => !isOverLoadingPage(node)).map(({ html }) => `${id}: ${html}`),
        );

      expect.soft(seriousViolations, `${stateName}, ${colorScheme}`).toEqual([]);
    });
  });
}
