import type { Catalog } from '@/data/dictionary/types';

import { buildExampleFiles, readExamples } from './examples';
import { buildHanVietFiles } from './han-viet';
import { buildLessonFiles, readLessons } from './lessons';
import { readLists } from './lists';
import type { ContentFiles } from './output';
import { readScenarios } from './scenarios';
import { buildStrokeFiles, readStrokes } from './strokes';
import { ContentSource } from './table';
import { buildWordFiles, readWords } from './words';

export interface CompiledContent {
  /** One line per fault, each with its file and line. The rest is usable only without faults. */
  faults: string[];
  catalog: Catalog;
  files: ContentFiles;
}

/** Validates the source tables in `contentDirectory` and converts them to the app's format. */
export function compileContent(contentDirectory: string): CompiledContent {
  const source = new ContentSource(contentDirectory);
  const words = readWords(source);
  const examples = readExamples(source, words);
  const lists = readLists(source, words);

  return {
    catalog: { lists: lists.map(({ list }) => list), scenarios: readScenarios(source) },
    files: {
      ...buildWordFiles(words),
      ...buildHanVietFiles(words),
      ...buildExampleFiles(examples, words),
      ...buildLessonFiles(readLessons(source, words), words),
      ...buildStrokeFiles(readStrokes(source, words)),
      lists: Object.fromEntries(lists.map(({ list, wordIds }) => [list.id, wordIds])),
    },
    faults: source.faults,
  };
}
