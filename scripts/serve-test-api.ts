/** Serves the API for browser tests: dev settings, the dev tutor, and a database of its own. */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { DEV_SERVER_ENVIRONMENT, getTestDatabaseUrl, prepareDevDatabase } from './lib/dev-server';
import { loadEnvironmentFile } from './lib/environment-file';
import { SERVER_DIRECTORY } from './lib/paths';
import { findServerTool } from './lib/prerequisites';
import { SERVER_URL } from '../tests/browser/environment';

loadEnvironmentFile();
const environment = {
  ...DEV_SERVER_ENVIRONMENT,
  DATABASE_URL: getTestDatabaseUrl('e2e'),
  MEDIA_ROOT: path.join(SERVER_DIRECTORY, 'media', 'e2e'),
  TUTOR_RECOGNITION_BASE_URL: '',
  TUTOR_LANGUAGE_MODEL_BASE_URL: '',
  TUTOR_SYNTHESIS_BASE_URL: '',
};

prepareDevDatabase(environment);
spawnSync(
  findServerTool('uvicorn'),
  ['config.asgi:application', '--port', new URL(SERVER_URL).port, '--no-access-log'],
  { cwd: SERVER_DIRECTORY, env: { ...process.env, ...environment }, stdio: 'pipe', maxBuffer: 1e9 },
);
