import { buildTypes } from './lib/builds.mjs';
import { ensureBuilt, main } from './lib/setup.mjs';

await main(async () => {
  await ensureBuilt();
  await buildTypes();
});
