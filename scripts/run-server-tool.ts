/** Runs an executable of the server's virtual environment, in server/, with dev settings. */
import { spawnSync } from 'node:child_process';

import { SERVER_DIRECTORY } from './lib/paths';
import { exitWithMessage, findServerTool } from './lib/prerequisites';

const [toolName, ...toolArguments] = process.argv.slice(2);
if (!toolName) exitWithMessage('usage: run-server-tool.ts TOOL [ARGUMENT...]');

// pytest names its own settings module, which the environment variable would override.
const settings = toolName === 'pytest' ? {} : { DJANGO_SETTINGS_MODULE: 'dev.settings' };
const { status } = spawnSync(findServerTool(toolName), toolArguments, {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, ...settings },
  stdio: 'inherit',
});
process.exit(status ?? 1);
