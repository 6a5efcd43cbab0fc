import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { dropDatabase, getDatabaseUrl } from './database.mjs';
import { buildPreview, serveBuiltPreview } from './preview.mjs';
import { startBackend } from './startBackend.mjs';

/**
 * Starts the API, the worker, the mail sink and the bundled preview with a database, a directory
 * and ports of their own. `stop` removes all of them.
 */
export async function startTemporaryStack({ onOutput = () => {} } = {}) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'porchlight-'));
  const outputDirectory = path.join(directory, 'preview');
  const databaseUrl = getDatabaseUrl(
    `porchlight_e2e_${randomBytes(6).toString('hex')}`,
  );
  const services = [];

  async function stop() {
    await Promise.all(services.map(service => service.stop()));
    await rm(directory, { recursive: true });
    await dropDatabase(databaseUrl);
  }

  try {
    await buildPreview(outputDirectory);
    const server = await startBackend({
      databaseUrl,
      mediaDirectory: path.join(directory, 'media'),
      secretKey: randomBytes(32).toString('hex'),
      onOutput,
    });
    services.push(server);
    server.startWorker();

    const { backend } = server;
    const preview = await serveBuiltPreview({
      apiUrl: backend.apiUrl,
      outputDirectory,
    });
    services.push(preview);
    return { backend, directory, previewUrl: preview.previewUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
