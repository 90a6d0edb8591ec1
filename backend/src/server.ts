import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buildApp } from './app';
import type { Context } from './context';

export async function listen(context: Context) {
  const { app, routes } = await buildApp(context);
  const server = app.listen(context.config.port, context.config.host);
  await once(server, 'listening');

  async function close() {
    await new Promise((done) => server.close(done));
    await context.close();
  }
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, routes, close };
}
