import { join, resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from '../errors';
import { packageRoot } from '../paths';

export type Mode = 'demo' | 'production';

const commaList = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const origin = z
  .url({ protocol: /^https?$/, error: 'must list origins such as https://shop.example.com' })
  .transform((url) => new URL(url).origin);
const proxyAddress = z.union(
  [z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'is not an address',
);
const portProblem = 'must be a number from 0 to 65535';

const environment = z.object({
  PORT: z.coerce
    .number(portProblem)
    .int(portProblem)
    .min(0, portProblem)
    .max(65_535, portProblem)
    .default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must look like postgres://user:password@host/database' })
    .optional(),
  ADMIN_TOKEN: z.string().regex(/^\S+$/, 'must hold no spaces').optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host:465' })
    .optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  SHOP_NAME: z.string().default('Heddle & Hank'),
  CARD_PROCESSOR: z.string().optional(),
  CORS_ORIGINS: commaList.pipe(z.array(origin)).default([]),
  TRUST_PROXY: z
    .union(
      [z.string().regex(/^\d$/).transform(Number), commaList.pipe(z.array(proxyAddress))],
      'must be the number of proxies in front of the server, or their addresses',
    )
    .default(0),
  WEB_DIR: z.string().default(join(packageRoot, 'dist', 'web')),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'], 'must be silent, error, warn, info or debug')
    .default('warn'),
});

type Environment = Record<string, string | undefined>;

const PRODUCTION_NEEDS = {
  DATABASE_URL: 'the PostgreSQL database',
  SMTP_URL: 'the SMTP server that sends password reset codes',
  CARD_PROCESSOR: 'the module that charges cards',
};
const SHORTEST_STAFF_TOKEN = 24;

function productionProblems(env: Environment): string[] {
  const problems = Object.entries(PRODUCTION_NEEDS)
    .filter(([name]) => !env[name])
    .map(([name, purpose]) => `${name} is missing: it names ${purpose}`);
  if (env.ADMIN_TOKEN && env.ADMIN_TOKEN.length < SHORTEST_STAFF_TOKEN) {
    problems.push(`ADMIN_TOKEN must have ${SHORTEST_STAFF_TOKEN} characters or more`);
  }
  return problems;
}

/** Names every problem at once, and never a value, since several are secrets. */
function readEnvironment(mode: Mode, env: Environment) {
  const given = Object.fromEntries(
    Object.keys(environment.shape).map((name) => [name, env[name]?.trim() || undefined]),
  );
  const parsed = environment.safeParse(given);
  const problems = [
    ...(mode === 'production' ? productionProblems(given) : []),
    ...(parsed.error?.issues.map(({ path, message }) => `${String(path[0])} ${message}`) ?? []),
  ];
  if (parsed.success && problems.length === 0) return parsed.data;
  throw new StartupError(['The configuration is not valid.', ...problems].join('\n  - '));
}

export function loadConfig(mode: Mode, env: Environment) {
  const values = readEnvironment(mode, env);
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
    /** Where the demo leaves mail when it has no SMTP server. */
    outboxDir: join(dataDir, 'outbox'),
    webDir: resolve(values.WEB_DIR),
    databaseUrl: values.DATABASE_URL,
    adminToken: values.ADMIN_TOKEN,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    shopName: values.SHOP_NAME,
    cardProcessor: values.CARD_PROCESSOR,
    corsOrigins: values.CORS_ORIGINS,
    trustProxy: values.TRUST_PROXY,
    logLevel: values.LOG_LEVEL,
  };
}

export type Config = ReturnType<typeof loadConfig>;
