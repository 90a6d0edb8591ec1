import { mkdir } from 'node:fs/promises';
import type { Logger } from 'pino';
import type { Config } from './config/config';
import { createLogger } from './config/logger';
import type { Db, OpenDb } from './db/open';
import { StartupError } from './errors';
import { createJobs, type Jobs } from './jobs';
import type { MailTransport } from './mail/send';
import { guarded } from './payments/guard';
import type { CardProcessor } from './payments/processor';

/** The systems outside the server, which whoever starts it chooses. */
type Connections = {
  openDb: (log: Logger) => Promise<OpenDb>;
  processor: CardProcessor;
  mail: MailTransport;
};

/** What every service needs from the running server. */
export type Context = {
  config: Config;
  db: Db;
  processor: CardProcessor;
  mail: MailTransport;
  log: Logger;
  jobs: Jobs;
  /** Rises with each call that may have changed the catalogue, so that this process reads its own writes. */
  catalogWrites: { count: number };
  close: () => Promise<void>;
};

export async function openContext(
  config: Config,
  { openDb, processor, mail }: Connections,
): Promise<Context> {
  for (const folder of [config.mediaDir, config.patternsDir]) {
    await mkdir(folder, { recursive: true }).catch(({ code }: NodeJS.ErrnoException) => {
      throw new StartupError(`${folder} cannot be made (${code}). Check DATA_DIR.`);
    });
  }
  const log = createLogger(config.logLevel);
  const jobs = createJobs(log);
  const { db, close } = await openDb(log);
  return {
    config,
    db,
    processor: guarded(processor),
    mail,
    log,
    jobs,
    catalogWrites: { count: 0 },
    close: () => jobs.stop().then(close),
  };
}
