import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const tests = ['**/*.test.ts', 'tests/**'];

/** Imports point one way: screens → hooks → core → domain, and features → storage. */
const forbid = (files, group, message) => ({
  files,
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'frontend/{ios,android}/', '.services/', '*data/']),
  expo,
  prettier,
  {
    languageOptions: { globals: globals.node },
    settings: { react: { version: '19.2' } },
    rules: {
      // The type checker resolves imports; these rules would do it again, slowly.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  forbid(['domain/**'], ['node:*', '@/*', '@barrel/*', 'react*', 'expo*'], 'The domain is pure.'),
  forbid(
    ['frontend/src/{core,api}/**'],
    ['node:*', 'react', 'react-native*', 'expo*', '@/platform/*', '@/runtime/*', '@/hooks/*'],
    'The core runs under Node and on the phone: pass an adapter in.',
  ),
  forbid(['backend/src/storage/**'], ['**/features/**'], 'Features use storage, not the reverse.'),
]);
