// Starts the API and Expo. Expo keeps the terminal, for its QR code and keys, and runs even if the
// API cannot start. When Expo exits, the API is stopped.
const { spawn } = require('node:child_process');
const path = require('node:path');

const { findPython } = require('./findPython');

const mobileDirectory = path.resolve(__dirname, '../mobile');
const python = findPython('backend');
const apiProcess =
  python &&
  spawn(python.executablePath, ['-m', 'dev'], {
    cwd: python.cwd,
    stdio: ['ignore', 'inherit', 'inherit'],
  });

const expoProcess = spawn('expo', ['start', ...process.argv.slice(2), 'dev'], {
  cwd: mobileDirectory,
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
});

expoProcess.on('exit', (exitCode) => {
  apiProcess?.kill();
  process.exitCode = exitCode ?? 0;
});
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => expoProcess.kill(signal));
}
