/** Exports the iOS and Android bundles, and fails if either contains a file from dev/. */
import { readFileSync } from 'node:fs';

import { exitWithMessage } from './lib/prerequisites';
import { exportRelease, PLATFORMS } from './lib/release-export';

for (const { bundlePath } of exportRelease(PLATFORMS)) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  // This also proves that source paths have the form that the next check expects.
  if (!sources.includes('/src/root.tsx')) exitWithMessage(`${bundlePath} lacks /src/root.tsx`);

  const devSources = sources.filter((source) => /^\/(dev|tests)\//.test(source));
  if (devSources.length > 0) exitWithMessage(`${bundlePath} contains ${devSources.join(', ')}`);
}
console.log('The iOS and Android bundles contain no file from dev/.');
