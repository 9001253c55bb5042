import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import {fileURLToPath} from 'node:url';
import dotenv from 'dotenv';
import pg from 'pg';
import {StartupError} from '../../src/startupError.ts';

/** Where libpq builds look for the server's socket: Linux distributions, then macOS. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

const DEFAULT_DATABASE_NAME = 'foyer_dev';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';

// The repository's .env only: server/.env holds production's DATABASE_URL.
dotenv.config({
  path: fileURLToPath(new URL('../../../.env', import.meta.url)),
  quiet: true,
});

function getLocalServerUrl(): string {
  const {PGHOST, PGPORT = '5432', PGUSER = userInfo().username} = process.env;
  const host =
    PGHOST ??
    SOCKET_DIRECTORIES.find(path => existsSync(`${path}/.s.PGSQL.${PGPORT}`)) ??
    'localhost';
  const authority = `${encodeURIComponent(PGUSER)}@${encodeURIComponent(host)}:${PGPORT}`;
  return `postgres://${authority}/${DEFAULT_DATABASE_NAME}`;
}

/** DATABASE_URL or else the local server, optionally with another database on that server. */
export function getDatabaseUrl(databaseName?: string): string {
  const url = process.env.DATABASE_URL || getLocalServerUrl();
  return databaseName ? replaceDatabaseName(url, databaseName) : url;
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  const {pathname} = new URL(databaseUrl);
  return pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)));
}

function createStartupError(cause: unknown): Error {
  const {message, code} = cause as NodeJS.ErrnoException;
  return new StartupError(
    `Cannot use PostgreSQL (${message || code}). Start PostgreSQL 15 or later and set DATABASE_URL, ` +
      "in the environment or in the repository root's .env, to a role that may create databases: " +
      'postgres://user:password@localhost:5432/foyer_dev',
  );
}

async function executeOnServer(databaseUrl: string, statement: string) {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.connect();
    await client.query(statement);
  } catch (error) {
    throw createStartupError(error);
  } finally {
    await client.end();
  }
}

export function createDatabase(databaseUrl: string, templateUrl?: string) {
  const source = templateUrl
    ? `TEMPLATE ${quoteDatabaseName(templateUrl)}`
    : `TEMPLATE template0 ENCODING 'UTF8'`;
  return executeOnServer(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} ${source}`,
  );
}

export function dropDatabase(databaseUrl: string) {
  return executeOnServer(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
  } catch (error) {
    if ((error as pg.DatabaseError).code !== UNKNOWN_DATABASE_SQLSTATE) {
      throw createStartupError(error);
    }
    await createDatabase(databaseUrl);
  } finally {
    await client.end();
  }
}
