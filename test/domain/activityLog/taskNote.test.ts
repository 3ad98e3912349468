import { toTaskNote } from '../../../src/domain/activityLog/logLines';

it('returns null for whitespace', () => {
  expect(toTaskNote(' \n\t')).toBeNull();
});

it('keeps 280 code points without splitting a surrogate pair', () => {
  expect(toTaskNote('🔥'.repeat(281))).toBe('🔥'.repeat(280));
});
