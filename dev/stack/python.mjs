import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import { PYTHON_PATH, SERVER_DIRECTORY } from './paths.mjs';
import { SetupError } from './setupError.mjs';
import { startProcess } from './startProcess.mjs';

export function checkVirtualEnvironment() {
  if (!existsSync(PYTHON_PATH)) {
    throw new SetupError(`server/.venv is missing. Install the server's packages:

  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.lock`);
  }
}

/** Runs `python -m ...args` in server/ and returns its standard output. */
export async function runPythonModule(args, settings = {}) {
  const { stdout } = await promisify(execFile)(PYTHON_PATH, ['-m', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...settings },
  });
  return stdout;
}

/** Starts `python -m ...args` in server/ as a long-running process. */
export function startPythonModule({ name, args, settings, onOutput }) {
  return startProcess({
    name,
    command: PYTHON_PATH,
    args: ['-m', ...args],
    cwd: SERVER_DIRECTORY,
    env: { ...settings, PYTHONUNBUFFERED: '1' },
    onOutput,
  });
}
