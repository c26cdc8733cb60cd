import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

/** Imports run one way: `files` may not import anything that matches `groups`. */
const layer = (files, groups) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [{ group: groups, message: 'Imports run one way; see docs/architecture.md.' }] },
    ],
  },
})

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'playwright-report/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  { files: ['mobile/**/*.{ts,tsx}', 'admin/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  // Metro, Babel and Jest load their configuration as CommonJS, and Metro finds assets by `require`.
  { files: ['mobile/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['mobile/**/*.js'], languageOptions: { globals: globals.jest } },

  layer(
    ['server/src/{gate,services}/**'],
    ['**/api/**', '**/tasks/**', '**/adapters/**', '**/demo/**', 'fastify'],
  ),
  layer(['server/src/{api,tasks}/**'], ['**/adapters/**', '**/demo/**']),
  layer(['mobile/src/**', 'admin/src/{lib,services}/**'], ['**/components/**', '**/navigation/**']),
  layer(['{mobile,admin/src}/components/ui/**'], ['**/layout/**', '**/features/**']),
  layer(['{mobile,admin/src}/components/layout/**'], ['**/features/**']),
  layer(['{mobile,admin/src}/components/features/**'], ['**/features/**', '../*']),
)
