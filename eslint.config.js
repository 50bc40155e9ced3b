const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEVELOPMENT_CODE = {
  regex: '(^|/)(dev|e2e)/|^@tests/',
  message: 'Shipped code must not import development or test code.',
};
const GLUESTACK = { regex: '^@gluestack', message: 'Import gluestack only in components/ui.' };
const REACT = {
  regex: '^react($|-native$)|^@/(features|components|providers|navigation)/',
  message: 'api/, domain/ and offline/ must not depend on the user interface.',
};
const REQUEST_MODULES = {
  regex: '^axios$|^@/api/(?!types$|ApiError$)',
  message: 'Screens and components reach the server through hooks.',
};
const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_CODE, ...patterns] }],
});
const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'crypto', property: 'randomUUID' },
  { property: 'toSorted' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement this.' }));

module.exports = defineConfig([
  { ignores: ['dist', 'server', '.expo', 'test-results', 'src/api/generated'] },
  expoConfig,
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      ...restrictImports(GLUESTACK),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=/^\\s+$/]',
          message: 'A string outside <Text> crashes on a phone.',
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowTypedFunctionExpressions: true },
      ],
    },
  },
  { files: ['src/components/ui/**'], rules: restrictImports() },
  { files: ['src/{api,domain,offline}/**'], rules: restrictImports(GLUESTACK, REACT) },
  {
    files: ['src/features/*/{screens,components}/**'],
    rules: restrictImports(GLUESTACK, REQUEST_MODULES),
  },
  // A Playwright fixture must destructure its first argument, and its `use` is not a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
