import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundles in dist/ all lie two folders below the package root.
export const packageRoot = fileURLToPath(new URL('../..', import.meta.url));
export const migrationsFolder = join(packageRoot, 'backend', 'migrations');

export const packageVersion = () =>
  (JSON.parse(readFileSync(join(packageRoot, 'package.json'), 'utf8')) as { version: string }).version;
