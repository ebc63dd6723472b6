import { readFileSync } from 'node:fs';

import subsetFont from 'subset-font';

import { fontFamilies, type Script } from '@/lib/theme/typography';

const FONT_PACKAGES: Record<Script, string> = {
  latin: '@expo-google-fonts/inter',
  thai: '@expo-google-fonts/noto-sans-thai',
  han: '@expo-google-fonts/noto-sans-sc',
};

function expandRanges(...ranges: [first: number, last: number][]): string {
  return ranges
    .flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, i) => first + i))
    .map((codePoint) => String.fromCodePoint(codePoint))
    .join('');
}

/** Returns level 1 of GB 2312: 3,755 common characters, for what a tutor says beyond the lists. */
function getCommonHanCharacters(): string {
  const bytes: number[] = [];
  for (let row = 0xb0; row <= 0xd7; row += 1) {
    for (let cell = 0xa1; cell <= 0xfe; cell += 1) bytes.push(row, cell);
  }
  return new TextDecoder('gb2312').decode(Uint8Array.from(bytes));
}

export function readFontFile(script: Script, family: string): Buffer {
  const [, style] = family.split('_');
  return readFileSync(require.resolve(`${FONT_PACKAGES[script]}/${style}/${family}.ttf`));
}

/** Returns each font by family name, reduced to its script and to `contentCharacters`. */
export async function buildFonts(contentCharacters: string): Promise<Map<string, Buffer>> {
  const charactersByScript: Record<Script, string> = {
    // Latin with pinyin and Vietnamese marks, punctuation, currency signs, arrows and operators.
    latin: expandRanges([0x20, 0x36f], [0x1e00, 0x1eff], [0x2000, 0x20bf], [0x2190, 0x2265]),
    // Includes ASCII, since the search field shows pinyin input in its placeholder's font.
    thai: expandRanges([0x20, 0x7e], [0xe00, 0xe7f]),
    han:
      expandRanges([0x3000, 0x303f], [0xff00, 0xff65]) +
      getCommonHanCharacters() +
      contentCharacters,
  };

  const fonts = new Map<string, Buffer>();
  for (const script of ['latin', 'thai', 'han'] as const) {
    for (const family of new Set(Object.values(fontFamilies[script]))) {
      fonts.set(family, await subsetFont(readFontFile(script, family), charactersByScript[script]));
    }
  }
  return fonts;
}
