/** Exports the dev entry point for the browser and serves it to browser tests. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { runExpo } from './lib/expo';
import { ROOT_DIRECTORY } from './lib/paths';
import { APP_URL } from '../tests/browser/environment';

const outputDirectory = path.join(ROOT_DIRECTORY, 'dev', 'dist');

runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory, 'dev']);
spawnSync(
  'serve',
  [outputDirectory, '--single', '--no-compression', '--listen', new URL(APP_URL).port],
  { env: { ...process.env, NO_UPDATE_CHECK: '1' }, stdio: 'ignore' },
);
