import { act, render, screen } from '@testing-library/react-native';
import { getAssetUri } from '../../../src/services/native/assetUri';
import PdfPageView from '../../../src/services/native/PdfPageView';
import { setPlatform } from './support/platform';
import { addBundledAsset, clearFileSystem, copyFileAssets } from './support/reactNativeFs';

jest.mock('@dr.pogodin/react-native-fs', () => require('./support/reactNativeFs'));
jest.mock('react-native-pdf', () => 'Pdf');

const onLoad = jest.fn();
const onError = jest.fn();

function createPage(assetPath) {
  return (
    <PdfPageView assetPath={assetPath} width={612} height={792} onLoad={onLoad} onError={onError} />
  );
}

function flushPromises() {
  return act(async () => {});
}

async function renderPage(assetPath) {
  addBundledAsset(assetPath, 'page');
  render(createPage(assetPath));
  await flushPromises();
}

function getPdfProps() {
  return screen.UNSAFE_getByType('Pdf').props;
}

afterEach(() => {
  clearFileSystem();
  jest.clearAllMocks();
});

describe.each(['ios', 'android'])('PdfPageView on %s', platform => {
  beforeEach(() => setPlatform(platform));

  it("loads the asset's file URI", async () => {
    await renderPage('forms/PAR-1.pdf');

    expect(getPdfProps().source).toEqual({ uri: await getAssetUri('forms/PAR-1.pdf') });
  });

  it('fits one page to its width without a margin', async () => {
    await renderPage('forms/PAR-1.pdf');

    expect(getPdfProps()).toMatchObject({ singlePage: true, spacing: 0, fitPolicy: 0 });
  });

  it('receives no touches', async () => {
    await renderPage('forms/PAR-1.pdf');

    expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
  });

  it.each([
    ['onLoadComplete', onLoad],
    ['onError', onError],
  ])('forwards %s', async (eventName, expectedCallback) => {
    await renderPage('forms/PAR-1.pdf');

    getPdfProps()[eventName]();

    expect(expectedCallback).toHaveBeenCalledTimes(1);
  });

  it('removes the previous page as soon as assetPath changes', async () => {
    await renderPage('forms/PAR-1.pdf');

    screen.rerender(createPage('forms/PAR-2.pdf'));
    const previousPage = screen.UNSAFE_queryByType('Pdf');
    await flushPromises();

    expect(previousPage).toBeNull();
  });
});

describe('while Android extracts the asset', () => {
  beforeEach(() => setPlatform('android'));

  it('reports a failed extraction', async () => {
    copyFileAssets.mockRejectedValueOnce(new Error('No space left on device'));

    await renderPage('forms/CW-A-1.pdf');

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('ignores an extraction that finishes after assetPath has changed', async () => {
    let finishExtraction;
    copyFileAssets.mockReturnValueOnce(new Promise(resolve => (finishExtraction = resolve)));
    addBundledAsset('forms/CW-F-2.pdf', 'page');
    await renderPage('forms/CW-F-1.pdf');
    screen.rerender(createPage('forms/CW-F-2.pdf'));
    await flushPromises();

    await act(async () => finishExtraction());

    expect(getPdfProps().source.uri).toMatch(/CW-F-2\.pdf$/);
  });
});
