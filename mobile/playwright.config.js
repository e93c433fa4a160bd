import { defineConfig } from '@playwright/test';

import { browserOptions } from './e2e/support/browserOptions';

const PREVIEW_PORT = 8091;
const API_PORT = '8092';
const SCREEN_SIZES = [
  { width: 360, height: 640, safeAreaInsets: { top: 24, bottom: 16 } },
  { width: 390, height: 844, safeAreaInsets: { top: 47, bottom: 34 } },
  { width: 820, height: 1180, safeAreaInsets: { top: 24, bottom: 20 } },
];

const webServers = [
  {
    command: 'node ../scripts/runPython.js backend dev --temporary-database',
    url: `http://127.0.0.1:${API_PORT}/health`,
    env: { API_PORT },
    // The API drops its database on SIGTERM. Playwright's default is SIGKILL.
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
  },
  {
    command: `expo export --platform web --output-dir dist dev && expo serve --port ${PREVIEW_PORT} dev/dist`,
    url: `http://localhost:${PREVIEW_PORT}`,
    env: { API_PORT, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    timeout: 600_000,
  },
];

// PREVIEW_URL names a preview that is already running, such as the one of `npm run dev`.
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  webServer: PREVIEW_URL ? [] : webServers,
  use: {
    baseURL: PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    launchOptions: browserOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 40_000,
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'benchmarks', testDir: 'benchmarks' },
    ...SCREEN_SIZES.map(({ width, height, safeAreaInsets }) => ({
      name: `${width}x${height}`,
      testDir: 'e2e/screenshots',
      metadata: { safeAreaInsets },
      use: {
        viewport: { width, height },
        deviceScaleFactor: 1.5,
        contextOptions: { reducedMotion: 'reduce' },
      },
    })),
  ],
});
