import { randomBytes } from 'node:crypto';
import { loadConfig } from './config/config';
import { openContext, type Context } from './context';
import { StartupError } from './errors';
import { packageVersion } from './paths';
import { setting } from './repositories/settings';
import { listen } from './server';

const USAGE = `Usage: yarn-shop <command>

  demo       Run the sample shop, with test cards and an embedded database
  serve      Run a real shop. Needs DATABASE_URL, SMTP_URL and CARD_PROCESSOR
  --version  Print the version

Settings come from the environment: see docs/production.md.`;

/** Keeps the demo, with its known password and test cards, out of a real shop's database. */
const isRealShop = setting('isRealShop', false);

async function start(context: Context): Promise<string> {
  const { url, close } = await listen(context);
  let closing: Promise<void> | undefined;
  // A terminal and a parent process may both pass on one Ctrl-C.
  const stop = () => (closing ??= close().then(() => process.exit(0)));
  process.on('SIGINT', stop).on('SIGTERM', stop).on('SIGHUP', stop);
  return url;
}

async function demo() {
  const madeToken = process.env.ADMIN_TOKEN?.trim() ? undefined : randomBytes(24).toString('base64url');
  const config = loadConfig('demo', { ...process.env, ADMIN_TOKEN: madeToken ?? process.env.ADMIN_TOKEN });
  console.log('Opening the sample shop…');
  const context = await openContext(config);
  if (await isRealShop.read(context.db)) {
    throw new StartupError('DATABASE_URL names a real shop’s database, and the demo will not run on it.');
  }
  const { loadSampleShop, SAMPLE_ACCOUNT } = await import('../sample/load');
  await loadSampleShop(context);
  console.log(`
The sample shop is ready at ${await start(context)}

  Sign in      ${SAMPLE_ACCOUNT.email} / ${SAMPLE_ACCOUNT.password}
  Test card    4242 4242 4242 4242
  Staff token  ${madeToken ?? 'as set in ADMIN_TOKEN'} (API reference at /docs)
  Data         ${config.dataDir}
`);
}

async function serve() {
  const context = await openContext(loadConfig('production', process.env));
  const url = await start(context);
  await isRealShop.write(context.db, true);
  console.log(`The shop is ready at ${url}`);
}

async function main([command, ...rest]: string[]) {
  if ([command, ...rest].some((word) => word === '--help' || word === '-h')) return console.log(USAGE);
  if (rest.length > 0) throw new StartupError(USAGE);
  if (command === 'demo') return demo();
  if (command === 'serve') return serve();
  if (command === '--version') return console.log(packageVersion());
  throw new StartupError(USAGE);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
});
