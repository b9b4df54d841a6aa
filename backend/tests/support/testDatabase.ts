import { randomUUID } from 'node:crypto';
import pg from 'pg';

const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL;

/** Test options for what only a PostgreSQL server can show, such as races. */
export const onlyOnPostgres = { skip: !TEST_DATABASE_URL && 'needs a PostgreSQL server' };

async function administer(statement) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the server that TEST_DATABASE_URL names. Without one, `url` is undefined: PGlite. */
export async function createTestDatabase() {
  if (!TEST_DATABASE_URL) return { url: undefined, drop: async () => {} };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  const url = new URL(TEST_DATABASE_URL);
  url.pathname = name;
  return { url: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
