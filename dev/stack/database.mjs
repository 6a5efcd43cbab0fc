import pg from 'pg';
import { SetupError } from './setupError.mjs';

const DEFAULT_SERVER_URL = 'postgresql://porchlight:porchlight@127.0.0.1:5432';

const SETUP_INSTRUCTIONS = `Start PostgreSQL and create a role that can create databases:

  psql -d postgres -c "CREATE ROLE porchlight LOGIN CREATEDB PASSWORD 'porchlight'"

To use another server or role, set DATABASE_URL=postgresql://user:password@host:port/database.`;

/** Returns the URL of `databaseName` on the server of DATABASE_URL, or on the local default. */
export function getDatabaseUrl(databaseName) {
  const serverUrl = process.env.DATABASE_URL ?? DEFAULT_SERVER_URL;
  return replaceDatabaseName(serverUrl, databaseName);
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs one statement on a connection of its own and returns the rows. */
export async function executeSql(databaseUrl, statement, parameters) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

async function executeMaintenanceSql(databaseUrl, statement, parameters) {
  try {
    const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
    return await executeSql(maintenanceUrl, statement, parameters);
  } catch (error) {
    const { host } = new URL(databaseUrl);
    throw new SetupError(
      `Cannot use PostgreSQL at ${host}: ${error.message || error.code}\n\n${SETUP_INSTRUCTIONS}`,
    );
  }
}

/** Throws a SetupError if the server of `databaseUrl` is unreachable or rejects the role. */
export async function checkPostgresql(databaseUrl) {
  await executeMaintenanceSql(databaseUrl, 'SELECT 1');
}

async function hasDatabase(databaseUrl) {
  const rows = await executeMaintenanceSql(
    databaseUrl,
    'SELECT 1 FROM pg_database WHERE datname = $1',
    [getDatabaseName(databaseUrl)],
  );
  return rows.length > 0;
}

export async function ensureDatabase(databaseUrl) {
  if (!(await hasDatabase(databaseUrl))) {
    const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
    await executeMaintenanceSql(databaseUrl, `CREATE DATABASE ${name}`);
  }
}

export async function dropDatabase(databaseUrl) {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await executeMaintenanceSql(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}
