const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only the layers before it. */
const LAYERS = ['domain', 'content', 'infrastructure', 'application', 'features'];

/** A feature imports only the features before it, so no two features import each other. */
const FEATURES = [
  'legal',
  'paywall',
  'support',
  'lock',
  'mood',
  'editor',
  'journal',
  'calendar',
  'reminder',
  'anniversary',
  'voice',
  'memorial',
  'journey',
  'summary',
  'programs',
  'widget',
  'backup',
  'prompt-filter',
  'past-memory',
  'erase',
  'onboarding',
  'settings',
  'today',
  'navigation',
];

const PRODUCTION_PATTERNS = [
  { regex: '^(@|\\./)(dev|test)/', message: 'Production code does not import dev/ or test/.' },
  { regex: '^\\.\\./', message: 'Import another directory through "@/".' },
];
const PURE_CODE_PATTERN = {
  regex: '^(react|expo|@react|@/shared/)',
  message: 'domain/ and content/ use neither React nor I/O.',
};

function createLayerPattern(layers) {
  return {
    regex: `^@/(${layers.join('|')})/`,
    message: `Imports point one way: ${[...LAYERS].reverse().join(' > ')}. shared/ imports none.`,
  };
}

function restrictImports(files, patterns) {
  const nativeOverlays = {
    name: 'react-native',
    importNames: ['Alert', 'Modal'],
    message: 'Native overlays render above the lock screen. Use Sheet, Dialog or useOverlay.',
  };
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [nativeOverlays], patterns: [...PRODUCTION_PATTERNS, ...patterns] },
      ],
    },
  };
}

function restrictLayerImports(layer, patterns = []) {
  const laterLayers = LAYERS.slice(LAYERS.indexOf(layer) + 1);
  return restrictImports([`src/${layer}/**`], [createLayerPattern(laterLayers), ...patterns]);
}

function restrictFeatureImports(feature) {
  if (!FEATURES.includes(feature)) throw new Error(`FEATURES must list src/features/${feature}`);
  const allowedFeatures = FEATURES.slice(0, FEATURES.indexOf(feature) + 1);
  return restrictImports(
    [`src/features/${feature}/**`],
    [
      {
        regex: `^@/features/(?!(${allowedFeatures.join('|')})/)`,
        message: `"${feature}" imports only the features before it in FEATURES.`,
      },
      { regex: `^@/features/(?!${feature}/).*-screen$`, message: 'Only app/ imports a screen.' },
    ],
  );
}

module.exports = defineConfig([
  { ignores: ['build/', 'android/', 'ios/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // tsc reports these, and each rule parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**', 'e2e/**', '**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      // Device logs are readable outside the app, and an error can quote journal content.
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'crypto'],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map(
          (property) => ({ object: 'Intl', property, message: 'Hermes lacks this API.' }),
        ),
        ...['formatRange', 'toSorted'].map((property) => ({
          property,
          message: 'Hermes lacks this API.',
        })),
      ],
    },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: ['**/*.test.*', 'src/infrastructure/platform/device-clock.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], CallExpression[callee.name="dayjs"][arguments.length=0], MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
          message: 'Read the time from Clock.',
        },
      ],
    },
  },
  restrictImports(['index.ts', 'app/**'], []),
  restrictImports(['src/shared/**'], [createLayerPattern(LAYERS)]),
  restrictLayerImports('domain', [PURE_CODE_PATTERN]),
  restrictLayerImports('content', [PURE_CODE_PATTERN]),
  restrictLayerImports('infrastructure'),
  restrictLayerImports('application'),
  ...readdirSync('src/features').map(restrictFeatureImports),
]);
