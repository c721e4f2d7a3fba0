import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { launchApp, renderApp } from '@test/helpers/render-app';
import { createSeededServices } from '@test/helpers/seeded-services';
import { pressButton, pressControl, runAction, setAppState } from '@test/helpers/user-actions';

const LAPSED_TEXT = 'Premium ended. Nothing was deleted.';

async function renderSettings(billingMode) {
  const services = await renderApp({ billingMode });
  await pressButton('Settings');
  return services;
}

describe('status', () => {
  it('refreshes at launch', async () => {
    const services = await createSeededServices();
    services.billing.setMode('premium');

    await launchApp(services);
    await pressButton('Settings');

    expect(screen.getByText('Paid until March 14, 2028')).toBeOnTheScreen();
  });

  it('refreshes on foreground', async () => {
    const { billing } = await renderSettings('premium');
    await setAppState('background');
    const entitlement = { premium: false, expiresAt: null, checkedAt: '2027-03-15T12:00:00.000Z' };
    jest.spyOn(billing, 'getEntitlement').mockResolvedValue(entitlement);

    await setAppState('active');

    expect(screen.getByText(LAPSED_TEXT)).toBeOnTheScreen();
  });

  it('refreshes on a store event', async () => {
    const { billing } = await renderSettings('premium');

    await runAction(() => billing.setMode('lapsed'));

    expect(screen.getByText(LAPSED_TEXT)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('opens the Paywall from the free plan', async () => {
    await renderSettings('loaded');

    await pressButton(/See Premium/);

    expect(screen.getByText('Room for all of it')).toBeOnTheScreen();
  });

  it('confirms a restore', async () => {
    await renderSettings('premium');

    await pressButton('Restore purchases');

    expect(screen.getByText('Premium is restored')).toBeOnTheScreen();
  });

  it("opens the store's subscription page", async () => {
    await renderSettings('premium');

    await pressControl('link', 'Manage subscription');

    expect(openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
  });

  it('gives directions when the store does not open', async () => {
    await renderSettings('premium');
    openURL.mockRejectedValueOnce(new Error('Injected failure'));

    await pressControl('link', 'Manage subscription');

    expect(screen.getByText('The store didn’t open')).toBeOnTheScreen();
  });
});
