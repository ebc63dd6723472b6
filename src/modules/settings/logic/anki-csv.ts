import type { Word } from '@/data/dictionary/types';

/** Makes a spreadsheet read the file as UTF-8. Anki skips it. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Invisible, unlike the usual apostrophe, which Anki would show on the card. */
const WORD_JOINER = '\u2060';
const FORMULA_START_PATTERN = /^\s*[=+\-@]/;

// The first two fill Anki's Basic note type. The id keeps homographs such as 还 hái and huán apart.
const COLUMNS = ['Front', 'Back', 'Traditional', 'Pinyin', 'Meaning', 'Tags', 'Id'];
const HEADER_LINES = [
  '#separator:Comma',
  '#html:false',
  `#tags column:${COLUMNS.indexOf('Tags') + 1}`,
  `#guid column:${COLUMNS.indexOf('Id') + 1}`,
  `#columns:${COLUMNS.join(',')}`,
];

function formatCell(text: string): string {
  const inertText = FORMULA_START_PATTERN.test(text) ? WORD_JOINER + text : text;
  return `"${inertText.replaceAll('"', '""')}"`;
}

function formatRow(word: Word): string {
  const tags = [
    'kailiao',
    word.hsk2Level && `hsk2::${word.hsk2Level}`,
    word.hsk3Level && `hsk3::${word.hsk3Level}`,
  ];
  const cells = [
    word.simplified,
    `${word.pinyin} – ${word.meaning}`,
    word.traditional,
    word.pinyin,
    word.meaning,
    tags.filter(Boolean).join(' '),
    `kailiao-${word.id}`,
  ];
  return cells.map(formatCell).join(',');
}

/** Returns a CSV file with Anki's import headers and one note per word. */
export function formatAnkiCsv(words: readonly Word[]): string {
  return `${BYTE_ORDER_MARK}${[...HEADER_LINES, ...words.map(formatRow)].join('\r\n')}\r\n`;
}
