import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE = ['{app,core,data,server}/src/**/*.{ts,tsx}'];
const TESTS = ['**/__tests__/**', '{app,server}/test/**', 'e2e/**', 'bench/**'];

// Imports run down this list only. The last three may be used from any layer.
const APP_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'api'];
const APP_SHARED = ['theme', 'i18n', 'utils'];

const appZones = [...APP_LAYERS, ...APP_SHARED].flatMap((layer, depth) =>
  APP_LAYERS.slice(0, depth).map((above) => ({
    target: `app/src/${layer}`,
    from: `app/src/${above}`,
    // The route table holds types alone.
    except: above === 'navigation' ? ['routes.ts'] : [],
  })),
);

const workspaceZones = [
  { target: 'app', from: 'server' },
  { target: 'server', from: 'app' },
  { target: 'data', from: ['app', 'server'] },
  { target: 'core', from: ['app', 'server', 'data'] },
];

// The type check allows these, and so do Node and browsers.
const NOT_IN_HERMES = [
  { property: 'toSorted' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((name) => ({ ...name, message: "The phone's engine, Hermes, lacks it." }));

const forbidImports = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    'test-results/',
    'e2e/storedFormats/fixtures/',
  ]),
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: ['error', 'smart'] } },
  { files: ['app/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: SOURCE,
    ignores: TESTS,
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...appZones, ...workspaceZones] },
      ],
    },
  },
  {
    files: ['{app,core,data}/src/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...NOT_IN_HERMES] },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: forbidImports(['node:*', 'react*', 'expo*'], 'core runs on the phone and the server.'),
  },
  {
    files: ['app/src/{services,api}/**'],
    ignores: TESTS,
    rules: forbidImports(['react', 'zustand'], 'Services and API modules hold no React.'),
  },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['app/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
