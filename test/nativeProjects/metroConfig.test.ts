/** @jest-environment node */
import metroConfig from '../../metro.config';

it('serves a debug build one bundle that includes its dynamic imports', () => {
  const url = metroConfig.server.rewriteRequestUrl('/index.bundle?platform=ios&lazy=true&dev=true');

  expect(url).toBe('/index.bundle?platform=ios&lazy=false&dev=true');
});

it('inlines requires', async () => {
  const { transform } = await metroConfig.transformer.getTransformOptions();

  expect(transform.inlineRequires).toBe(true);
});
