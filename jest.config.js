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
  resolver: '<rootDir>/test/support/nodeResolver.js',
  testMatch: ['<rootDir>/**/*.test.ts'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/adapters/'],
  transform: { '\\.m?[jt]sx?$': '@swc/jest' },
  // d3-array exports only an ES module.
  transformIgnorePatterns: ['/node_modules/(?!d3-array/)'],
  setupFiles: ['<rootDir>/test/support/configureProperties.ts'],
  // Reading a global is slow in Jest's sandbox, and Drizzle reads these for every query fragment.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  moduleNameMapper,
};

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Packages that ship untranspiled code for React Native. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@sentry',
  '@shopify',
  'd3-array',
  'lucide-react-native',
  'sonner-native',
];

function createPhoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  // Metro implements import() itself. Jest needs it compiled to require().
  const scriptTransform = [
    transformer,
    { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    ...preset,
    displayName: platform,
    testEnvironment: '<rootDir>/test/support/phoneEnvironment.js',
    resolver: '<rootDir>/test/support/phoneResolver.js',
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: scriptTransform,
      '\\.mjs$': scriptTransform,
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhoneTests.js'],
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 120_000,
  // Jest gives a worker 500 ms to exit, and the system can take longer to free a larger one.
  workerIdleMemoryLimit: '700MB',
};
