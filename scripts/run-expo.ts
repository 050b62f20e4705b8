import { spawnSync } from 'node:child_process';

/** Keeps Expo CLI from using the network, opening a browser or downloading DevTools. */
const OFFLINE_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs Expo CLI until it exits. Throws when its exit code is not 0. */
export function runExpo(
  commandArguments: readonly string[],
  workingDirectory = process.cwd(),
): void {
  const { status, error } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...commandArguments],
    {
      cwd: workingDirectory,
      env: { ...OFFLINE_ENVIRONMENT, ...process.env },
      stdio: 'inherit',
    },
  );
  if (status !== 0)
    throw error ?? new Error(`expo ${commandArguments.join(' ')} exited with code ${status}`);
}
