import { splitByScript } from './typography';

test('mixed text is split into one run per script', () => {
  expect(splitByScript('ใช้ 两，HSK')).toEqual([
    { script: 'thai', text: 'ใช้' },
    { script: 'latin', text: ' ' },
    { script: 'han', text: '两，' },
    { script: 'latin', text: 'HSK' },
  ]);
});
