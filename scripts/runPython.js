// Usage: node scripts/runPython.js PROJECT MODULE [ARGUMENT ...]
const { spawnSync } = require('node:child_process');

const { findPython } = require('./findPython');

const [project, ...moduleArguments] = process.argv.slice(2);
const python = findPython(project);
if (python === null) {
  process.exit(1);
}
const { status } = spawnSync(python.executablePath, ['-m', ...moduleArguments], {
  cwd: python.cwd,
  stdio: 'inherit',
});
process.exit(status ?? 1);
