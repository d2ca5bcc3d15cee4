import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import typescript from 'typescript-eslint';

const NOT_FEATURES = ['platform', 'cli', 'demo', 'migrations'];
const foldersIn = (path) =>
  readdirSync(`${import.meta.dirname}/${path}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
const features = foldersIn('server/src')
  .filter((name) => !NOT_FEATURES.includes(name))
  .join('|');

const forbidImports = (files, ...patterns) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: patterns.map(([regex, message, importNames]) => ({
          regex,
          message,
          ...(importNames && { importNames }),
        })),
      },
    ],
  },
});
const noClient = ['(^|/)client(/|$)', 'The server and the client share only the contract.'];
const noServer = ['(^@muster|\\.\\.)/server(/|$)', 'The server and the client share only the contract.'];
const byIndex = [`\\.\\./(${features})/`, "Reach another feature through that feature's index."];

const noReact = ['^(react$|@/(components|hooks)/)', 'Services know nothing of React.'];
const noComponents = ['^@/components/', 'Hooks know no components.'];
const useHook = 'Components draw. Fetch and change data in a hook under hooks/<feature>/.';
const noData = ['^@tanstack/|^@/services/(http/request|offline/cache)$|^@/hooks/useApiQuery$', useHook];
const noApi = ['^@/services/api$', useHook, ['api']];

/** The client's folders, lowest first. Each imports only those before it, so there is no cycle between them. */
const CLIENT_LAYERS = {
  services:
    'storage http session api offline realtime files push directory notifications groups sites calls workCredentials ' +
    'chat tasks publishing forms hubs announcements siteDevices lifecycle',
  hooks:
    'files directory mentions notifications groups sites calls security workCredentials onboarding credentials ' +
    'siteDevices chat tasks publishing forms hubs announcements settings admin shell',
  components:
    'ui shell files directory mentions notifications groups sites calls security workCredentials onboarding credentials ' +
    'siteDevices tasks publishing chat forms hubs announcements settings admin',
};
const layerZones = Object.entries(CLIENT_LAYERS).flatMap(([kind, order]) => {
  const listed = order.split(' ');
  // A folder that is not listed yet counts as the highest.
  const folders = [...new Set([...listed, ...foldersIn(`client/${kind}`)])].map((name) => `client/${kind}/${name}`);
  const message = 'That folder is a higher layer: see CLIENT_LAYERS in eslint.config.js.';
  return folders.slice(0, -1).map((target, at) => ({ target, from: folders.slice(at + 1), message }));
});

const forbidSyntax = (files, selector, message) => ({
  files: [files],
  rules: { 'no-restricted-syntax': ['error', { selector, message }] },
});
const ZOD_IMPORT = "ImportDeclaration[source.value='zod'][importKind='value']";

export default defineConfig(
  globalIgnores([
    'dist',
    'contract/dist',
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
    files: ['client/*.js', 'client/plugins/**', 'client/tests/**'],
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
  // The web client's first download has only those parts of zod that esbuild sees the contract use.
  forbidSyntax('contract/src/**', `${ZOD_IMPORT} > ImportSpecifier`, "Write import * as z from 'zod'."),
  forbidSyntax('client/**', ZOD_IMPORT, 'Declare schemas in the contract.'),
  forbidImports(['contract/src/**'], noClient, noServer),
  forbidImports(['server/src/**'], noClient, byIndex),
  forbidImports(['server/src/platform/**'], noClient, [`\\.\\./(${features})(/|$)`, 'The platform knows no feature.']),
  forbidImports(['client/{app,components}/**'], noServer, noData, noApi),
  // The root provides the cache to every hook.
  forbidImports(['client/app/_layout.tsx'], noServer),
  forbidImports(['client/hooks/**'], noServer, noComponents),
  forbidImports(['client/hooks/*.ts'], noServer, noComponents, [
    '^(@/hooks|\\.)/\\w+/',
    'Shared hooks know no feature.',
  ]),
  forbidImports(['client/services/**'], noServer, noReact),
  forbidImports(['client/{stores,theme,utils}/**'], noServer, [
    '^@/(components|hooks|services/(?!storage/))',
    'These lie beneath everything but storage.',
  ]),
  {
    files: ['client/{components,hooks,services}/**'],
    settings: { 'import/resolver': { typescript: { project: 'client/tsconfig.json' } } },
    rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layerZones }] },
  },
);
