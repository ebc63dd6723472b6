import { formatAnkiCsv } from './anki-csv';

const WORD = {
  id: 'tou2fa5',
  simplified: '头发',
  traditional: '頭髮',
  pinyin: 'tóufa',
  hsk2Level: '3',
  hsk3Level: null,
  meaning: 'hair',
};

test('the file has Anki’s headers and one row per word', () => {
  expect(formatAnkiCsv([WORD]).split('\r\n')).toEqual([
    '\uFEFF#separator:Comma',
    '#html:false',
    '#tags column:6',
    '#guid column:7',
    '#columns:Front,Back,Traditional,Pinyin,Meaning,Tags,Id',
    '"头发","tóufa – hair","頭髮","tóufa","hair","kailiao hsk2::3","kailiao-tou2fa5"',
    '',
  ]);
});

test('quotes and commas stay inside their cell', () => {
  expect(formatAnkiCsv([{ ...WORD, meaning: 'a "b", c' }])).toContain(',"a ""b"", c",');
});

test.each(['-ize', '=1+1', '+ noun', '@ sign', '\t=1'])('%j is not a formula', (meaning) => {
  expect(formatAnkiCsv([{ ...WORD, meaning }])).toContain(`,"\u2060${meaning}",`);
});
