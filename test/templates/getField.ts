import { findField } from '../../src/domain/fields/templateFields';

/** Throws for an unknown `fieldId`, so that a misspelled id fails its test by name. */
export function getField(template, fieldId) {
  const field = findField(template, fieldId);
  if (!field) {
    throw new Error(`Unknown fieldId "${fieldId}" in template "${template.title}"`);
  }
  return field;
}
