import eslint from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const reactConfigs = expoConfig.filter((config) => config.plugins?.react || config.plugins?.['react-hooks']);

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '.data/', '**/test-results/', 'dev/app/public/']),
  eslint.configs.recommended,
  typescriptEslint.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['{apps/mobile,dev/app}/**/*.{js,ts,tsx}'],
    extends: reactConfigs,
    // Metro loads assets through require(), and Expo's config files are CommonJS.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '(^|/)dev/|^@formcoach/athlete', message: 'Only a dev entry imports dev/.' }] },
      ],
    },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
);
