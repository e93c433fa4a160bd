import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Runs a Node script in the app's directory and parses its JSON output. */
export function runJsonCommand(scriptPath, args) {
  const output = execFileSync(process.execPath, [scriptPath, ...args, '--json'], {
    cwd: path.resolve(__dirname, '../..'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output);
}

/** Returns the native files that the config plugins generate for `platform`. */
export function readNativeConfig(platform) {
  const config = runJsonCommand(require.resolve('expo/bin/cli'), [
    'config',
    '--type',
    'introspect',
  ]);
  return config._internal.modResults[platform];
}
