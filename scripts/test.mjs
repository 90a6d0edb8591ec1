import { npm, run } from './lib/run.mjs';
import { ensureInstalled, main } from './lib/setup.mjs';

await main(async () => {
  await ensureInstalled();
  await npm(['run', '--silent', 'generate', '-w', 'mobile']);
  await run(process.execPath, ['node_modules/vitest/vitest.mjs', 'run']);
  await npm(['test', '--silent', '-w', 'mobile']);
});
