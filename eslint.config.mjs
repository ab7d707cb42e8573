import eslint from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'crypto', property: 'getRandomValues' },
  { object: 'Object', property: 'groupBy' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

export default tseslint.config(
  { ignores: ['build', '**/.venv', '**/*.generated.ts', 'services/api/var', 'e2e/test-results'] },
  eslint.configs.recommended,
  tseslint.configs.recommended,
  prettier,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      ...reactHooks.configs.recommended.rules,
      eqeqeq: 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'TextDecoder', 'document', 'window', 'localStorage'],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons/<name>.',
        },
        { name: 'zod', message: 'Import zod/mini, which is smaller.' },
        { name: 'date-fns', message: 'Import each function from date-fns/<name>.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='notation']",
          message: 'Hermes on iOS has no compact notation.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.js', '**/*.cjs'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['services/api/**/static/**/*.js'], languageOptions: { globals: globals.browser } },
);
