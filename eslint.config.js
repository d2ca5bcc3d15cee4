import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import typescript from 'typescript-eslint';

const NOT_FEATURES = ['platform', 'cli', 'demo', 'migrations'];
const features = readdirSync(`${import.meta.dirname}/server/src`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory() && !NOT_FEATURES.includes(entry.name))
  .map((entry) => entry.name)
  .join('|');

const forbidImports = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: patterns.map(([regex, message]) => ({ regex, message })) }] },
});
const noClient = ['(^|/)client(/|$)', 'The server and the client share only the contract.'];
const noServer = ['(^@muster|\\.\\.)/server(/|$)', 'The server and the client share only the contract.'];
const byIndex = [`\\.\\./(${features})/`, "Reach another feature through that feature's index."];

export default defineConfig(
  globalIgnores([
    'dist',
    'data',
    'demo-data',
    'client/{dist,ios,android,.expo,expo-env.d.ts}',
    'e2e/output',
    'bench/data',
  ]),
  {
    ignores: ['client/**'],
    extends: [typescript.configs.recommended],
    plugins: { import: importPlugin },
    languageOptions: { globals: globals.node },
  },
  { files: ['client/**/*.{js,ts,tsx}'], extends: [expo] },
  {
    files: ['client/*.js', 'client/tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
    },
    rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] },
  },
  // The compiler checks these, and far faster.
  {
    files: ['client/**'],
    rules: Object.fromEntries(
      ['no-unresolved', 'named', 'namespace', 'default', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  { files: ['{contract,server}/src/**'], rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] } },
  forbidImports(['contract/src/**'], noClient, noServer),
  forbidImports(['server/src/**'], noClient, byIndex),
  forbidImports(['server/src/platform/**'], noClient, [`\\.\\./(${features})(/|$)`, 'The platform knows no feature.']),
  forbidImports(['client/{app,components,hooks,stores,theme,utils}/**'], noServer),
  forbidImports(['client/services/**'], noServer, [
    '^(react$|@/(components|hooks)/)',
    'Services know nothing of React.',
  ]),
);
