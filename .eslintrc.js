// Top to bottom. A directory may import its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['theme'],
  ['store'],
  ['engine', 'storage', 'services'],
  ['document', 'protocols'],
  ['utils'],
  ['config'],
  ['types'],
];
const FIRST_PURE_LAYER_INDEX = LAYERS.findIndex(row => row.includes('store'));

const DEVICE_LIBRARY_IMPORTS = {
  group: [
    'react-native-udp',
    'react-native-ble-plx',
    'react-native-mmkv',
    'react-native-keychain',
    'react-native-audio-api',
    '@react-native-documents/*',
    '@react-native-community/netinfo',
    '@dr.pogodin/*',
    '@sayem314/*',
  ],
  message: 'Import device libraries in src/native only; use the Rig elsewhere.',
};
const NATIVE_IMPORTS = {
  group: ['@/native', './native', './src/native'],
  message: 'Only index.js imports src/native.',
};
const TOOLING_IMPORTS = {
  group: ['../*', './dev', './test'],
  message: 'Import other directories as @/directory; never dev/ or test/.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-native*', '@react-native*/*', '@react-navigation/*'],
  message: 'src/store and the layers below it must not depend on React.',
};
const CLOCK_MESSAGE = 'Use the injected Clock or Scheduler.';
const INJECTED_CLOCK_RULES = {
  'no-restricted-globals': [
    'error',
    ...[
      'setTimeout',
      'setInterval',
      'setImmediate',
      'requestAnimationFrame',
      'performance',
    ].map(name => ({name, message: CLOCK_MESSAGE})),
  ],
  'no-restricted-properties': [
    'error',
    {object: 'Date', property: 'now', message: CLOCK_MESSAGE},
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: "NewExpression[callee.name='Date'][arguments.length=0]",
      message: CLOCK_MESSAGE,
    },
  ],
};

function restrictImports(patterns) {
  return {'no-restricted-imports': ['error', {patterns}]};
}

function createLayerOverride(directories, layerIndex) {
  const isPure = layerIndex >= FIRST_PURE_LAYER_INDEX;
  const upwardImports = LAYERS.slice(0, layerIndex)
    .flat()
    .map(directory => ({
      group: [`@/${directory}`],
      message: `src/${directory} is a higher layer; see docs/architecture.md.`,
    }));
  return {
    files: directories.map(directory => `src/${directory}/**`),
    rules: {
      ...restrictImports([
        DEVICE_LIBRARY_IMPORTS,
        NATIVE_IMPORTS,
        TOOLING_IMPORTS,
        ...upwardImports,
        ...(isPure ? [REACT_IMPORTS] : []),
      ]),
      ...(isPure ? INJECTED_CLOCK_RULES : {}),
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'test-results/', 'android/', 'ios/'],
  rules: {
    // Protocol encoders and checksums operate on bits.
    'no-bitwise': 'off',
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    ...LAYERS.map(createLayerOverride),
    {
      files: ['App.tsx'],
      rules: restrictImports([
        DEVICE_LIBRARY_IMPORTS,
        NATIVE_IMPORTS,
        TOOLING_IMPORTS,
      ]),
    },
    {
      files: ['src/assemble.ts'],
      rules: createLayerOverride([], FIRST_PURE_LAYER_INDEX).rules,
    },
    {files: ['src/native/**'], rules: restrictImports([TOOLING_IMPORTS])},
    {
      files: ['dev/**', 'test/**', 'bench/**', 'player/**', 'scripts/**'],
      env: {node: true, browser: true, es2022: true},
    },
  ],
};
