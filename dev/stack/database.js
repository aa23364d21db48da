import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

import '../loadEnvironment';

const DEFAULT_DATABASE_URL = 'postgres:///lumela_dev';
/** Socket directories of Debian's and Homebrew's PostgreSQL. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const DUPLICATE_DATABASE_CODE = '42P04';

// These are the defaults of `psql`; the `pg` package would use TCP and `$USER`.
process.env.PGUSER ??= userInfo().username;
process.env.PGHOST ??= SOCKET_DIRECTORIES.find(existsSync) ?? 'localhost';

/**
 * Returns `DATABASE_URL`, or the URL of another database on the same server.
 *
 * @param {string} [databaseName]
 */
export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  if (databaseName) {
    url.pathname = `/${databaseName}`;
  }
  return url.href;
}

/**
 * Runs one statement on its own connection and returns the rows.
 *
 * @param {string} databaseUrl
 * @param {string} sql
 * @param {unknown[]} [parameters]
 */
export async function queryDatabase(databaseUrl, sql, parameters) {
  const client = new Client({ connectionString: databaseUrl });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `PostgreSQL is not reachable (${error.message || error.code}). Start it, or set ` +
        'DATABASE_URL in the environment or in .env, for example ' +
        'postgres://USER:PASSWORD@localhost:5432/lumela_dev. The user needs CREATEDB.'
    );
  }
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl) {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  return escapeIdentifier(name);
}

/** Creates the database at `databaseUrl` unless it exists. */
export async function ensureDatabase(databaseUrl) {
  try {
    await queryDatabase(
      getDatabaseUrl('postgres'),
      `CREATE DATABASE ${getQuotedName(databaseUrl)}`
    );
  } catch (error) {
    if (error.code !== DUPLICATE_DATABASE_CODE) {
      throw error;
    }
  }
}

export async function dropDatabase(databaseUrl) {
  await queryDatabase(
    getDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(databaseUrl)} WITH (FORCE)`
  );
}
