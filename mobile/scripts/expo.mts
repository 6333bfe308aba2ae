import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_FOLDER = fileURLToPath(new URL('..', import.meta.url));

/** Runs Expo's command line with no call to Expo's servers, and throws if it fails. */
export function runExpo(args: string[], env: Record<string, string> = {}): void {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [cli, ...args], {
    cwd: APP_FOLDER,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (status !== 0) throw new Error(`expo ${args[0]} failed.`);
}
