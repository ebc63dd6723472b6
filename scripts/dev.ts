/** Starts the server and the app with their dev entry points. */
import { spawn } from 'node:child_process';

import { DEV_SERVER_ENVIRONMENT, prepareDevDatabase } from './lib/dev-server';
import { loadEnvironmentFile } from './lib/environment-file';
import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './lib/paths';
import { findServerTool } from './lib/prerequisites';

loadEnvironmentFile();
const serverPort = process.env.SERVER_PORT ?? '8000';
const appPort = process.env.APP_PORT ?? '8081';

prepareDevDatabase();

// All interfaces, so that a phone on the same network can connect.
const serverArguments = ['--host', '0.0.0.0', '--port', serverPort, '--reload', '--no-access-log'];
const server = spawn(findServerTool('uvicorn'), ['config.asgi:application', ...serverArguments], {
  cwd: SERVER_DIRECTORY,
  env: { ...process.env, ...DEV_SERVER_ENVIRONMENT },
  stdio: ['ignore', 'inherit', 'inherit'],
});

// Expo keeps the terminal, for its QR code and keyboard shortcuts.
const expoArguments = [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', appPort];
const app = spawn(process.execPath, expoArguments, {
  cwd: ROOT_DIRECTORY,
  env: { EXPO_OFFLINE: '1', ...process.env, EXPO_PUBLIC_DEV_SERVER_PORT: serverPort },
  stdio: 'inherit',
});

console.log(`App preview: http://localhost:${appPort}   Server: http://localhost:${serverPort}`);

function stopProcesses(exitCode: number | null): void {
  process.exitCode ??= exitCode ?? 0;
  server.kill();
  app.kill();
}

server.on('exit', stopProcesses);
app.on('exit', stopProcesses);
process.on('SIGINT', () => stopProcesses(0));
process.on('SIGTERM', () => stopProcesses(0));
