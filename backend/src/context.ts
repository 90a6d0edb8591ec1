import { mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import type { Config } from './config/config';
import { createLogger } from './config/logger';
import { openDb, type Db } from './db/open';

type Job = () => Promise<unknown>;

/** What every service needs from the running server. */
export type Context = {
  config: Config;
  db: Db;
  log: Logger;
  /** Rises with each call that may have changed the catalogue, so that this process reads its own writes. */
  catalogWrites: { count: number };
  /** Starts a job that no reply waits for. Its failure is logged, and closing waits for it. */
  background: (name: string, job: Job) => void;
  /** Repeats a job, `ms` after its last run ended, until the server closes. */
  every: (ms: number, name: string, job: Job) => void;
  close: () => Promise<void>;
};

export async function openContext(config: Config): Promise<Context> {
  const log = createLogger(config.logLevel);
  await Promise.all([config.mediaDir, config.patternsDir].map((dir) => mkdir(dir, { recursive: true })));
  const database = await openDb(config, log);
  const running = new Set<Promise<unknown>>();
  let closing = false;

  function background(name: string, job: Job) {
    const run = job()
      .catch((error: unknown) => log.error({ err: error }, `${name} failed`))
      .finally(() => running.delete(run));
    running.add(run);
  }

  function every(ms: number, name: string, job: Job) {
    const timer = setTimeout(() => {
      if (!closing) background(name, () => job().finally(() => timer.refresh()));
    }, ms).unref();
  }

  async function close() {
    closing = true;
    await Promise.all(running);
    await database.close();
  }

  return { config, db: database.db, log, catalogWrites: { count: 0 }, background, every, close };
}
