import { pressControl } from '../../support/renderApp';
import { openIncident, waitForSharedFile } from './shareFixture';

/** Jest calls a mock factory when its module is first evaluated. */
function mockRecordEvaluation(moduleName) {
  globalThis.evaluatedModules = [...(globalThis.evaluatedModules ?? []), moduleName];
  return jest.requireActual(moduleName);
}

jest.mock('pdf-lib', () => mockRecordEvaluation('pdf-lib'));
jest.mock('@pdf-lib/fontkit', () => mockRecordEvaluation('@pdf-lib/fontkit'));

it('evaluates pdf-lib and fontkit only when the first PDF is built', async () => {
  const services = await openIncident();
  await pressControl('Share package');
  expect(globalThis.evaluatedModules).toBeUndefined();

  await pressControl('Share PDF');

  await waitForSharedFile(services);
  expect(globalThis.evaluatedModules).toEqual(['@pdf-lib/fontkit', 'pdf-lib']);
});
