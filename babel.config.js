const path = require('node:path');

/** React Compiler skips these rarely opened subjects, where memoization only adds bytecode. */
const UNCOMPILED_DIRECTORIES = [
  'account',
  'backup',
  'data',
  'goals',
  'illustrations',
  'import',
  'onboarding',
  'reminders',
  'settings',
];

function isCompiled(filePath) {
  const segments = path.relative(__dirname, filePath).split(path.sep);
  return !segments.some((segment) => UNCOMPILED_DIRECTORIES.includes(segment));
}

module.exports = {
  presets: [['babel-preset-expo', { 'react-compiler': { sources: isCompiled } }]],
};
