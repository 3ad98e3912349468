import { renderApp } from '../support/renderApp';

/** Returns the first group of `pathPattern` for each module evaluated so far, without repeats. */
function findEvaluatedModules(pathPattern) {
  const names = Object.keys(require.cache).flatMap(path => pathPattern.exec(path)?.[1] ?? []);
  return [...new Set(names)].sort();
}

it('evaluates only the incident list and the recovery screens at launch', async () => {
  await renderApp();

  expect(findEvaluatedModules(/src\/screens\/(\w+)\//)).toEqual(['incidents', 'recovery']);
});

it('evaluates no form template at launch', async () => {
  await renderApp();

  expect(findEvaluatedModules(/assets\/forms\/([A-Z\d-]+)\.json$/)).toEqual([]);
});
