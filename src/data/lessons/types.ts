import type { Hsk3Level } from '@/data/dictionary/types';
import type { TextToken } from '@/lib/text-token';

/** What a list shows of a lesson. It needs no dictionary. */
export interface Lesson {
  /** Stable, because stored progress refers to it. */
  id: string;
  level: Hsk3Level;
  unitId: string;
  glyph: string;
  title: string;
  /** The characters of its first words. */
  preview: string[];
  wordCount: number;
  isFree: boolean;
}

/** The content file `course-<interface language>`. */
export interface Course {
  /** In teaching order, with the lower levels first. */
  lessons: Lesson[];
  unitTitles: Record<string, string>;
}

export interface GrammarNote {
  pattern: string;
  explanation: string;
  tokens: TextToken[];
  translation: string;
}

/** A value of the content file `lessons-<meaning language>`, which is keyed by lesson id. */
export interface LessonContent {
  wordIds: string[];
  note: GrammarNote | null;
}
