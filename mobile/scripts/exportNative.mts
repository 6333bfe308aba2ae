import { runExpo } from './expo.mjs';

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

runExpo(['export', '-p', 'android', '-p', 'ios', '--output-dir', 'dist/native', ...bytecode], {
  NODE_ENV: 'production',
});
