import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../scripts/data/paths';

const CONFIG_INPUTS = [
  'app.config.ts',
  'package.json',
  'plugins',
  'assets/images',
  'src/i18n/locales',
];

export interface NativeProject {
  readFile(relativePath: string): string;
  listDirectory(relativePath: string): string[];
  /** The part of the config that the running app can read. */
  publicConfig: { extra: unknown };
  remove(): void;
}

/** Runs `expo prebuild` on a temporary copy of the project, which has no .env file. */
export function prebuildProject(mapsKeys: { android: string; ios: string }): NativeProject {
  const directory = mkdtempSync(path.join(tmpdir(), 'basalt-prebuild-'));
  const remove = (): void => rmSync(directory, { recursive: true });
  const runExpo = (...args: string[]): string =>
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
      cwd: directory,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        GOOGLE_MAPS_ANDROID_API_KEY: mapsKeys.android,
        GOOGLE_MAPS_IOS_API_KEY: mapsKeys.ios,
      },
    });

  try {
    for (const input of CONFIG_INPUTS) {
      cpSync(path.join(PROJECT_DIRECTORY, input), path.join(directory, input), { recursive: true });
    }
    symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'));
    runExpo('prebuild', '--no-install');
    return {
      readFile: (relativePath) => readFileSync(path.join(directory, relativePath), 'utf8'),
      listDirectory: (relativePath) => readdirSync(path.join(directory, relativePath)),
      publicConfig: JSON.parse(runExpo('config', '--type', 'public', '--json')),
      remove,
    };
  } catch (error) {
    remove();
    throw error;
  }
}
