/** Exports the iOS and Android bundles, and fails on a file from dev/ or a size over budget. */
import { readFileSync } from 'node:fs';

import { exitWithMessage } from './lib/prerequisites';
import {
  exportRelease,
  measureExportSize,
  PLATFORMS,
  SIZE_BUDGETS_MB,
  type ExportedFiles,
} from './lib/release-export';

function checkSources({ bundlePath }: ExportedFiles): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  // This also proves that source paths have the form that the next check expects.
  if (!sources.includes('/src/root.tsx')) exitWithMessage(`${bundlePath} lacks /src/root.tsx`);

  const devSources = sources.filter((source) => /^\/(dev|tests)\//.test(source));
  if (devSources.length > 0) exitWithMessage(`${bundlePath} contains ${devSources.join(', ')}`);
}

function checkSize(files: ExportedFiles): void {
  const sizesMb = measureExportSize(files);
  for (const part of ['bundle', 'assets'] as const) {
    if (sizesMb[part] > SIZE_BUDGETS_MB[part]) {
      const limit = `must be at most ${SIZE_BUDGETS_MB[part]} MB, got ${sizesMb[part]}`;
      exitWithMessage(`${files.bundlePath}: ${part} ${limit}`);
    }
  }
}

for (const files of exportRelease(PLATFORMS)) {
  checkSources(files);
  checkSize(files);
}
console.log('The iOS and Android bundles are within budget and contain no file from dev/.');
