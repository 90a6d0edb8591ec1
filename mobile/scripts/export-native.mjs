// Bundles the app for phones, which catches imports that only the web accepts.
import { expoExport } from './expo-export.mjs';

// Hermes ships no compiler for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

expoExport([
  '--output-dir',
  'dist/native',
  ...(canCompile ? [] : ['--no-bytecode']),
  ...process.argv.slice(2),
]);
