import { act, screen } from '@testing-library/react-native';

import { houseAdSlot } from '../../src/platform/houseAdSlot';
import { pressButton } from '../analysisSteps';
import { createBuildingInput } from '../builders';
import { FAKE_AD_TEXT } from '../fakes/adSlot';
import { createFakeNetwork } from '../fakes/network';
import { createFakeServices } from '../fakes/services';
import { renderApp, type RenderedApp } from '../renderApp';

async function openReport(app: RenderedApp): Promise<void> {
  await pressButton(app, /^Avcılar flat,/);
  await screen.findByRole('button', { name: 'Edit' });
}

async function renderReport(options?: Parameters<typeof renderApp>[0]): Promise<RenderedApp> {
  const app = await renderApp({
    buildings: [createBuildingInput({ name: 'Avcılar flat' })],
    ...options,
  });
  await openReport(app);
  return app;
}

const queryAd = () => screen.queryByText(FAKE_AD_TEXT);
const queryConsentPrompt = () => screen.queryByText(/no ad network and tracks nobody/);

describe('ad banner', () => {
  it.each([true, false])('passes consent %p, and no building, to the slot', async (adConsent) => {
    const { services } = await renderReport({ settings: { adConsent } });

    expect(queryAd()).toBeOnTheScreen();
    expect(services.adSlot.show).toHaveBeenLastCalledWith('report', {
      isPersonalized: adConsent,
      onFailed: expect.any(Function),
    });
  });

  it('disappears when the connection is lost', async () => {
    const { services } = await renderReport();

    act(() => services.network.setOnline(false));

    expect(queryAd()).toBeNull();
  });

  it('disappears without an error when the load fails', async () => {
    const { services } = await renderReport();

    act(() => services.adSlot.failLoad());

    expect(queryAd()).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('retries a failed load with the next connection', async () => {
    const { services } = await renderReport();
    act(() => services.adSlot.failLoad());

    act(() => services.network.setOnline(false));
    act(() => services.network.setOnline(true));

    expect(queryAd()).toBeOnTheScreen();
  });
});

describe('ad consent', () => {
  const settings = { adConsent: null };

  it('is asked for before any ad is requested', async () => {
    const { services } = await renderReport({ settings });

    expect(queryConsentPrompt()).toBeOnTheScreen();
    expect(services.adSlot.show).not.toHaveBeenCalled();
  });

  it('is not asked for while offline', async () => {
    await renderReport({ settings, services: { network: createFakeNetwork(false) } });

    expect(queryConsentPrompt()).toBeNull();
  });

  it.each([
    ['Do not personalise ads', false],
    ['Allow personalised ads', true],
  ])('applies the answer "%s"', async (name, isPersonalized) => {
    const { services, user } = await renderReport({ settings });

    await user.press(screen.getByRole('radio', { name }));

    expect(await screen.findByText(FAKE_AD_TEXT)).toBeOnTheScreen();
    expect(services.adSlot.show.mock.lastCall?.[1].isPersonalized).toBe(isPersonalized);
  });

  it('is not asked for again after a restart', async () => {
    const app = await renderReport({ settings });
    await app.user.press(screen.getByRole('radio', { name: 'Do not personalise ads' }));

    await app.restart();
    await openReport(app);

    expect(queryConsentPrompt()).toBeNull();
  });

  it('stays unset, with an error, when the answer cannot be saved', async () => {
    const { services, user } = await renderReport({ settings });
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('I/O error'));

    await user.press(screen.getByRole('radio', { name: 'Allow personalised ads' }));

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(services.adSlot.show).not.toHaveBeenCalled();
  });
});

describe('house banner', () => {
  it.each([
    ['2027-01-10T12:00:00', 'Drop, cover and hold on'],
    ['2027-01-11T12:00:00', 'Pack an emergency bag'],
  ])('shows the tip for %s, labelled as an ad', async (date, title) => {
    const services = createFakeServices();
    services.setCurrentDate(date);
    services.adSlot.show.mockImplementation(houseAdSlot.show);

    await renderReport({ services });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByText('Ad')).toBeOnTheScreen();
  });
});
