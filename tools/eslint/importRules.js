const { readdirSync } = require('node:fs');
const path = require('node:path');

const featureNames = readdirSync(path.join(__dirname, '../../src/features'));

const featureImports = [
  'routes.ts',
  'activeWorkout',
  'components',
  'queries',
  'serialization',
  'ui',
  'i18n',
  'services',
];

/** What each directory of src/ may import besides itself and `domain`. */
const allowedImportsByLayer = {
  navigation: ['features', ...featureImports],
  ...Object.fromEntries(featureNames.map((name) => [`features/${name}`, featureImports])),
  activeWorkout: ['routes.ts', 'queries', 'database', 'services'],
  components: ['queries', 'ui', 'i18n'],
  queries: ['database', 'services'],
  ui: ['i18n'],
  database: ['services'],
  device: ['services'],
  serialization: [],
  services: [],
  i18n: [],
  domain: [],
};

exports.layerRules = {
  'import/no-restricted-paths': [
    'error',
    {
      zones: [
        ...Object.entries(allowedImportsByLayer).map(([layer, allowedImports]) => ({
          target: `./src/${layer}`,
          from: './src',
          except: [...new Set([layer, 'domain', ...allowedImports])],
        })),
        { target: './src/*.{ts,tsx}', from: './src/device' },
        { target: ['./src', './index.ts'], from: ['./dev', './test', './tools', './benchmarks'] },
      ],
    },
  ],
};

const devicePackages = [
  '@op-engineering/op-sqlite',
  'expo-audio',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-keep-awake',
  'expo-localization',
  'expo-sharing',
  'expo-speech',
  'expo-splash-screen',
  'react-native-haptic-feedback',
].map((name) => ({ name, message: 'Only src/device imports this package; use Services.' }));

const barrelModules = ['date-fns', 'date-fns/locale', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by subpath: Metro bundles every module of a barrel.',
}));

const translationPackage = {
  name: 'react-i18next',
  message: 'Import useTranslation from @/i18n/TranslationProvider, which holds the instance.',
};

const reactPackages = {
  regex: '^(react|expo|@react|@tanstack)',
  message: 'src/domain is pure TypeScript.',
};

exports.createPackageRules = (scope) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {
      paths:
        scope === 'device'
          ? barrelModules
          : [...barrelModules, ...devicePackages, translationPackage],
      patterns: scope === 'domain' ? [reactPackages] : [],
    },
  ],
});
