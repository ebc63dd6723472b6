/** Validates content/ and writes the app's JSON and fonts to generated/, if an input has changed. */
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { compileContent } from './compile';
import { buildFonts } from './fonts';
import { writeAssets, writeGeneratedFile } from './output';
import { getHanCharacters } from './pinyin-alignment';
import { CONTENT_DIRECTORY, GENERATED_DIRECTORY, ROOT_DIRECTORY } from '../lib/paths';
import { exitWithMessage } from '../lib/prerequisites';

const INPUT_PATHS = [
  'content',
  'scripts/content',
  'src/data/dictionary',
  'src/data/strokes',
  'src/lib/theme/typography.ts',
  'package-lock.json',
];
const HASH_FILE_NAME = 'input-hash.txt';

function listFiles(inputPath: string): string[] {
  if (!statSync(inputPath).isDirectory()) return [inputPath];
  return readdirSync(inputPath).flatMap((name) => listFiles(path.join(inputPath, name)));
}

function calculateInputHash(): string {
  const hash = createHash('sha256');
  for (const filePath of INPUT_PATHS.flatMap((name) =>
    listFiles(path.join(ROOT_DIRECTORY, name)),
  )) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

async function buildContent(): Promise<void> {
  const inputHash = calculateInputHash();
  const hashPath = path.join(GENERATED_DIRECTORY, HASH_FILE_NAME);
  if (existsSync(hashPath) && readFileSync(hashPath, 'utf8') === inputHash) return;

  const { faults, catalog, files } = compileContent(CONTENT_DIRECTORY);
  if (faults.length > 0) exitWithMessage(faults.join('\n'));

  const texts = new Map(Object.entries(files).map(([name, json]) => [name, JSON.stringify(json)]));
  const characters = new Set(getHanCharacters([...texts.values()].join('')));
  writeGeneratedFile('catalog.json', JSON.stringify(catalog));
  writeAssets('content', 'jsondata', 'contentAssets', texts);
  writeAssets('fonts', 'ttf', 'fontAssets', await buildFonts([...characters].join('')));
  writeGeneratedFile(HASH_FILE_NAME, inputHash);
}

void buildContent();
