const { existsSync } = require('node:fs');
const path = require('node:path');

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const REQUIREMENTS_FILES = { backend: 'requirements-dev.txt', 'content/audio': 'requirements.txt' };

/**
 * Returns `{ executablePath, cwd }` for the virtual environment of `project`. If that does not exist,
 * prints the command that creates it and returns null.
 */
function findPython(project) {
  const cwd = path.join(REPOSITORY_DIRECTORY, project);
  const executablePath = path.join(cwd, '.venv/bin/python');
  if (existsSync(executablePath)) {
    return { executablePath, cwd };
  }
  console.error(
    `Missing prerequisite: ${project}/.venv. Create it from the repository root with\n` +
      `  python3 -m venv ${project}/.venv && ` +
      `${project}/.venv/bin/pip install --retries 0 -r ${project}/${REQUIREMENTS_FILES[project]}`,
  );
  return null;
}

module.exports = { findPython };
