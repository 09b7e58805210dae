const reactNativeConfig = require('@react-native/eslint-config/flat');

const TOOLING_IMPORTS = {
  regex: '^(\\.\\.?/)+(dev|test|bench)/',
  message: 'Production code must not import dev/, test/ or bench/.',
};
const SERVER_IMPORTS = {
  regex: '^(\\.\\.?/)+server/|^@frondlet/server',
  message: 'Only dev/, test/ and bench/ may import server/.',
};
const APP_IMPORTS = {
  regex: '^(\\.\\./)+src/',
  message: 'core/ and server/ must not import src/.',
};
const RELATIVE_CORE_IMPORTS = {
  regex: '^(\\.\\.?/)+core/',
  message: 'Import core as @frondlet/core/<area>.',
};
const FEATURE_IMPORTS = {
  regex: '^(\\.\\./)+features/',
  message: 'src/shared/ must not import src/features/.',
};
const UI_IMPORTS = {
  regex: '^(\\.\\./)+(app|features|shared)/',
  message: 'A service must not import a screen, component or hook.',
};
const SERVICE_IMPORTS = {
  regex: '^(\\.\\./)+services/|^axios$',
  allowTypeImports: true,
  message: 'Screens and components call services through a hook.',
};
const IO_IMPORTS = {
  regex: '^(node:|react|axios$|pg$)',
  message: 'core/ performs no I/O and has no UI.',
};
const APP_RESTRICTIONS = [
  TOOLING_IMPORTS,
  SERVER_IMPORTS,
  RELATIVE_CORE_IMPORTS,
];

function restrictImports(files, patterns, ignores = []) {
  return {
    files,
    ignores,
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = [
  {ignores: ['android/', 'ios/', '**/dist/', '.dev/', 'test-results/']},
  ...reactNativeConfig,
  {
    // Component detection is slow, and a .ts file has no JSX.
    files: ['**/*.ts'],
    rules: {
      'react/no-did-mount-set-state': 'off',
      'react/no-did-update-set-state': 'off',
      'react/no-string-refs': 'off',
      'react/no-unstable-nested-components': 'off',
      'react-native/no-inline-styles': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-void': ['error', {allowAsStatement: true}],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        {allowExpressions: true},
      ],
    },
  },
  restrictImports(['src/**', 'App.tsx', 'index.*'], APP_RESTRICTIONS),
  restrictImports(['src/shared/**'], [...APP_RESTRICTIONS, FEATURE_IMPORTS]),
  restrictImports(
    ['src/services/**'],
    [...APP_RESTRICTIONS, UI_IMPORTS],
    ['src/services/device/**/*.tsx'],
  ),
  restrictImports(
    ['src/features/*/screens/**', 'src/features/*/components/**'],
    [...APP_RESTRICTIONS, SERVICE_IMPORTS],
  ),
  restrictImports(
    ['server/**'],
    [TOOLING_IMPORTS, APP_IMPORTS, RELATIVE_CORE_IMPORTS],
  ),
  restrictImports(
    ['core/**'],
    [TOOLING_IMPORTS, APP_IMPORTS, SERVER_IMPORTS, IO_IMPORTS],
  ),
];
