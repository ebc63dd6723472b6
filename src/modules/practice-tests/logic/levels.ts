import {
  HSK2_LEVELS,
  HSK3_LEVELS,
  type Dictionary,
  type Hsk3Level,
  type Word,
} from '@/data/dictionary/types';

export type Standard = 'hsk2' | 'hsk3';

export interface TestLevel {
  /** The id of the level's word list, such as `hsk3-7-9`. */
  id: string;
  standard: Standard;
  hskLevel: Hsk3Level;
  questionCount: number;
  listeningCount: number;
  timeLimitSeconds: number;
}

export const STANDARD_NAMES: Record<Standard, string> = { hsk2: 'HSK 2.0', hsk3: 'HSK 3.0' };

const SECONDS_PER_QUESTION = 15;
const SIZES_BY_LEVEL: Record<Hsk3Level, Pick<TestLevel, 'questionCount' | 'listeningCount'>> = {
  '1': { questionCount: 20, listeningCount: 8 },
  '2': { questionCount: 24, listeningCount: 10 },
  '3': { questionCount: 32, listeningCount: 12 },
  '4': { questionCount: 36, listeningCount: 14 },
  '5': { questionCount: 40, listeningCount: 16 },
  '6': { questionCount: 44, listeningCount: 18 },
  '7-9': { questionCount: 48, listeningCount: 20 },
};

function createLevel(standard: Standard, hskLevel: Hsk3Level): TestLevel {
  const size = SIZES_BY_LEVEL[hskLevel];
  const timeLimitSeconds = size.questionCount * SECONDS_PER_QUESTION;
  return { id: `${standard}-${hskLevel}`, standard, hskLevel, timeLimitSeconds, ...size };
}

export const TEST_LEVELS: readonly TestLevel[] = [
  ...HSK2_LEVELS.map((hskLevel) => createLevel('hsk2', hskLevel)),
  ...HSK3_LEVELS.map((hskLevel) => createLevel('hsk3', hskLevel)),
];

export function findLevel(levelId: string): TestLevel | undefined {
  return TEST_LEVELS.find(({ id }) => id === levelId);
}

export function getLevelWords(dictionary: Dictionary, { standard, hskLevel }: TestLevel): Word[] {
  const field = `${standard}Level` as const;
  return dictionary.words.filter((word) => word[field] === hskLevel);
}
