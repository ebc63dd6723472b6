import { spawnSync } from 'node:child_process';

import { ROOT_DIRECTORY } from './paths';
import { exitWithMessage } from './prerequisites';

/** Runs the Expo CLI without network checks, and exits if it fails. */
export function runExpo(cliArguments: string[], environment: Record<string, string> = {}): void {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...cliArguments],
    {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', ...environment },
      stdio: 'inherit',
    },
  );
  if (status !== 0) exitWithMessage(`expo ${cliArguments.join(' ')} exited with status ${status}`);
}
