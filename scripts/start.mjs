import { ensureBuilt, main, runDemo } from './lib/setup.mjs';

await main(ensureBuilt);
await runDemo();
