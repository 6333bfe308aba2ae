/** Libraries that ship modules or TypeScript, which Jest must compile. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'toastify-react-native',
  '@reduxjs',
  'react-redux',
  'immer',
  'axios',
  'uuid',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  setupFilesAfterEnv: ['<rootDir>/testing/setUp.tsx'],
  // Files named *.test.ts are vitest's.
  testPathIgnorePatterns: ['/node_modules/', '\\.ts$'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`, '/@react-native/babel-preset/'],
});

// The time limit only catches hangs: a file's first test also compiles the app.
module.exports = { projects: [project('android'), project('ios')], testTimeout: 180_000 };
