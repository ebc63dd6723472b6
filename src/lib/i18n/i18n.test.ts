import { createFormatters, formatDuration } from './formatters';
import { selectLanguage } from './languages';

test.each([
  [['th'], 'th'],
  [['in'], 'id'],
  [['de', 'es'], 'es'],
  [['de', null], 'en'],
])('device languages %j select %s', (languageCodes, expected) => {
  expect(selectLanguage(languageCodes)).toBe(expected);
});

test.each([
  ['en', '2.3'],
  ['es', '2,3'],
  ['vi', '2,3'],
  ['th', '2.3'],
  ['id', '2,3'],
])('a level in %s is written %s', (language, expected) => {
  expect(createFormatters(language).formatLevel(2.3)).toBe(expected);
});

test('a Thai date has the Buddhist year', () => {
  expect(createFormatters('th').formatDate('2027-06-15T12:00:00Z')).toContain('2570');
});

test('an unfinished share is never 100%', () => {
  expect(createFormatters('en').formatPercent(0.999)).toBe('99%');
});

test.each([
  [600, '10:00'],
  [65, '1:05'],
  [-3, '0:00'],
])('%d seconds are %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
