import {
  toIncidentInput,
  validateIncident,
  validatePeriod,
} from '../../../src/domain/incident/validation';

const periodDraft = {
  start: '2027-01-09T08:00:00.000-06:00',
  end: '2027-01-09T20:00:00.000-06:00',
  completedBy: '',
};

it('rejects a name of whitespace', () => {
  expect(validateIncident({ name: ' \t', number: '' }).name).toBe('Enter an incident name');
});

it('accepts a 120-character name with surrounding spaces', () => {
  expect(validateIncident({ name: ` ${'a'.repeat(120)} `, number: '' }).name).toBeUndefined();
});

it('counts a surrogate pair as one character', () => {
  expect(validateIncident({ name: '🔥'.repeat(120), number: '' }).name).toBeUndefined();
});

it('names the limit for a 41-character number', () => {
  expect(validateIncident({ name: 'Fire', number: '1'.repeat(41) }).number).toContain('40');
});

it('names the limit for an 81-character completedBy', () => {
  const errors = validatePeriod({ ...periodDraft, completedBy: 'a'.repeat(81) });

  expect(errors.completedBy).toContain('80');
});

it('rejects an end at the same instant as the start', () => {
  const errors = validatePeriod({ ...periodDraft, end: '2027-01-09T09:00:00.000-05:00' });

  expect(errors.end).toBe('End must be after start');
});

it('trims the name', () => {
  expect(toIncidentInput({ name: ' Elm St ', number: '' }).name).toBe('Elm St');
});

it('stores a blank number as null', () => {
  expect(toIncidentInput({ name: 'Elm St', number: ' ' }).number).toBeNull();
});
