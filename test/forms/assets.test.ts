import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findStaleFiles, writeAssets } from '../../forms/output/assetFiles';
import { generateAssets } from '../../forms/output/generateAssets';
import { defineText } from '../../forms/schema';
import { advanceTimersAutomatically } from '../support/clock';
import { defineForm } from './formFixture';

let outputDirectory;

function generateWithLabel(label) {
  return generateAssets([defineForm([defineText('address', label)])]);
}

beforeAll(advanceTimersAutomatically);

beforeEach(async () => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'tailboard-forms-'));
  writeAssets(await generateWithLabel('Address'), outputDirectory);
});

afterEach(() => rmSync(outputDirectory, { recursive: true }));

it('generates the same bytes from the same definition at a later time', async () => {
  jest.setSystemTime(Date.now() + 60_000);

  const assets = await generateWithLabel('Address');

  expect(findStaleFiles(assets, outputDirectory)).toEqual([]);
});

it('reports the files of a changed definition as stale', async () => {
  const assets = await generateWithLabel('Street address');

  expect(findStaleFiles(assets, outputDirectory)).toEqual(['CW-A.json', 'CW-A.pdf', 'CW-A-1.pdf']);
});

it('deletes a page that is no longer generated', async () => {
  writeFileSync(path.join(outputDirectory, 'CW-A-2.pdf'), '');

  writeAssets(await generateWithLabel('Address'), outputDirectory);

  expect(readdirSync(outputDirectory)).not.toContain('CW-A-2.pdf');
});
