import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import type { VariantOption } from './e2e/support/test';
import { parseVariant } from './e2e/support/variant';

const OWN_SERVER_PORT = 8090;
const previewUrl = process.env.PREVIEW_URL ?? `http://localhost:${OWN_SERVER_PORT}`;
const variants = (process.env.VARIANTS ?? 'light,dark,ar').split(',').map(parseVariant);

export default defineConfig<VariantOption>({
  timeout: 180_000,
  expect: { timeout: 15_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    actionTimeout: 20_000,
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/e2e/screenshots/**' },
    ...variants.map((variant) => ({
      name: `screenshots-${variant.name}`,
      testDir: 'e2e/screenshots',
      use: { variant },
    })),
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run dev -- --localhost --port ${OWN_SERVER_PORT}`,
        url: `${previewUrl}/status`,
        env: { CI: '1', BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
        timeout: 300_000,
      },
});
