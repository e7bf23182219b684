const UI_LAYERS = [
  'components',
  'context',
  'hooks',
  'navigation',
  'screens',
  'store',
];

const DEVELOPMENT_CODE = {
  message: 'src/ must build with dev/, scripts/ and test/ deleted.',
  regex: String.raw`^(@|(\.\./)+)(dev|scripts|test)/`,
};

const ICON_INDEX = {
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>.',
  regex: '^lucide-react-native$',
};

const NATIVE_ONLY_CODE = {
  group: [
    '@/native/*',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    '@sayem314/*',
    'react-native-fast-tflite',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-modal-datetime-picker',
    'react-native-nitro-*',
    'react-native-quick-*',
    'react-native-share',
    'react-native-sound',
    'react-native-view-shot',
    'react-native-vision-camera*',
  ],
  message: 'Only src/native/ imports native-only code. Use PlatformServices.',
};

const REACT = {
  group: ['react', 'react-*', '@react-*/*'],
  message: 'This layer imports neither React nor React Native.',
};

function banLayers(layers) {
  return {
    message:
      'Imports point one way: screens, hooks, services, data and face, domain.',
    regex: `^@/(${layers.join('|')})(/|$)`,
  };
}

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEVELOPMENT_CODE, ICON_INDEX, ...patterns] },
      ],
    },
  };
}

function restrictPureLayer(directory, higherLayers) {
  return restrictImports(directory, [
    NATIVE_ONLY_CODE,
    REACT,
    banLayers([...UI_LAYERS, ...higherLayers]),
  ]);
}

/** Enforces the import direction that docs/architecture.md describes. */
export const layerConfigs = [
  restrictImports('src', [NATIVE_ONLY_CODE]),
  restrictImports('src/native', [
    banLayers([...UI_LAYERS, 'data', 'services']),
  ]),
  restrictImports('src/screens', [NATIVE_ONLY_CODE, banLayers(['data'])]),
  restrictImports('src/components', [
    NATIVE_ONLY_CODE,
    banLayers(['data', 'screens']),
  ]),
  restrictImports('src/{hooks,store}', [
    NATIVE_ONLY_CODE,
    banLayers(['components', 'screens']),
  ]),
  restrictPureLayer('src/services', []),
  restrictPureLayer('src/data', ['face', 'services']),
  restrictPureLayer('src/face', ['data', 'services']),
  restrictPureLayer('src/{domain,utils}', ['data', 'face', 'services']),
];
