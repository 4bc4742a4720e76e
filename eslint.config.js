const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

// Each folder may import only from those after it.
const layers = ['navigation', 'screens', 'hooks', 'state', 'runtime', 'device', 'storage', 'panel', 'utils'];
const oneWay = layers.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: layers.slice(0, index + 1).map((above) => `./src/${above}`),
}));
const knowNoPanel = {
  target: ['./src/components', './src/pages', './src/styles', './src/constants'],
  from: layers.slice(0, -1).map((layer) => `./src/${layer}`),
};
const shipsWithoutDev = { target: ['./src', './index.ts', './modules'], from: ['./dev', './test'] };

const withoutReact = ['src/panel/**', 'src/storage/**', 'src/runtime/**', 'src/state/**'];
const reactRules = expo
  .flatMap(({ rules = {} }) => Object.keys(rules))
  .filter((name) => name.startsWith('react'));

const noWordsInMessages = {
  selector:
    'CallExpression[callee.name=/^(msg|verbatim)$/] ' +
    'CallExpression[callee.name=/^(t|translate|errorMessage|format(Day|Date|Exact|NearDay|When|Span|Ago))$/]',
  message: 'A Message is translated when drawn, so its values must be Messages too.',
};

// Absent from React Native 0.86's Hermes, and not added by React Native or Expo.
const missingMethods = ['toSorted', 'throwIfAborted', 'toBase64', 'toHex', 'getOrInsert'];
const missingStatics = {
  AbortSignal: ['abort'],
  Array: ['fromAsync'],
  Intl: ['RelativeTimeFormat', 'DurationFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Symbol: ['dispose', 'asyncDispose'],
  Uint8Array: ['fromBase64', 'fromHex'],
};
const missingGlobals = [
  'Atomics',
  'Buffer',
  'CompressionStream',
  'crypto',
  'DecompressionStream',
  'FinalizationRegistry',
  'Iterator',
  'MessageChannel',
  'SharedArrayBuffer',
  'WebAssembly',
];

const message = 'Hermes, the engine on phones, lacks this.';
const hermesLacks = {
  'no-restricted-properties': [
    'error',
    ...missingMethods.map((property) => ({ property, message })),
    ...Object.entries(missingStatics).flatMap(([object, names]) =>
      names.map((property) => ({ object, property, message })),
    ),
  ],
  'no-restricted-globals': ['error', ...missingGlobals.map((name) => ({ name, message }))],
  'no-restricted-syntax': [
    'error',
    {
      selector:
        'MemberExpression[property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]' +
        ' > CallExpression[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]',
      message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
    },
    {
      selector:
        'CallExpression[callee.property.name="add"] > ObjectExpression:nth-child(2) > Property[key.name="signal"]',
      message: "p-queue's signal calls throwIfAborted, which Hermes lacks.",
    },
    {
      selector:
        'MemberExpression[property.name="reason"]:matches([object.name="signal"], [object.property.name="signal"])',
      message: "React Native's AbortSignal keeps no reason.",
    },
    {
      selector: 'ImportDeclaration[source.value="diff"] > ImportSpecifier[imported.name=/Lines$|Patch$/]',
      message: 'On Hermes this takes far too long to split a large text. Use utils/diffByLine.',
    },
    noWordsInMessages,
  ],
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'build', '**/generated', '**/expo-env.d.ts']),
  expo,
  {
    // The type check covers these, and they parse every dependency.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // The React Compiler's checks parse each file again.
    files: [...withoutReact, 'dev/panel/**', 'test/**/*.ts'],
    rules: Object.fromEntries(reactRules.map((name) => [name, 'off'])),
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: typescript.configs.strict.at(-1).rules,
  },
  {
    files: ['src/**', 'modules/**', 'index.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones: [...oneWay, knowNoPanel, shipsWithoutDev] }],
    },
  },
  {
    files: ['{src,modules,dev}/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.*'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      // The type check covers these.
      '@typescript-eslint/no-redeclare': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    // The pages run in a web view.
    files: ['src/**', 'index.ts'],
    ignores: ['**/*.test.*', 'src/pages/**'],
    rules: hermesLacks,
  },
  {
    files: withoutReact,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|@expo|@react-)' }] }],
    },
  },
  {
    files: ['**/*.js', '**/*.mjs', '*.config.ts', 'test/**', '**/*.test.*'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright reads a fixture's needs from its first parameter, even when there are none.
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
