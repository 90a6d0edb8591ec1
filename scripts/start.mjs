import { ensureBuilt, main } from './lib/setup.mjs';

await main(ensureBuilt);
// In this very process, so that signals reach the server itself.
await import('../dist/demo/main.js');
