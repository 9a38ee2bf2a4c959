import { createFakeKeyValueStorage } from '../../test/fakes/keyValueStorage';
import { createSettingsRepository } from './settings';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'nl' }, { languageCode: 'tr' }],
}));

const DEFAULTS = {
  language: 'tr',
  units: 'KM',
  adConsent: null,
  colorScheme: 'system',
  disclaimerAccepted: false,
};

test("a fresh install takes the device's first supported language", async () => {
  expect(await createSettingsRepository(createFakeKeyValueStorage()).load()).toEqual(DEFAULTS);
});

test('an invalid field takes its default and the others are kept', async () => {
  const storage = createFakeKeyValueStorage();
  await storage.setItem('settings', '{"language":"xx","units":"MI"}');

  expect(await createSettingsRepository(storage).load()).toEqual({ ...DEFAULTS, units: 'MI' });
});

test('damaged settings give the defaults', async () => {
  const storage = createFakeKeyValueStorage();
  await storage.setItem('settings', '{"language":"de"');

  expect(await createSettingsRepository(storage).load()).toEqual(DEFAULTS);
});

test('overlapping updates are both kept', async () => {
  const repository = createSettingsRepository(createFakeKeyValueStorage());
  await Promise.all([repository.update({ units: 'MI' }), repository.update({ language: 'ja' })]);

  expect(await repository.load()).toEqual({ ...DEFAULTS, units: 'MI', language: 'ja' });
});

test('an update after a failed read does not overwrite the settings with defaults', async () => {
  const storage = createFakeKeyValueStorage();
  const repository = createSettingsRepository(storage);
  await repository.update({ language: 'de' });
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));

  await expect(repository.update({ units: 'MI' })).rejects.toMatchObject({ code: 'READ_FAILED' });
  expect(await repository.load()).toMatchObject({ language: 'de' });
});
