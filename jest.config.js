const { readdirSync } = require('node:fs');
const { join, parse } = require('node:path');

const SUPPORT = '<rootDir>/test/phone/support';

/** Each file there stands in for the package of its name. */
const standIns = Object.fromEntries(
  readdirSync(join(module.path, 'test/phone/native')).map((file) => [
    `^${parse(file).name}$`,
    `<rootDir>/test/phone/native/${file}`,
  ]),
);

const needBabel = [
  '@?react-nat',
  '@?expo',
  '@react-navigation',
  '@formatjs',
  '@noble',
  '@shopify',
  'kysely',
  'uuid',
];

// Metro takes care of these two, and the preset doesn't.
const plugins = [
  '@babel/plugin-transform-class-static-block',
  '@babel/plugin-transform-dynamic-import',
];

function project(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [sources, [, babel]] = Object.entries(transform).find(([, use]) => use[0] === 'babel-jest');
  return {
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    testEnvironment: `${SUPPORT}/environment.mjs`,
    setupFilesAfterEnv: [`${SUPPORT}/hermes.ts`, `${SUPPORT}/setup.ts`],
    transform: {
      [sources]: ['babel-jest', { ...babel, plugins }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${needBabel.join('|')})`],
    moduleNameMapper: { '\\.svg$': `${SUPPORT}/picture.ts`, ...standIns },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: `${SUPPORT}/start-server.mjs`,
  globalTeardown: `${SUPPORT}/stop-server.mjs`,
  maxWorkers: 2,
  // With a cold cache, the first test of a file also waits for Babel to compile the screens.
  testTimeout: 600_000,
};
