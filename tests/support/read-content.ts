import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads a file of the content build from disk. */
export async function readContent(name: string): Promise<string> {
  return readFileSync(path.join(__dirname, '../../generated/content', `${name}.jsondata`), 'utf8');
}
