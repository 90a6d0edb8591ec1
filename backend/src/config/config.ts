import { join, resolve } from 'node:path';
import { z } from 'zod';
import { packageRoot } from '../paths';

export type Mode = 'demo' | 'production';

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z.url().optional(),
  ADMIN_TOKEN: z.string().optional(),
  SMTP_URL: z.url().optional(),
  CARD_PROCESSOR: z.string().optional(),
  WEB_DIR: z.string().default(join(packageRoot, 'dist', 'web')),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
});

export function loadConfig(mode: Mode, env: Record<string, string | undefined>) {
  const parsed = environment.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success) throw new Error(`The configuration is not valid.\n${z.prettifyError(parsed.error)}`);
  const values = parsed.data;
  const dataDir = resolve(values.DATA_DIR);
  return {
    mode,
    port: values.PORT,
    host: values.HOST,
    dataDir,
    /** Public images, served at /media. */
    mediaDir: join(dataDir, 'media'),
    /** Pattern PDFs, for their owners only. */
    patternsDir: join(dataDir, 'patterns'),
    webDir: resolve(values.WEB_DIR),
    databaseUrl: values.DATABASE_URL,
    adminToken: values.ADMIN_TOKEN,
    smtpUrl: values.SMTP_URL,
    cardProcessor: values.CARD_PROCESSOR,
    logLevel: values.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof loadConfig>;
