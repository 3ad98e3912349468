import { throwIfFaultActive } from './faults';

const assetUrlLoaders = import.meta.glob<string>('../../src/assets/**/*.{pdf,ttf}', {
  query: '?url',
  import: 'default',
});

export async function readAssetBytes(assetPath: string): Promise<Uint8Array> {
  throwIfFaultActive('assetRead');
  const loadUrl = assetUrlLoaders[`../../src/assets/${assetPath}`];
  if (!loadUrl) {
    throw new Error(`Unknown assetPath "${assetPath}"`);
  }
  const response = await fetch(await loadUrl());
  return new Uint8Array(await response.arrayBuffer());
}
