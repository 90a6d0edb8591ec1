#!/usr/bin/env node
import { createRequire } from 'node:module';

const USAGE = `Usage: yarn-shop <command>

  demo       Run the sample shop, with test cards and an embedded database
  serve      Run a real shop. Needs DATABASE_URL, SMTP_URL and CARD_PROCESSOR
  --version  Print the version

Settings come from the environment: see docs/production.md.`;

const words = process.argv.slice(2);
const command = words.join(' ');

if (command === 'demo') await import('../dist/demo/main.js');
else if (command === 'serve') await import('../dist/server/main.js');
else if (command === '--version') console.log(createRequire(import.meta.url)('../package.json').version);
else if (words.includes('--help') || words.includes('-h')) console.log(USAGE);
else {
  console.error(USAGE);
  process.exitCode = 1;
}
