import path from 'node:path';
import { build, createServer, preview } from 'vite';
import { LOOPBACK_HOST } from './network.mjs';
import { PROJECT_DIRECTORY } from './paths.mjs';

const BASE_CONFIG = {
  configFile: path.join(PROJECT_DIRECTORY, 'dev/preview/vite.config.mjs'),
  logLevel: 'warn',
};

function createServerOptions({ apiUrl, port }) {
  return {
    host: LOOPBACK_HOST,
    port,
    strictPort: true,
    proxy: {
      '/api': {
        target: apiUrl,
        ws: true,
        rewrite: requestPath => requestPath.replace(/^\/api/, ''),
      },
    },
  };
}

function describeServer(server) {
  return {
    previewUrl: `http://${LOOPBACK_HOST}:${server.httpServer.address().port}`,
    stop: () => server.close(),
  };
}

/** Serves the preview from source and reloads it on changes. */
export async function startPreview({ apiUrl, port }) {
  const server = await createServer({
    ...BASE_CONFIG,
    server: createServerOptions({ apiUrl, port }),
  });
  return describeServer(await server.listen());
}

/** Bundles the preview. Unlike the development server, a bundle never reloads during a test. */
export async function buildPreview(outputDirectory) {
  await build({
    ...BASE_CONFIG,
    logLevel: 'error',
    build: { outDir: outputDirectory, minify: false },
  });
}

/** Serves the output of `buildPreview` on a free port. */
export async function serveBuiltPreview({ apiUrl, outputDirectory }) {
  const server = await preview({
    ...BASE_CONFIG,
    logLevel: 'silent',
    build: { outDir: outputDirectory },
    preview: createServerOptions({ apiUrl, port: 0 }),
  });
  return describeServer(server);
}
