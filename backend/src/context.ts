import { mkdir } from 'node:fs/promises';
import { pino, type Logger } from 'pino';
import type { Config } from './config/config';
import { openDb, type Db } from './db/open';

/** What every service needs from the running server. */
export type Context = {
  config: Config;
  db: Db;
  log: Logger;
  /** Repeats a job, `ms` after its last run ended, until the server closes. */
  every: (ms: number, name: string, job: () => Promise<unknown>) => void;
  close: () => Promise<void>;
};

export async function openContext(config: Config): Promise<Context> {
  const log = pino({ level: config.logLevel });
  await Promise.all([config.mediaDir, config.patternsDir].map((dir) => mkdir(dir, { recursive: true })));
  const database = await openDb(config, log);
  const stops: (() => Promise<unknown>)[] = [];

  function every(ms: number, name: string, job: () => Promise<unknown>) {
    let running: Promise<unknown> = Promise.resolve();
    const timer = setTimeout(() => {
      running = job()
        .catch((error: unknown) => log.error({ err: error }, `${name} failed`))
        .finally(() => timer.refresh());
    }, ms).unref();
    stops.push(() => running.then(() => clearTimeout(timer)));
  }

  async function close() {
    await Promise.all(stops.map((stop) => stop()));
    await database.close();
  }

  return { config, db: database.db, log, every, close };
}
