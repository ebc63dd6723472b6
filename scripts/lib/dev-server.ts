import { spawnSync } from 'node:child_process';

import { SERVER_DIRECTORY } from './paths';
import { findServerTool } from './prerequisites';

export const DEV_SERVER_ENVIRONMENT = { DJANGO_SETTINGS_MODULE: 'dev.settings' };

/** Creates, migrates and seeds the database. On failure the command has printed what to do. */
export function prepareDevDatabase(environment: Record<string, string> = {}): void {
  const { status } = spawnSync(findServerTool('python'), ['manage.py', 'prepare_dev_database'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...DEV_SERVER_ENVIRONMENT, ...environment },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Returns `DATABASE_URL` with `suffix` added to the database's name. */
export function getTestDatabaseUrl(suffix: string): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/kailiao');
  url.pathname += `_${suffix}`;
  return url.toString();
}
