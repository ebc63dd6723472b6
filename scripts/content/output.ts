import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { GENERATED_DIRECTORY } from '../lib/paths';

/** JSON values by the name that the app passes to `readContent`. */
export type ContentFiles = Record<string, unknown>;

/** Writes under generated/, and leaves an unchanged file alone so that Metro does not rebuild. */
export function writeGeneratedFile(name: string, content: string | Buffer): void {
  const filePath = path.join(GENERATED_DIRECTORY, name);
  if (existsSync(filePath) && readFileSync(filePath).equals(Buffer.from(content))) return;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
}

/** Writes `assets` into `directory`, with an index module that exports their ids by name. */
export function writeAssets(
  directory: string,
  extension: string,
  exportName: string,
  assets: Map<string, string | Buffer>,
): void {
  const names = [...assets.keys()];
  assets.forEach((content, name) =>
    writeGeneratedFile(`${directory}/${name}.${extension}`, content),
  );
  const lines = [
    ...names.map((name, index) => `import asset${index} from './${name}.${extension}';`),
    `export const ${exportName}: Record<string, number> = {`,
    ...names.map((name, index) => `  '${name}': asset${index},`),
    '};\n',
  ];
  writeGeneratedFile(`${directory}/index.ts`, lines.join('\n'));
}
