import js from '@eslint/js';
import {defineConfig, globalIgnores} from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const developmentCode = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'src/ must not import development code.',
};
const routes = {
  group: ['**/*[rR]outes.ts'],
  message: 'Only app.ts imports routes.',
};
const processorsAndHttp = {
  group: ['fastify', '**/processorRegistry.ts'],
  message: 'Query modules contain SQL only.',
};

function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

export default defineConfig(
  globalIgnores(['build', 'dist', '**/generated*']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true},
      ],
    },
  },
  {files: ['admin/src/**'], extends: [reactHooks.configs.flat.recommended]},
  restrictImports(['src/**', 'admin/src/**'], [developmentCode]),
  restrictImports(['src/*/**'], [developmentCode, routes]),
  restrictImports(
    ['src/**/*[qQ]ueries.ts'],
    [developmentCode, routes, processorsAndHttp],
  ),
);
