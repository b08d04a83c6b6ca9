const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** Imports go one way: screens → components → hooks → lib, and platform → lib. */
const IMPORT_ZONES = [
  { target: 'src', from: ['dev', 'test'] },
  { target: 'index.ts', from: ['dev', 'test'] },
  { target: 'src/!(platform)/**', from: ['src/platform', 'modules'] },
  { target: 'src/*.tsx', from: ['src/platform', 'modules'] },
  { target: 'dev', from: ['src/platform', 'modules'] },
  { target: 'src/components', from: ['src/screens'] },
  { target: 'src/hooks', from: ['src/screens', 'src/components'] },
  { target: 'src/lib', from: ['src/screens', 'src/components', 'src/hooks', 'src/constants'] },
  { target: 'src/platform', from: ['src/screens', 'src/components', 'src/hooks'] },
];

module.exports = defineConfig([
  { ignores: ['android', 'dist', '**/.expo'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/no-named-as-default-member': 'off',
      curly: ['error', 'multi-line'],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { projectService: true, tsconfigRootDir: __dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-nodejs-modules': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'document', 'window'],
      'no-restricted-properties': ['error', { object: 'Platform', property: 'OS' }],
    },
  },
  {
    files: ['src/lib/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['zustand'],
          patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', 'expo/*', '@expo/*'],
        },
      ],
    },
  },
]);
