import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Represents the files that users already have. Never regenerate or edit it. */
export const SAMPLE_FILE_PATH = join(__dirname, '../fixtures/version1.tailboard');

export const SAMPLE_TEXT = readFileSync(SAMPLE_FILE_PATH, 'utf8');

/** `editRoot` changes the parsed sample in place. */
export function editSample(editRoot) {
  const root = JSON.parse(SAMPLE_TEXT);
  const [incident] = root.incidents;
  const findRecord = prefix =>
    incident.periods[0].records.find(({ collection }) => collection.startsWith(prefix));
  editRoot({ root, incident, findRecord });
  return JSON.stringify(root);
}
