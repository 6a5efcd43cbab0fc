import { mkdir } from 'node:fs/promises';
import { startMailSink } from '../mail/startMailSink.mjs';
import { ensureDatabase } from './database.mjs';
import { LOOPBACK_HOST, probePort, waitForServer } from './network.mjs';
import {
  checkVirtualEnvironment,
  runPythonModule,
  startPythonModule,
} from './python.mjs';

/**
 * The addresses and server settings of a running backend. It is plain JSON, so it can be passed
 * to another process.
 *
 * @typedef {{apiUrl: string, mailboxUrl: string, settings: Record<string, string>}} Backend
 */

/**
 * Creates and migrates the database, then starts the mail sink and the API. A port of 0 selects
 * a free port. The caller starts the worker, so that it can load data first.
 */
export async function startBackend({
  databaseUrl,
  mediaDirectory,
  secretKey,
  apiHost = LOOPBACK_HOST,
  apiPort = 0,
  mailboxPort = 0,
  extraUvicornArgs = [],
  onOutput,
}) {
  checkVirtualEnvironment();
  await ensureDatabase(databaseUrl);
  await mkdir(mediaDirectory, { recursive: true });

  const mailSink = await startMailSink({ mailboxPort, onOutput });
  const settings = {
    DATABASE_URL: databaseUrl,
    SECRET_KEY: secretKey,
    MEDIA_DIRECTORY: mediaDirectory,
    SMTP_HOST: LOOPBACK_HOST,
    SMTP_PORT: String(mailSink.smtpPort),
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'no-reply@porchlight.example',
  };
  await runPythonModule(['alembic', 'upgrade', 'head'], settings);

  const port = await probePort(apiPort);
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  const api = startPythonModule({
    name: 'api',
    args: [
      'uvicorn',
      '--factory',
      'porchlight.app:create_app',
      `--host=${apiHost}`,
      `--port=${port}`,
      '--no-access-log',
      '--ws-max-size=262144',
      '--ws-per-message-deflate=false',
      // Longer than the clients' own, so that none reuses a connection that the server is closing.
      '--timeout-keep-alive=75',
      '--timeout-graceful-shutdown=2',
      ...extraUvicornArgs,
    ],
    settings,
    onOutput,
  });
  await waitForServer(api, `${apiUrl}/health`);

  const processes = [api];
  return {
    /** @type {Backend} */
    backend: { apiUrl, mailboxUrl: mailSink.mailboxUrl, settings },
    processes,
    startWorker() {
      const args = ['porchlight', 'run-worker'];
      processes.push(
        startPythonModule({ name: 'worker', args, settings, onOutput }),
      );
    },
    async stop() {
      await Promise.all(processes.map(child => child.stop()));
      await mailSink.stop();
    },
  };
}
