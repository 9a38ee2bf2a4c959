import path from 'node:path';

import { test as base, expect } from '@playwright/test';

import {
  APP_PATH,
  type DeviceState,
  formatPreviewQuery,
  type PreviewState,
} from '../../dev/preview/previewState';
import { createTranslator, type Translator } from '../../src/i18n/translator';
import { captureScreen } from './capture';
import { auditLayout } from './layoutAudit';
import { parseVariant, type Variant } from './variant';

const SCREENSHOT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const LAUNCH_TIMEOUT_MS = 120_000;

/** Notices of react-native-web that libraries trigger and a phone never prints. */
const BROWSER_ONLY_MESSAGES = [
  /props\.pointerEvents is deprecated/,
  /`useNativeDriver` is not supported/,
];

export interface VariantOption {
  variant: Variant;
}

interface Fixtures {
  translator: Translator;
  t: Translator['t'];
  /** Launches the app for a returning user without buildings, unless `state` says otherwise. */
  openApp: (state?: PreviewState) => Promise<void>;
  updateDevice: (changes: Partial<DeviceState>) => Promise<void>;
  /**
   * Writes screenshots/<variant>/<name>.png and audits the layout. `isFullLength` enlarges the
   * window to fit the scrolling content.
   */
  capture: (name: string, options?: { isFullLength?: boolean }) => Promise<void>;
  consoleCheck: void;
}

export const test = base.extend<VariantOption & Fixtures>({
  variant: [parseVariant('light'), { option: true }],
  viewport: ({ variant }, provide) => provide({ width: variant.width, height: 844 }),
  colorScheme: ({ variant }, provide) => provide(variant.colorScheme),
  translator: ({ variant }, provide) => provide(createTranslator(variant.language, 'KM')),
  t: ({ translator }, provide) => provide(translator.t),

  openApp: ({ page, variant }, provide) =>
    provide(async (state) => {
      const query = formatPreviewQuery({
        language: variant.language,
        textScale: variant.textScale,
        units: 'KM',
        disclaimerAccepted: true,
        adConsent: false,
        ad: 'house',
        date: '2027-01-10',
        ...state,
      });
      // Fast Refresh would reload the app whenever a source file is saved during the test.
      await page.routeWebSocket(/\/(hot|message)/, () => {});
      await page.goto(APP_PATH + query, { timeout: LAUNCH_TIMEOUT_MS });
      await expect(page.getByTestId('preview-app')).toHaveText(/\S/, {
        timeout: LAUNCH_TIMEOUT_MS,
      });
    }),

  updateDevice: ({ page }, provide) =>
    provide((changes) => page.evaluate((value) => window.updateDeviceState(value), changes)),

  capture: ({ page, variant }, provide) =>
    provide(async (name, { isFullLength = false } = {}) => {
      const filePath = path.join(SCREENSHOT_DIRECTORY, variant.name, `${name}.png`);
      await captureScreen(page, filePath, isFullLength);
      expect.soft(await auditLayout(page), `layout defects in ${variant.name}/${name}`).toEqual([]);
    }),

  consoleCheck: [
    async ({ context }, provide) => {
      const messages = new Set<string>();
      context.on('weberror', (webError) => messages.add(String(webError.error().stack)));
      context.on('console', (message) => {
        const isProblem = message.type() === 'error' || message.type() === 'warning';
        const isIgnored = BROWSER_ONLY_MESSAGES.some((pattern) => pattern.test(message.text()));
        if (isProblem && !isIgnored) messages.add(message.text());
      });
      await provide();
      expect([...messages], 'console errors and warnings').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
