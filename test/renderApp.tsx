import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../src/App';
import { isRtlLanguage } from '../src/i18n/languages';
import { createTranslator, type Translator } from '../src/i18n/translator';
import type { BuildingInput } from '../src/risk/building';
import type { Settings } from '../src/storage/settings';
import type { BuildingSummary } from '../src/store/buildings';
import { createFakeLayoutDirection } from './fakes/layoutDirection';
import { createFakeServices, type FakeServices } from './fakes/services';
import { seedStorage } from './seedStorage';

const RETURNING_USER_SETTINGS = {
  language: 'en',
  units: 'KM',
  adConsent: false,
  disclaimerAccepted: true,
} satisfies Partial<Settings>;

interface RenderAppOptions {
  /** Overrides for `createFakeServices`, or a complete result of it. */
  services?: Partial<FakeServices>;
  /** Changes to the settings of a returning English user; null stores none, as on a fresh install. */
  settings?: Partial<Settings> | null;
  /** Analysed and saved in this order, one minute apart, before the app starts. */
  buildings?: BuildingInput[];
}

export interface RenderedApp {
  services: FakeServices;
  /** The saved `buildings` option, in the same order. */
  buildings: BuildingSummary[];
  user: ReturnType<typeof userEvent.setup>;
  /** Translates into the language with which the app started. */
  t: Translator['t'];
  /** Unmounts the app and launches it again on the same services. */
  restart(): Promise<void>;
}

/** Advances the fake timers by `durationMs` and applies the resulting state updates. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function resolveWithFakeTimers<T>(promise: Promise<T>): Promise<T> {
  let isSettled = false;
  const markSettled = (): void => {
    isSettled = true;
  };
  promise.then(markSettled, markSettled);
  while (!isSettled) await jest.advanceTimersByTimeAsync(1);
  return promise;
}

async function launchApp(services: FakeServices): Promise<void> {
  services.layoutDirection.applyStoredDirection();
  render(<App services={services} />);
  await advanceTime(0);
}

/** Launches the real app on fake services, under Jest's fake timers. */
export async function renderApp(options: RenderAppOptions = {}): Promise<RenderedApp> {
  jest.useFakeTimers();
  const settings = { ...RETURNING_USER_SETTINGS, ...options.settings };
  const services = createFakeServices({
    layoutDirection: createFakeLayoutDirection(isRtlLanguage(settings.language)),
    ...options.services,
  });
  const inputs = options.buildings ?? [];
  const currentTimeMs = services.getCurrentDate().getTime();
  const buildings = await resolveWithFakeTimers(
    seedStorage(services, {
      settings: options.settings === null ? undefined : settings,
      buildings: inputs.map((input, index) => [
        { input, date: new Date(currentTimeMs - (inputs.length - index) * 60_000) },
      ]),
    }),
  );
  await launchApp(services);

  return {
    services,
    buildings,
    user: userEvent.setup(),
    t: createTranslator(settings.language, settings.units).t,
    async restart() {
      screen.unmount();
      await launchApp(services);
    },
  };
}
