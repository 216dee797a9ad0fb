const { compilerOptions } = require('./tsconfig.json');

process.env.TZ = 'Europe/London';

/** Resolves the import prefixes of tsconfig.json. No module is replaced. */
const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([prefix, [directory]]) => [
    `^${prefix.replace('*', '(.*)')}$`,
    directory.replace('.', '<rootDir>').replace('*', '$1'),
  ]),
);

// *.test.ts runs in plain Node. *.test.tsx and the adapters run under both phone presets.
const nodeProject = {
  displayName: 'node',
  testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
  transform: { '\\.[jt]sx?$': '@swc/jest' },
  setupFiles: ['<rootDir>/test/support/configureProperties.ts'],
  moduleNameMapper,
};

module.exports = {
  projects: [nodeProject],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
