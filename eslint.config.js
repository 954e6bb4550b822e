const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const appLayers = ['app', 'components', 'hooks', 'lib', 'domain'];
const neverShipped = ['dev', 'test', 'bench', 'scripts'];
const zone = (target, from) => ({ target: `./${target}`, from: from.map((name) => `./${name}`) });

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '**/.expo', '**/public', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    // TypeScript already checks these, and they parse all of node_modules to do it.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // The peers are installed only when the benchmark runs.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
  {
    files: ['dev/*.ts', '{scripts,test,bench}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['index.ts', '{app,components,hooks,lib,domain,constants,server}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...appLayers.map((layer, depth) =>
              zone(layer, [...appLayers.slice(0, depth), 'server', ...neverShipped]),
            ),
            zone('server', ['app', 'components', 'hooks', 'lib', ...neverShipped]),
            zone('constants', neverShipped),
            zone('index.ts', neverShipped),
          ],
        },
      ],
    },
  },
]);
