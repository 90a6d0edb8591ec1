import { cpSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { appDir, expoExport } from './expo-export.mjs';

const outDir = resolve(process.argv[2] ?? join(appDir, '..', 'dist', 'web'));
// Expo writes only inside the app's own folder.
const exported = join(appDir, 'dist', 'web');

expoExport(['--platform', 'web', '--output-dir', exported, ...process.argv.slice(3)], {
  WEB_BASE_PATH: '/app',
});
rmSync(outDir, { recursive: true, force: true });
cpSync(exported, outDir, { recursive: true });
