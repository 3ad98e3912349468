import { getTaskChecks } from '../../../src/domain/activityLog/logLines';
import { formatCheckTime } from '../../../src/domain/activityLog/tasks';

it.each(['-10:00', '+05:30'])('formats a check made at offset %s in that offset', offset => {
  const at = `2027-01-09T14:00:00.000${offset}`;
  const log = [{ id: 'entry-1', sequence: 1, taskId: 'par', action: 'checked', at, text: '' }];

  expect(formatCheckTime({ checks: getTaskChecks(log), log }, 'par')).toBe('2027-01-09 14:00');
});

it('returns no text for a checklist that was never edited', () => {
  expect(formatCheckTime(undefined, 'par')).toBe('');
});
