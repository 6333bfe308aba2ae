import { cpSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { generateSW } from 'workbox-build';
import { APP_FOLDER, runExpo } from './expo.mjs';

const BASE = '/app';
const target = resolve(process.argv[2] ?? 'dist/web');
// Expo exports only into the app's own folder.
const staging = join(APP_FOLDER, 'dist', `staging-${process.pid}`);

try {
  runExpo(['export', '-p', 'web', '--output-dir', staging], {
    NODE_ENV: 'production',
    JOBCARD_WEB_BASE: BASE,
  });
  const { warnings } = await generateSW({
    swDest: join(staging, 'sw.js'),
    globDirectory: staging,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico,webmanifest}'],
    // The fonts are exported under their node_modules paths, which Workbox skips by default.
    globIgnores: [],
    // These are named by their content, so the copy that the page has just loaded is not downloaded again.
    dontCacheBustURLsMatching: /^(assets|_expo\/static)\//,
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    navigateFallback: `${BASE}/index.html`,
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    skipWaiting: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(`The app would not open offline: ${warnings.join(' ')}`);
  cpSync(staging, target, { recursive: true });
} finally {
  rmSync(staging, { recursive: true, force: true });
}
