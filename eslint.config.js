import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { oneWayImports } from './scripts/eslint/oneWayImports.js';

const TESTS = ['**/*.test.{ts,tsx}', 'mobile/testing/**'];

const importsOnly = (allowed, message) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [{ regex: `^(?!\\.|(${allowed.join('|')})(/|$))`, message }] },
  ],
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'data/', 'demo-data/', 'mobile/android/', 'mobile/ios/']),
  js.configs.recommended,
  {
    plugins: { jobcard: { rules: { 'one-way-imports': oneWayImports } } },
    rules: { 'jobcard/one-way-imports': 'error', eqeqeq: ['error', 'smart'] },
  },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['mobile/**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro bundles fonts and images through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
  },
  {
    // Only the rules that need types pay for them, and only on source.
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/*.config.ts', 'bench/peers/**'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{mobile,web}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TESTS,
    rules: importsOnly(['yup', 'libphonenumber-js'], 'The rules run everywhere, so they take no platform.'),
  },
  {
    files: ['mobile/services/engine/**/*.ts'],
    ignores: TESTS,
    rules: importsOnly(
      ['@jobcard/domain', 'async-mutex', 'axios', 'crc-32', 'fflate', 'reselect', 'yup'],
      'The engine also runs under Node, so it takes the platform through its ports.',
    ),
  },
);
