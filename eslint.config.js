import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { readFileSync } from 'node:fs';

// Read as text, so that editors on a Node that cannot run TypeScript can still lint.
const areaList = /AREAS = \[([^\]]+)\]/.exec(
  readFileSync(new URL('domain/src/core/route.ts', import.meta.url), 'utf8'),
)[1];
const AREAS = areaList.match(/\w+/g);

const ban = (regex, message, allowTypeImports = false) => ({ regex, message, allowTypeImports });
const imports = (...patterns) => ({ '@typescript-eslint/no-restricted-imports': ['error', { patterns }] });
const absent = (object, names, message) =>
  names.split(' ').map((property) => ({ object, property, message }));

const notTheServer = ban(
  '^@vitrine/server|/server/src/',
  'The app and the server share only @vitrine/domain.',
);
const notTheApp = ban('^@vitrine/app|/app/src/', 'The app and the server share only @vitrine/domain.');
const noDeviceIo = ban(
  '^(axios|socket\\.io-client|idb-keyval|expo-secure-store|expo-file-system|@react-native-async-storage)',
  'Only services touch the network and device storage.',
);
const appLayers = (...layers) =>
  ban(
    `^(@/|(\\.\\./)+)(${layers.join('|')})/`,
    'Calls go one way: screens, components, hooks, services.',
    true,
  );
const noLocal = ban('^#local/|/local/', 'Stand-ins are loaded in local mode only.');
const onlyPublic = ban(
  `(^#features|/features)/\\w+/(?!public\\.ts$)|^(\\.\\./)+(${AREAS.join('|')})/`,
  'Import another area as #features/<area>/public.ts.',
);

const SQL_FILES = ['**/*repository.ts', '**/*_sql.ts'];
const noSql = [
  'CallExpression[callee.property.name=/^(selectFrom|insertInto|updateTable|deleteFrom|mergeInto)$/]',
  'TaggedTemplateExpression[tag.name="sql"]',
].map((selector) => ({ selector, message: 'Only repositories write SQL.' }));
const noWallClock = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.object.name="Date"][callee.property.name="now"]',
].map((selector) => ({ selector, message: 'Read the time from ctx.clock.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'app/ios/', 'app/android/', 'test-results/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{app,domain,server}/src/**/*.{ts,tsx}', 'scripts/**/*.ts', '{bench,drill}/**/*.ts'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: `${import.meta.dirname}/app/tsconfig.json` }),
      ],
    },
    rules: {
      'import-x/no-cycle': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['scripts/**'],
    rules: imports(ban('/(bench|drill)/', 'Benchmarks and the drill build on scripts, never the reverse.')),
  },
  { files: ['domain/src/**'], rules: imports(ban('^(?!zod$|\\.\\.?/)', 'The domain imports only zod.')) },

  {
    files: ['server/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { ...imports(notTheApp, onlyPublic), '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['server/src/{platform,adapters}/**'],
    rules: imports(notTheApp, noLocal, ban('^#features/|/features/', 'The platform knows no area.')),
  },
  AREAS.map((area, index) => ({
    files: [`server/src/features/${area}/**`],
    rules: imports(
      notTheApp,
      noLocal,
      onlyPublic,
      ban(
        `(^#features|\\.\\.)/(${[...AREAS.slice(index + 1), '$'].join('|')})/`,
        'An area calls only lower areas. Use a hook.',
      ),
    ),
  })),
  {
    files: ['server/src/features/**'],
    rules: { 'no-restricted-syntax': ['error', ...noWallClock, ...noSql] },
  },
  {
    files: SQL_FILES.map((pattern) => `server/src/features/${pattern}`),
    rules: { 'no-restricted-syntax': ['error', ...noWallClock] },
  },

  {
    files: ['app/src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...imports(notTheServer, noDeviceIo),
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
        {
          selector: 'ImportSpecifier[imported.name=/^(PALETTES|KIND_COLORS)$/]',
          message: 'Colours follow the scheme. Take them from useTheme or createStyles.',
        },
      ],
    },
  },
  {
    files: ['{app,domain}/src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...absent(
          'Intl',
          'RelativeTimeFormat PluralRules ListFormat DisplayNames Segmenter Locale',
          'Hermes lacks it.',
        ),
        ...absent(
          'z',
          'locales compile withParser serialize deserialize fromJSONSchema',
          'metro.config.js leaves it out.',
        ),
      ],
    },
  },
  { files: ['app/src/theme/**'], rules: { 'no-restricted-syntax': 'off' } },
  { files: ['app/src/app/*/**'], rules: imports(notTheServer, noDeviceIo, appLayers('services')) },
  {
    files: ['app/src/components/**'],
    rules: imports(notTheServer, noDeviceIo, appLayers('app', 'services')),
  },
  { files: ['app/src/hooks/**'], rules: imports(notTheServer, noDeviceIo, appLayers('app', 'components')) },
  { files: ['app/src/services/**'], rules: imports(notTheServer, appLayers('app', 'components', 'hooks')) },

  { files: ['app/*.js', 'app/test/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
