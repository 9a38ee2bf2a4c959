import { getLocales } from 'expo-localization';
import { z } from 'zod';

import {
  DISTANCE_UNITS,
  type DistanceUnit,
  type Language,
  LANGUAGES,
  suggestLanguage,
} from '../i18n/languages';
import type { KeyValueStorage } from '../services/types';
import { tryParseJson } from './json';
import { withErrorCode } from './storageError';
import { createTaskQueue } from './taskQueue';

const SETTINGS_KEY = 'settings';

export const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

export interface Settings {
  language: Language;
  units: DistanceUnit;
  /** Null until the user chooses, which shows no ads; false allows non-personalised ads only. */
  adConsent: boolean | null;
  colorScheme: (typeof COLOR_SCHEMES)[number];
  disclaimerAccepted: boolean;
}

export interface SettingsRepository {
  load(): Promise<Settings>;
  update(changes: Partial<Settings>): Promise<Settings>;
}

export function getDefaultSettings(): Settings {
  return {
    language: suggestLanguage(getLocales().map((locale) => locale.languageCode)),
    units: 'KM',
    adConsent: null,
    colorScheme: 'system',
    disclaimerAccepted: false,
  };
}

/** An invalid field takes its default, and the other fields keep their values. */
function parseSettings(text: string | null): Settings {
  const defaults = getDefaultSettings();
  return z
    .object({
      language: z.enum(LANGUAGES).catch(defaults.language),
      units: z.enum(DISTANCE_UNITS).catch(defaults.units),
      adConsent: z.boolean().nullable().catch(defaults.adConsent),
      colorScheme: z.enum(COLOR_SCHEMES).catch(defaults.colorScheme),
      disclaimerAccepted: z.boolean().catch(defaults.disclaimerAccepted),
    })
    .catch(defaults)
    .parse(tryParseJson(text));
}

export function createSettingsRepository(storage: KeyValueStorage): SettingsRepository {
  const enqueueTask = createTaskQueue();

  async function readSettings(): Promise<Settings> {
    return parseSettings(await withErrorCode('READ_FAILED', storage.getItem(SETTINGS_KEY)));
  }

  return {
    load: () => enqueueTask(readSettings),
    update: (changes) =>
      enqueueTask(async () => {
        const settings = { ...(await readSettings()), ...changes };
        await withErrorCode(
          'WRITE_FAILED',
          storage.setItem(SETTINGS_KEY, JSON.stringify(settings)),
        );
        return settings;
      }),
  };
}
