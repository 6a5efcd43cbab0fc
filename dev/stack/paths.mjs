import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
export const REACT_NATIVE_CLI_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/cli.js',
);
