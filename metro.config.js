const { readdirSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Today and its dose sheet need these. Loading them in parts would delay the first tap. */
const EAGER_PACKAGES = [
  '@gorhom/bottom-sheet',
  '@tanstack/form-core',
  '@tanstack/query-core',
  '@tanstack/react-form',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-screens',
  'react-native-svg',
  'react-native-worklets',
  'zod',
];

function listPackageFiles(packageName) {
  const directory = path.join(__dirname, 'node_modules', packageName);
  return readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name));
}

const config = getDefaultConfig(__dirname);

// An export inlines EXPO_PUBLIC_* values, but Metro's cache key omits them. Without this, a build
// would reuse the values of an earlier build from any checkout on the machine.
config.cacheVersion += Object.entries(process.env)
  .filter(([name]) => name.startsWith('EXPO_PUBLIC_') && name !== 'EXPO_PUBLIC_PROJECT_ROOT')
  .sort()
  .join();

// A module runs on first use instead of at launch. A bare `import 'name'` still runs at once.
config.transformer.getTransformOptions = async () => {
  const eagerFiles = EAGER_PACKAGES.flatMap(listPackageFiles);
  const blockList = Object.fromEntries(eagerFiles.map((filePath) => [filePath, true]));
  return { transform: { experimentalImportSupport: true, inlineRequires: { blockList } } };
};

module.exports = config;
