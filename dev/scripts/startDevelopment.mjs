import { parseArgs, stripVTControlCharacters } from 'node:util';
import { TEST_LOGINS } from '../seed/agencies.mjs';
import { isSeeded, seedDatabase } from '../seed/seedDatabase.mjs';
import {
  deleteDevelopmentData,
  getDevelopmentDatabaseUrl,
  loadState,
  MEDIA_DIRECTORY,
  saveState,
} from '../stack/developmentData.mjs';
import { LOOPBACK_HOST, probePort, waitForServer } from '../stack/network.mjs';
import { PROJECT_DIRECTORY, REACT_NATIVE_CLI_PATH } from '../stack/paths.mjs';
import { startPreview } from '../stack/preview.mjs';
import { runScript, SetupError } from '../stack/setupError.mjs';
import { startBackend } from '../stack/startBackend.mjs';
import { startProcess } from '../stack/startProcess.mjs';

const PHONE_FACING_HOST =
  process.env.DEV_LAN === 'true' ? '0.0.0.0' : LOOPBACK_HOST;

/** Omits routine server logs and Metro's logo, which would push the sign-in codes off the screen. */
function printOutput(name, rawLine) {
  const line = stripVTControlCharacters(rawLine).trimEnd();
  if (/\w/.test(line) && !line.includes('"level": "info"')) {
    console.log(`[${name}] ${line}`);
  }
}

async function readPort(variableName, defaultPort) {
  const port = process.env[variableName] ?? defaultPort;
  try {
    return await probePort(Number(port));
  } catch (error) {
    throw new SetupError(
      `Cannot listen on port ${port} (${error.code}). Stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
}

async function seedOnce(backend, state) {
  let { apiKey } = state;
  if (!(await isSeeded(backend))) {
    await saveState({ ...state, apiKey: undefined });
    printOutput(
      'seed',
      'Creating the sample agencies, signed in as each member',
    );
    ({ apiKey } = await seedDatabase(backend));
  } else if (!apiKey) {
    throw new SetupError(
      'The database holds an interrupted seed, or the seed of another checkout. To delete it and seed again, run:\n\n  npm run dev -- --reset',
    );
  }
  await saveState({ ...state, apiKey, apiUrl: backend.apiUrl });
}

function startMetro(port) {
  return startProcess({
    name: 'metro',
    command: process.execPath,
    args: [
      REACT_NATIVE_CLI_PATH,
      'start',
      `--host=${PHONE_FACING_HOST}`,
      `--port=${port}`,
      '--no-interactive',
    ],
    cwd: PROJECT_DIRECTORY,
    onOutput: printOutput,
  });
}

function printSummary({ backend, previewUrl, metroPort }) {
  const logins = TEST_LOGINS.map(
    ({ email, description }) => `    ${email.padEnd(32)}${description}`,
  );
  console.log(`
  Preview   ${previewUrl}
  Mailbox   ${backend.mailboxUrl}
  API       ${backend.apiUrl}
  Metro     http://${LOOPBACK_HOST}:${metroPort}

  Test logins (the code appears here and in the mailbox):
${logins.join('\n')}

  "npm run dev:referral" sends a new referral. Ctrl-C stops everything.
`);
}

runScript(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  // Exiting runs the handlers that terminate the child processes.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(0));
  }

  const apiPort = await readPort('API_PORT', 8000);
  const mailboxPort = await readPort('MAILBOX_PORT', 8025);
  const metroPort = await readPort('METRO_PORT', 8081);
  const previewPort = await readPort('PREVIEW_PORT', 5173);

  if (values.reset) {
    await deleteDevelopmentData();
  }
  const state = await loadState();
  const { backend, processes, startWorker } = await startBackend({
    databaseUrl: getDevelopmentDatabaseUrl(state),
    mediaDirectory: MEDIA_DIRECTORY,
    secretKey: state.secretKey,
    apiHost: PHONE_FACING_HOST,
    apiPort,
    mailboxPort,
    extraUvicornArgs: ['--reload', '--reload-dir=porchlight'],
    onOutput: printOutput,
  });
  const preview = startPreview({
    apiUrl: backend.apiUrl,
    port: previewPort,
    onOutput: printOutput,
  });
  const metro = startMetro(metroPort);
  await seedOnce(backend, state);
  startWorker();
  const previewUrl = `http://${LOOPBACK_HOST}:${previewPort}`;
  await waitForServer(preview, previewUrl);
  printSummary({ backend, previewUrl, metroPort });

  const exitedName = await Promise.race(
    [...processes, metro, preview].map(({ name, exited }) =>
      exited.then(() => name),
    ),
  );
  throw new SetupError(
    `The ${exitedName} process exited. Its output is above.`,
  );
});
