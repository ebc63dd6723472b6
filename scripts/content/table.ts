import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { LANGUAGES, type Language, type LocalizedText } from '@/lib/i18n/languages';

const MAXIMUM_ROW_COUNT = 500;

/** A validated row. `location` is its file and line, for error messages. */
export type Located<Row> = Row & { location: string };

/** Reads source tables under one directory and collects every fault found in them. */
export class ContentSource {
  readonly faults: string[] = [];

  constructor(private readonly directory: string) {}

  reportFault(row: { location: string }, message: string): void {
    this.faults.push(`${row.location}: ${message}`);
  }

  /** Returns the valid rows of the TSV file `name`, or of all files in the directory `name`. */
  readTable<Row>(name: string, schema: z.ZodType<Row>): Located<Row>[] {
    const tablePath = path.join(this.directory, name);
    if (!statSync(tablePath).isDirectory()) return this.readFile(name, schema);
    return readdirSync(tablePath)
      .filter((fileName) => fileName.endsWith('.tsv'))
      .sort()
      .flatMap((fileName) => this.readFile(`${name}/${fileName}`, schema));
  }

  reportDuplicates<Row extends { location: string }>(rows: Row[], column: keyof Row & string) {
    const firstLocations = new Map<unknown, string>();
    for (const row of rows) {
      const firstLocation = firstLocations.get(row[column]);
      if (firstLocation) {
        this.reportFault(row, `${column} ${String(row[column])} is also at ${firstLocation}`);
      } else {
        firstLocations.set(row[column], row.location);
      }
    }
  }

  private readFile<Row>(name: string, schema: z.ZodType<Row>): Located<Row>[] {
    const text = new TextDecoder().decode(readFileSync(path.join(this.directory, name)));
    const [header = '', ...lines] = text.normalize('NFC').split(/\r?\n/);
    const columns = header.split('\t');

    const rows = lines.flatMap((line, index) => {
      if (line.trim() === '') return [];
      const location = `content/${name}:${index + 2}`;
      const cells = line.split('\t').map((cell) => cell.trim());
      if (cells.length !== columns.length) {
        this.reportFault({ location }, `expected ${columns.length} cells, got ${cells.length}`);
        return [];
      }
      const result = schema.safeParse(Object.fromEntries(columns.map((c, i) => [c, cells[i]])));
      for (const issue of result.error?.issues ?? []) {
        this.reportFault({ location }, `${issue.path.join('.')}: ${issue.message}`);
      }
      return result.success ? [{ ...result.data, location }] : [];
    });

    if (rows.length > MAXIMUM_ROW_COUNT) {
      this.faults.push(`content/${name}:1: at most ${MAXIMUM_ROW_COUNT} rows, got ${rows.length}`);
    }
    return rows;
  }
}

export const identifier = z.string().regex(/^[a-z0-9-]+$/, 'must be lowercase ASCII');

export function createListSchema<Item>(item: z.ZodType<Item, string>) {
  return z
    .string()
    .transform((cell) => (cell === '' ? [] : cell.split(',').map((value) => value.trim())))
    .pipe(z.array(item));
}

function isInScriptOf(language: Language, text: string): boolean {
  // Chinese may be quoted in any language, and Thai text may contain Latin names.
  const hasForeignLetter = /[^\P{L}\p{sc=Latin}\p{sc=Thai}\p{sc=Han}]/u.test(text);
  const hasThai = /\p{sc=Thai}/u.test(text);
  if (hasForeignLetter) return false;
  return language === 'th' ? hasThai : !hasThai && /\p{sc=Latin}/u.test(text);
}

/** Returns the schemas of the five columns `<prefix>_en` to `<prefix>_id`. */
export function createLocalizedColumns<Prefix extends string>(prefix: Prefix) {
  const entries = LANGUAGES.map((language) => [
    `${prefix}_${language}`,
    z
      .string()
      .min(1, { error: 'is missing', abort: true })
      .refine((text) => isInScriptOf(language, text), `is not in the script of ${language}`),
  ]);
  return Object.fromEntries(entries) as Record<`${Prefix}_${Language}`, z.ZodString>;
}

export function getLocalizedText<Prefix extends string>(
  row: Record<`${NoInfer<Prefix>}_${Language}`, string>,
  prefix: Prefix,
): LocalizedText {
  return mapLanguages((language) => row[`${prefix}_${language}`]);
}

export function mapLanguages(getText: (language: Language) => string): LocalizedText {
  const entries = LANGUAGES.map((language) => [language, getText(language)]);
  return Object.fromEntries(entries) as LocalizedText;
}
