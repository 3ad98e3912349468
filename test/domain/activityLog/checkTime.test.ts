import { formatCheckTime } from '../../../src/domain/activityLog/checkTime';

it.each(['-10:00', '+05:30'])('formats a check made at offset %s in that offset', offset => {
  const check = { checked: true, checkedAt: `2027-01-09T14:00:00.000${offset}` };

  expect(formatCheckTime({ checks: { par: check }, log: [] }, 'par')).toBe('2027-01-09 14:00');
});

it('returns no text for a checklist that was never edited', () => {
  expect(formatCheckTime(undefined, 'par')).toBe('');
});
