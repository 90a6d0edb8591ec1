// Bundles the app for iOS and Android, which catches imports that only the web accepts.
import { expoExport } from './expo-export.mjs';

// Hermes ships no compiler for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';

expoExport([
  ...['--platform', 'ios', '--platform', 'android', '--output-dir', 'dist/native'],
  ...(canCompile ? [] : ['--no-bytecode']),
  ...process.argv.slice(2),
]);
