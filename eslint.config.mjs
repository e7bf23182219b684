import jest from 'eslint-plugin-jest';
import perfectionist from 'eslint-plugin-perfectionist';
import reactHooks from 'eslint-plugin-react-hooks';
import unicorn from 'eslint-plugin-unicorn';
import { defineConfig, globalIgnores } from 'eslint/config';
import tsEslint from 'typescript-eslint';

import { hermesConfig } from './scripts/lint/hermesConfig.mjs';
import { layerConfigs } from './scripts/lint/layerConfigs.mjs';

export default defineConfig(
  globalIgnores(['.cache', 'android', 'ios', 'screenshots', 'test-results']),
  tsEslint.configs.strict,
  {
    plugins: { perfectionist, unicorn },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      curly: 'error',
      eqeqeq: 'error',
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'object-shorthand': 'error',
      'perfectionist/sort-exports': 'error',
      'perfectionist/sort-interfaces': 'error',
      'perfectionist/sort-jsx-props': 'error',
      'perfectionist/sort-named-exports': 'error',
      'perfectionist/sort-object-types': 'error',
      'perfectionist/sort-objects': 'error',
      'perfectionist/sort-union-types': [
        'error',
        { groups: ['unknown', 'nullish'] },
      ],
      'prefer-const': 'error',
      'unicorn/catch-error-name': 'error',
      'unicorn/consistent-function-scoping': [
        'error',
        { checkArrowFunctions: false },
      ],
      'unicorn/error-message': 'error',
      'unicorn/no-abusive-eslint-disable': 'error',
      'unicorn/no-typeof-undefined': 'error',
      'unicorn/no-useless-promise-resolve-reject': 'error',
      'unicorn/no-useless-spread': 'error',
      'unicorn/numeric-separators-style': 'error',
      'unicorn/prefer-array-flat-map': 'error',
      'unicorn/prefer-array-some': 'error',
      'unicorn/prefer-number-properties': 'error',
      'unicorn/prefer-optional-catch-binding': 'error',
      'unicorn/prefer-string-replace-all': 'error',
      'unicorn/prefer-string-slice': 'error',
    },
    settings: { perfectionist: { partitionByComment: true, type: 'natural' } },
  },
  {
    extends: [reactHooks.configs.flat.recommended],
    files: ['{dev,src}/**/*.{ts,tsx}'],
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-console': 'error',
    },
  },
  hermesConfig,
  layerConfigs,
  {
    extends: [jest.configs['flat/recommended']],
    files: ['**/__tests__/**/*.{ts,tsx}'],
  },
  {
    // Babel, Jest and Metro load their configuration as CommonJS.
    files: ['*.config.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
