import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**', 'proofs/**'];

/** Holds the direction of imports for some source files. */
const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const noBackend = { regex: '(^|/)backend/', message: 'Only the backend imports the backend.' };
const noApp = { regex: '(^|/)mobile/', message: 'Only the app imports the app.' };

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    'test-results/',
    'mobile/assets/generated/',
    'mobile/android/',
    'mobile/ios/',
  ]),
  {
    files: ['mobile/**'],
    extends: [expo],
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  { files: ['**/*.{js,mjs,ts,tsx}'], ignores: ['mobile/**'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}', 'scripts/**/*.mjs'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      eqeqeq: 'error',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  forbid(['core/src/**'], noBackend, noApp, {
    regex: '^(node:|react|expo)',
    message: 'Core has no I/O and no React.',
  }),
  forbid(['backend/**'], noApp),
  forbid(['mobile/**'], noBackend),
  forbid(['mobile/src/{screens,components,reader,pdf}/**'], noBackend, {
    regex: '^axios|async-storage|/storage/',
    message: 'Screens use hooks and stores.',
  }),
);
