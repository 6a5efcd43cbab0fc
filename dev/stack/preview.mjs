import path from 'node:path';
import { build, preview } from 'vite';
import { createApiProxy } from '../preview/createApiProxy.mjs';
import { LOOPBACK_HOST } from './network.mjs';
import { PROJECT_DIRECTORY } from './paths.mjs';
import { startProcess } from './startProcess.mjs';

const CONFIG_PATH = path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mjs');
const VITE_CLI_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/vite/bin/vite.js',
);

/**
 * Serves the preview from source and reloads it on changes. It runs as a child process because
 * its Babel transforms would block the mail sink's event loop.
 */
export function startPreview({ apiUrl, port, onOutput }) {
  return startProcess({
    name: 'preview',
    command: process.execPath,
    args: [
      VITE_CLI_PATH,
      `--config=${CONFIG_PATH}`,
      `--host=${LOOPBACK_HOST}`,
      `--port=${port}`,
      '--strictPort',
      '--logLevel=warn',
    ],
    cwd: PROJECT_DIRECTORY,
    env: { API_URL: apiUrl },
    onOutput,
  });
}

/** Bundles the preview. Unlike the development server, a bundle never reloads during a test. */
export async function buildPreview(outputDirectory) {
  await build({
    configFile: CONFIG_PATH,
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false },
  });
}

/** Serves the output of `buildPreview` on a free port. */
export async function serveBuiltPreview({ apiUrl, outputDirectory }) {
  const server = await preview({
    configFile: CONFIG_PATH,
    logLevel: 'silent',
    build: { outDir: outputDirectory },
    preview: { host: LOOPBACK_HOST, port: 0, proxy: createApiProxy(apiUrl) },
  });
  return {
    previewUrl: `http://${LOOPBACK_HOST}:${server.httpServer.address().port}`,
    stop: () => server.close(),
  };
}
