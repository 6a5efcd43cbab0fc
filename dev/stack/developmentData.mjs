import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { dropDatabase, getDatabaseUrl } from './database.mjs';
import { PROJECT_DIRECTORY } from './paths.mjs';

const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev-data');
const STATE_PATH = path.join(DATA_DIRECTORY, 'state.json');

export const MEDIA_DIRECTORY = path.join(DATA_DIRECTORY, 'media');

/** Saves `{secretKey, databaseName, apiUrl, apiKey}`. `apiKey` is set once the seed is complete. */
export async function saveState(state) {
  await mkdir(DATA_DIRECTORY, { recursive: true });
  await writeFile(STATE_PATH, JSON.stringify(state, null, 2), { mode: 0o600 });
}

export async function loadState() {
  if (!existsSync(STATE_PATH)) {
    await saveState({
      secretKey: randomBytes(32).toString('hex'),
      // Documents are stored in this checkout, so each checkout has its own database.
      databaseName: `porchlight_dev_${randomBytes(3).toString('hex')}`,
    });
  }
  return JSON.parse(await readFile(STATE_PATH, 'utf8'));
}

export function getDevelopmentDatabaseUrl(state) {
  return process.env.DATABASE_URL ?? getDatabaseUrl(state.databaseName);
}

export async function deleteDevelopmentData() {
  await dropDatabase(getDevelopmentDatabaseUrl(await loadState()));
  await rm(DATA_DIRECTORY, { recursive: true });
}
