import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'app/test/**'];
const SHIPPED = ['core', 'server', 'web', 'app'];

/** A workspace imports itself and core, and nothing shipped imports dev/ or test/. */
function boundary(workspace) {
  const others = [...SHIPPED, 'dev', 'dev-app', 'test', 'bench']
    .filter((name) => name !== workspace && name !== 'core')
    .join('|');
  const patterns = [
    { regex: `^(@handfast/|(\\.\\./)+)(${others})(/|$)`, message: 'Import only this workspace and core.' },
  ];
  if (workspace === 'core')
    patterns.push({ regex: '^(node:|p?react|expo|drizzle|pg$)', message: 'core is pure: hand it in.' });
  return {
    files: [`${workspace}/src/**`, `${workspace}/index.tsx`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist/', 'server/dist-*/', '**/.expo/', 'dev/.data/', 'test-results/'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'app/tsconfig.json' })],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['{app,web,dev/app}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  SHIPPED.map(boundary),
  {
    files: SHIPPED.map((workspace) => `${workspace}/src/**`),
    ignores: [...TESTS, 'server/src/settings.ts'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only the settings module reads it.' },
      ],
    },
  },
  {
    files: ['server/src/**'],
    ignores: [...TESTS, 'server/src/agreements/event-log.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(insert|update|delete)$/][arguments.0.name="events"]',
          message: 'Only the event log writes events.',
        },
      ],
    },
  },
);
