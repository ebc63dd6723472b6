import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

/** Adds the variables of the optional .env file to those that are not already set. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}
