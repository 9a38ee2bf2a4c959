import { spawn } from 'node:child_process';
import path from 'node:path';

import { buildDevData } from './data/buildDevData';
import { PROJECT_DIRECTORY } from './data/paths';
import { runCommand } from './runCommand';

const DEV_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');

async function startDevServer(expoArguments: string[]): Promise<void> {
  const { isSample } = await buildDevData();
  if (isSample) {
    console.warn('The data sources are unavailable, so the app runs on invented sample data.');
  }

  const server = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', DEV_DIRECTORY, '--go', ...expoArguments],
    {
      stdio: 'inherit',
      // The server needs no Expo account and no internet; EXPO_OFFLINE stops it from asking for them.
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => server.kill(signal));
  server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

runCommand(() => startDevServer(process.argv.slice(2)));
