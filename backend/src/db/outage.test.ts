import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { openDemo } from '../../demo/context';
import { listen } from '../server';
import { apiClient, postgresUrl, scratchShop } from '../testing/shop';

const ACCOUNT = { email: 'buyer@example.com', password: 'long enough' };

/** Stands between the server and the test database, so that the line can be cut. */
async function cuttableLine(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const line = { isUp: true };
  const relay = createServer((near) => {
    if (!line.isUp) return near.resetAndDestroy();
    const far = connect(Number(target.port || 5432), target.hostname);
    near.pipe(far).pipe(near);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => void relay.close());
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    silence: () => sockets.forEach((socket) => socket.unpipe()),
    cut() {
      line.isUp = false;
      for (const socket of sockets) socket.destroy();
    },
    mend: () => (line.isUp = true),
  };
}

test.skipIf(!postgresUrl)(
  'a database that goes away or falls silent gives 503s, and the server recovers',
  async () => {
    const { env, remove } = await scratchShop();
    onTestFinished(remove);
    const line = await cuttableLine(env.DATABASE_URL);
    const context = await openDemo({ ...env, DATABASE_URL: line.url, LOG_LEVEL: 'silent' });
    const { url, close } = await listen(context);
    onTestFinished(close);
    const guest = apiClient(url);
    const customer = apiClient(url, (await guest.post('/auth/signup', ACCOUNT)).body.token);

    const interrupted = context.db.transaction(async (tx) => {
      line.cut();
      await tx.execute(sql`select pg_sleep(1)`);
    });
    await expect(interrupted).rejects.toThrow();
    for (const reply of [
      await guest.get('/health'),
      await customer.get('/me'),
      await guest.post('/auth/signin', ACCOUNT),
    ]) {
      expect(reply).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
    }
    expect((await guest.get('/health/live')).status).toBe(200);

    line.mend();
    expect((await customer.get('/me')).body.email).toBe(ACCOUNT.email);

    // Every connection of the pool is opened first, so that no new one gets round the silence.
    await Promise.all(Array.from({ length: 20 }, () => context.db.execute(sql`select pg_sleep(0.1)`)));
    line.silence();
    expect((await guest.get('/health')).status).toBe(503);
    line.cut();
  },
);
