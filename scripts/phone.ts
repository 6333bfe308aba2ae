import { npm } from './run';

const { ok } = await npm(['start', '-w', 'mobile', '--', ...process.argv.slice(2)], {
  env: { EXPO_NO_TELEMETRY: '1' },
});
process.exitCode = ok ? 0 : 1;
