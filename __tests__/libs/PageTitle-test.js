import { MAX_TITLE_LENGTH } from '../../constants/Limits';
import { normalizeTitle } from '../../libs/domain/PageTitle';

test('collapses whitespace and control characters', () => {
  expect(normalizeTitle('\n Inbox\u00a0\0 (3)\t')).toBe('Inbox (3)');
});

test('truncates a long title', () => {
  expect(normalizeTitle('a'.repeat(1000000))).toHaveLength(MAX_TITLE_LENGTH);
});

test('does not split a surrogate pair', () => {
  const prefix = 'a'.repeat(MAX_TITLE_LENGTH - 1);
  expect(normalizeTitle(`${prefix}😀`)).toBe(prefix);
});
