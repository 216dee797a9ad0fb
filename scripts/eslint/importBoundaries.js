const { readdirSync } = require('node:fs');
const path = require('node:path');

const { TEST_FILES } = require('./testFiles');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

const LAYERS_BELOW_HOOKS = ['ui', 'use-cases', 'database', 'services', 'generated'];

/** The directories of `src/` that each directory may import, in addition to `domain` and `theme`. */
const ALLOWED_LAYERS = {
  'src/domain': [],
  'src/theme': [],
  'src/services': ['services'],
  'src/database': ['database', 'services'],
  'src/adapters': ['adapters', 'services'],
  'src/ui': ['ui', 'services'],
  'src/use-cases': ['use-cases', 'database', 'services'],
  'src/hooks': ['hooks', ...LAYERS_BELOW_HOOKS],
  'src/components': ['components', 'hooks', ...LAYERS_BELOW_HOOKS],
  'src/features': ['features', 'components', 'hooks', ...LAYERS_BELOW_HOOKS],
  'src/shell': ['shell', 'features', 'components', 'hooks', ...LAYERS_BELOW_HOOKS],
  webview: [],
  'share-page': [],
};

const layerZones = Object.entries(ALLOWED_LAYERS).map(([target, layers]) => ({
  target,
  from: 'src',
  except: ['domain', 'theme', ...layers],
}));

const featureNames = readdirSync(path.join(ROOT_DIRECTORY, 'src/features'));
const featureZones = featureNames.map((featureName) => ({
  target: `src/features/${featureName}`,
  from: 'src/features',
  except: [featureName, ...featureNames.map((name) => `${name}/index.ts`)],
  message: 'Import another feature through its index.ts.',
}));

const featureLayerZones = featureNames.flatMap((featureName) => {
  const from = `src/features/${featureName}`;
  const message = 'Within a feature, imports go from the root to components/ to hooks/.';
  return [
    { target: `${from}/components`, from, except: ['components', 'hooks'], message },
    { target: `${from}/hooks`, from, except: ['hooks'], message },
  ];
});

const themeZone = { target: 'src/theme', from: 'src/domain' };

const schemaZone = {
  target: ['src/shell', 'src/features', 'src/components', 'src/hooks'],
  from: 'src/database/schema',
  message: 'Declare the tables beside the read, with defineQuery.',
};

const topLevelZones = [
  { target: 'src', from: ['dev', 'test', 'bench', 'scripts', 'webview', 'share-page'] },
  { target: ['webview', 'share-page'], from: ['dev', 'test', 'bench', 'scripts'] },
  { target: ['share-page', 'webview/renderer'], from: 'webview', except: ['renderer'] },
  ...['editor', 'preview', 'document-reader'].map((pageName) => ({
    target: `webview/${pageName}`,
    from: 'webview',
    except: ['renderer', pageName],
  })),
];

exports.importBoundaryConfigs = [
  {
    files: ['{src,webview,share-page}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: ROOT_DIRECTORY,
          zones: [
            ...layerZones,
            ...featureZones,
            ...featureLayerZones,
            themeZone,
            schemaZone,
            ...topLevelZones,
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,theme,database,use-cases}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo)($|[-/])|^@(expo|react-native|tanstack|shopify)|^node:',
              message: 'This layer must not depend on React, Expo or Node.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{hooks,components,features,shell}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^react-native(-gesture-handler)?$',
              importNamePattern: '^(Pressable|Touchable\\w+|\\w*Button|Switch|TextInput)$',
              allowTypeImports: true,
              message: 'Use a control from src/ui, whose type requires a label.',
            },
          ],
        },
      ],
    },
  },
];
