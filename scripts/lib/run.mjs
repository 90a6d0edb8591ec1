import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

const SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Runs a command from the package root, passing signals on to it. Rejects unless it succeeds. */
export async function run(command, args, options = {}) {
  const child = spawn(command, args, { cwd: root, stdio: 'inherit', ...options });
  const pass = (signal) => child.kill(signal);
  for (const signal of SIGNALS) process.on(signal, pass);
  try {
    const [code, signal] = await once(child, 'exit');
    if (code !== 0) throw new Error(`${[command, ...args].join(' ')} ended with ${signal ?? code}.`);
  } finally {
    for (const signal of SIGNALS) process.off(signal, pass);
  }
}

/** Runs the npm that started this script. Windows cannot spawn npm by name without a shell. */
export function npm(args, options) {
  const cli = process.env.npm_execpath;
  return cli?.endsWith('npm-cli.js')
    ? run(process.execPath, [cli, ...args], options)
    : run('npm', args, options);
}

/** Announces a slow step, and says now and then that it is still going. Standard output is left to results. */
export async function step(title, work) {
  const started = Date.now();
  const seconds = () => Math.round((Date.now() - started) / 1000);
  console.error(`${title}…`);
  const ticker = setInterval(() => console.error(`${title}: still working (${seconds()} s)`), 15_000);
  await work().finally(() => clearInterval(ticker));
  console.error(`${title}: done in ${seconds()} s`);
}

/** Options that send a child's progress to standard error. */
export const AS_PROGRESS = { stdio: ['ignore', 2, 2] };
