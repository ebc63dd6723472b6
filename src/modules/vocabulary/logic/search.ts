import type { Word } from '@/data/dictionary/types';
import { extractHanCharacters } from '@/lib/han-characters';

import {
  getSpelling,
  matchesLaterSyllables,
  matchPinyin,
  parsePinyinQuery,
  type PinyinQuery,
} from './pinyin-query';
import { splitIntoWords } from './word-lookup';

export const MAXIMUM_QUERY_LENGTH = 60;

/** Results are ordered by rank, and within a rank by level. */
const RANKS = { exact: 0, whole: 1, otherAccents: 2, partial: 3, none: 4 } as const;
const RANKS_BY_PINYIN_MATCH = {
  exact: RANKS.exact,
  syllables: RANKS.whole,
  letters: RANKS.partial,
} as const;

const THAI_PATTERN = /[\u0e00-\u0e7f]/;
const PUNCTUATION_PATTERN = /[\s!-/:-@[-`{-~¡¿\u2000-\u206f\u3000-\u303f]+/g;
/** What a learner leaves out when typing a sense: a note in brackets and an English `to`. */
const OPTIONAL_PARTS_PATTERN = /\([^)]*\)|(?:^|[;,] )to /g;

interface SearchEntry {
  word: Word;
  spelling: string;
  /** The spellings of the readings after `/`, such as shuí for 谁. */
  variantSpellings: string[];
  /** Lowercase and decomposed, with accents. */
  meaning: string;
  /** The meaning's words without accents, each between spaces. */
  terms: string;
  /** The senses without accents, each between `;`. */
  senses: string;
}

export interface SearchIndex {
  words: readonly Word[];
  entries: SearchEntry[];
}

function removeAccents(decomposedText: string): string {
  return decomposedText.replace(/[\u0300-\u036f]/g, '').replace(/đ/g, 'd');
}

function removePunctuation(text: string): string {
  return text.replace(PUNCTUATION_PATTERN, ' ').trim();
}

function extractSenses(text: string): string[] {
  return text
    .replace(OPTIONAL_PARTS_PATTERN, (part) => (part.startsWith('(') ? '' : ';'))
    .split(/[;,]/)
    .map(removePunctuation)
    .filter(Boolean);
}

function createEntry(word: Word): SearchEntry {
  const meaning = word.meaning.normalize('NFKD').toLowerCase();
  const plainMeaning = removeAccents(meaning);
  const variants = word.pinyin.split('/').slice(1);
  return {
    word,
    spelling: getSpelling(word),
    variantSpellings: variants.flatMap((variant) => parsePinyinQuery(variant)?.spelling ?? []),
    meaning,
    terms: ` ${removePunctuation(plainMeaning)} `,
    senses: `;${extractSenses(plainMeaning).join(';')};`,
  };
}

/** Indexes up to `wordCount` more words. A search needs all of them. */
export function extendSearchIndex({ words, entries }: SearchIndex, wordCount: number): void {
  for (const word of words.slice(entries.length, entries.length + wordCount)) {
    entries.push(createEntry(word));
  }
}

export function createSearchIndex(words: readonly Word[], wordCount = words.length): SearchIndex {
  const index: SearchIndex = { words, entries: [] };
  extendSearchIndex(index, wordCount);
  return index;
}

function rankByHanzi({ simplified, traditional }: Word, hanzi: string): number {
  if (simplified === hanzi || traditional === hanzi) return RANKS.exact;
  if (simplified.includes(hanzi) || traditional.includes(hanzi)) return RANKS.whole;
  return simplified.replaceAll('……', '') === hanzi ? RANKS.exact : RANKS.none;
}

function rankByPinyin(entry: SearchEntry, query: PinyinQuery): number {
  if (entry.variantSpellings.includes(query.spelling)) return RANKS.whole;
  if (!entry.spelling.includes(query.spelling)) return RANKS.none;
  const match = entry.spelling.startsWith(query.spelling) && matchPinyin(query, entry.word);
  if (match) return RANKS_BY_PINYIN_MATCH[match];
  return matchesLaterSyllables(query, entry.word) ? RANKS.partial : RANKS.none;
}

function createMeaningRanker(text: string): (entry: SearchEntry) => number {
  const accentedText = removePunctuation(text);
  const terms = removeAccents(accentedText);
  const hasAccents = terms !== accentedText;
  const sense = `;${extractSenses(terms).join(';')};`;
  // Thai has no spaces between words, so a match may start anywhere.
  const termStart = THAI_PATTERN.test(terms) ? terms : ` ${terms}`;
  const wholeTerms = ` ${terms} `;

  return (entry) => {
    const isExactSense = entry.senses.includes(sense);
    if (terms === '' || !(isExactSense || entry.terms.includes(termStart))) return RANKS.none;
    if (!isExactSense && !entry.terms.includes(wholeTerms)) return RANKS.partial;
    if (hasAccents && !entry.meaning.includes(accentedText)) return RANKS.otherAccents;
    return isExactSense ? RANKS.exact : RANKS.whole;
  };
}

function collectByRank(entries: SearchEntry[], getRank: (entry: SearchEntry) => number): Word[] {
  const wordsByRank = Array.from({ length: RANKS.none }, (): Word[] => []);
  for (const entry of entries) wordsByRank[getRank(entry)]?.push(entry.word);
  return wordsByRank.flat();
}

/** A phrase that is no word's part finds the words that it consists of. */
function searchByHanzi({ words, entries }: SearchIndex, hanzi: string): Word[] {
  const matches = collectByRank(entries, ({ word }) => rankByHanzi(word, hanzi));
  return matches.length > 0 ? matches : splitIntoWords(words, hanzi).flatMap((part) => part.words);
}

/** Finds words by characters, pinyin or meaning. Exact and lower-level matches come first. */
export function searchWords(index: SearchIndex, query: string): Word[] {
  const text = query.slice(0, MAXIMUM_QUERY_LENGTH).normalize('NFKD').toLowerCase().trim();
  const hanzi = extractHanCharacters(text).join('');
  if (hanzi !== '') return searchByHanzi(index, hanzi);

  const pinyinQuery = parsePinyinQuery(text);
  const rankByMeaning = createMeaningRanker(text);
  return collectByRank(index.entries, (entry) =>
    Math.min(rankByMeaning(entry), pinyinQuery ? rankByPinyin(entry, pinyinQuery) : RANKS.none),
  );
}
