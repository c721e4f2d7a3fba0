import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const BUILD_PORT = 8090;

/** Set PREVIEW_URL to use a running preview. Otherwise a production build is made and served. */
const previewUrl = process.env.PREVIEW_URL;

function findChromiumPath(): string | undefined {
  return (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find(existsSync);
}

export default defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl ?? `http://localhost:${BUILD_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 45_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromiumPath(),
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e',
      testMatch: '*.screens.ts',
      use: { deviceScaleFactor: 2 },
    },
    { name: 'benchmark', testDir: 'benchmark', testMatch: '*.benchmark.ts', timeout: 600_000 },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build:preview && tsx dev/scripts/serve-preview-build.ts ${BUILD_PORT}`,
        port: BUILD_PORT,
        timeout: 900_000,
      },
});
