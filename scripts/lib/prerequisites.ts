import { existsSync } from 'node:fs';
import path from 'node:path';

import which from 'which';

import { SERVER_DIRECTORY } from './paths';

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Returns the path of the executable `name` in the server's virtual environment. */
export function findServerTool(name: string): string {
  const binaryDirectory = process.platform === 'win32' ? 'Scripts' : 'bin';
  const searchPath = path.join(SERVER_DIRECTORY, '.venv', binaryDirectory);
  return (
    which.sync(name, { path: searchPath, nothrow: true }) ??
    exitWithMessage(`server/.venv has no ${name}. Install Poetry, then: poetry -C server install`)
  );
}

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) {
      exitWithMessage(`CHROMIUM_PATH is ${configuredPath}, which does not exist. Correct it.`);
    }
    return configuredPath;
  }
  const executablePath = ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);
  return (
    executablePath ?? exitWithMessage('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  );
}
