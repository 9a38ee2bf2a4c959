import { z } from 'zod';

import { DISTANCE_UNITS, LANGUAGES } from '../../src/i18n/languages';
import { DEMO_BUILDING_IDS } from '../demoBuildings';

/** `denied` can be asked again; `blocked` cannot. */
export const permissionSchema = z.enum([
  'granted',
  'approximate',
  'undetermined',
  'denied',
  'blocked',
]);

/** A `pending` operation waits until its mode changes, which holds a loading state on screen. */
export const operationModeSchema = z.enum(['working', 'failing', 'pending']);

/** The simulated phone. It can change while the app runs, and it survives a reload. */
export const deviceStateSchema = z.object({
  fix: z
    .object({ lat: z.number(), lon: z.number(), accuracyM: z.number().nullable() })
    .nullable()
    .default({ lat: 40.979, lon: 28.722, accuracyM: 18 }),
  permission: permissionSchema.default('granted'),
  promptResult: permissionSchema.default('granted'),
  isLocationEnabled: z.boolean().default(true),
  isOnline: z.boolean().default(true),
  tileMap: z.enum(['on', 'off', 'failing']).default('on'),
  ad: z.enum(['placeholder', 'house', 'failing']).default('placeholder'),
  storageRead: operationModeSchema.default('working'),
  storageWrite: operationModeSchema.default('working'),
  fileWrite: operationModeSchema.default('working'),
  datasets: operationModeSchema.default('working'),
  pdf: operationModeSchema.default('working'),
  textScale: z.number().positive().default(1),
  /** Null follows the browser's clock. */
  date: z.iso.date().nullable().default(null),
});

/** What is stored before the app starts. A URL with any of these keys replaces all stored data. */
const seedSchema = z
  .object({
    buildings: z.union([z.literal('all'), z.array(z.enum(DEMO_BUILDING_IDS))]),
    language: z.enum(LANGUAGES),
    units: z.enum(DISTANCE_UNITS),
    colorScheme: z.enum(['system', 'light', 'dark']),
    adConsent: z.boolean().nullable(),
    disclaimerAccepted: z.boolean(),
  })
  .partial();

export type DeviceState = z.infer<typeof deviceStateSchema>;
export type Seed = z.infer<typeof seedSchema>;
export type PreviewState = Partial<DeviceState> & Seed;

declare global {
  interface Window {
    /** Defined in the window that runs the app. */
    updateDeviceState(changes: Partial<DeviceState>): void;
  }
}

/** The path of the app alone, without the phone frame and the controls. */
export const APP_PATH = '/app';

function parseQueryValue(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}

/** Reads a query string whose values are JSON; a string needs no quotes. */
export function parsePreviewQuery(query: string): { device: DeviceState; seed: Seed | null } {
  const values = Object.fromEntries(
    [...new URLSearchParams(query)].map(([key, text]) => [key, parseQueryValue(text)]),
  );
  const seed = seedSchema.parse(values);
  return {
    device: deviceStateSchema.parse(values),
    seed: Object.keys(seed).length > 0 ? seed : null,
  };
}

export function formatPreviewQuery(state: PreviewState): string {
  const entries = Object.entries(state)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => [key, typeof value === 'string' ? value : JSON.stringify(value)]);
  return `?${new URLSearchParams(entries)}`;
}
