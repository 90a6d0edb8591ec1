import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { openDemo } from '../../demo/context';
import { users } from '../db/schema/accounts';
import { listen } from '../server';
import { openSession } from '../services/sessions';

export const STAFF_TOKEN = 'staff-token-for-the-test-suite-only';

/** Set to a PostgreSQL server whose user may create databases, to run the tests there and not on PGlite. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function onPostgres(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The environment of a new, empty shop, and a way to remove what it stored. */
export async function scratchShop() {
  const env = {
    PORT: '0',
    ADMIN_TOKEN: STAFF_TOKEN,
    DATA_DIR: await mkdtemp(join(tmpdir(), 'yarn-shop-')),
    DATABASE_URL: '',
  };
  const database = `test_${randomUUID().replaceAll('-', '')}`;
  if (postgresUrl) {
    await onPostgres(`create database ${database}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: database }).href;
  }
  async function remove() {
    if (postgresUrl) await onPostgres(`drop database ${database} with (force)`);
    await rm(env.DATA_DIR, { recursive: true, force: true });
  }
  return { env, remove };
}

/** Calls the API at `url`. Every method resolves to `{ status, headers, body }`. */
export function apiClient(url, token?) {
  const send =
    (method) =>
    async (path, body?, headers = {}) => {
      const isJson = body !== undefined && !(body instanceof FormData);
      const response = await fetch(url + path, {
        method,
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(isJson && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
          ...headers,
        },
      });
      const json = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: json ? await response.json() : Buffer.from(await response.arrayBuffer()),
      };
    };
  return {
    token,
    get: send('GET'),
    post: send('POST'),
    put: send('PUT'),
    patch: send('PATCH'),
    delete: send('DELETE'),
  };
}

/** A signed-in customer, made without the cost of hashing a password. */
export async function addCustomer(db) {
  const [user] = await db
    .insert(users)
    .values({ email: `${randomUUID()}@example.com`, displayName: 'Maker', passwordHash: '' })
    .returning();
  return { user, token: await openSession(db, user.id) };
}

/** Starts the real server in this process. `seed` fills the database before it listens. */
export async function startShop({ env = {}, seed = async (_context) => {} } = {}) {
  const scratch = await scratchShop();
  const context = await openDemo({ ...scratch.env, ...env });
  await seed(context);
  const { url, routes, close } = await listen(context);
  return {
    url,
    routes,
    context,
    db: context.db,
    guest: apiClient(url),
    staff: apiClient(url, STAFF_TOKEN),
    async customer() {
      const { user, token } = await addCustomer(context.db);
      return { user, ...apiClient(url, token) };
    },
    close: () => close().then(scratch.remove),
  };
}
