import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const untyped = ['**/*.{js,cjs}', '**/*.test.{ts,tsx}', '**/*.spec.ts'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'app/ios', 'app/android', '.cache', 'data', 'test-results']),
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['app/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['server/src/**'],
    ignores: ['server/src/features/clips/lifecycle.ts', '**/*.test.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          "CallExpression[callee.property.name=/^(insert|update|delete)$/][arguments.0.name='clips']",
          'TemplateElement[value.raw=/(insert into|update|delete from) clips\\b/i]',
          "TemplateLiteral[expressions.0.name='clips'][quasis.0.value.raw=/(insert into|update|delete from) $/i]",
        ].map((selector) => ({ selector, message: 'Only clips/lifecycle.ts writes the clips table.' })),
      ],
    },
  },
  {
    files: untyped,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
