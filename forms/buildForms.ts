import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { FORM_DEFINITIONS } from './definitions';
import { findStaleFiles, writeAssets } from './output/assetFiles';
import { generateAssets } from './output/generateAssets';

const OUTPUT_DIRECTORY = path.join(__dirname, '../src/assets/forms');

async function buildForms(): Promise<void> {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const assets = await generateAssets(FORM_DEFINITIONS);
  if (!options.check) {
    mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
    writeAssets(assets, OUTPUT_DIRECTORY);
  }
  const staleFiles = findStaleFiles(assets, OUTPUT_DIRECTORY);
  if (staleFiles.length > 0) {
    throw new Error(
      `Stale files in src/assets/forms: ${staleFiles.join(', ')}. Run "npm run build:forms".`,
    );
  }
  console.log(`${assets.size} files in src/assets/forms are up to date.`);
}

buildForms().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
