import { screen } from '@testing-library/react-native';

import { AppError } from '@/domain/app-error';
import { SLOW_RESPONSE_MS } from '@dev/billing.fake';
import { renderApp } from '@test/helpers/render-app';
import {
  advanceTime,
  openDeepLink,
  pressButton,
  pressControl,
  runAction,
} from '@test/helpers/user-actions';

const YEARLY_PLAN = 'Yearly, $29.99 a year';

async function renderPaywall(billingMode = 'loaded', query = '') {
  const services = await renderApp({ billingMode });
  await openDeepLink(`paywall${query}`);
  return services;
}

describe('content', () => {
  it.each([
    ['summary', 'A summary for your therapist'],
    ['unknown', 'Write without a monthly limit'],
  ])('for feature=%s leads with "%s"', async (feature, expectedBenefit) => {
    await renderPaywall('loaded', `?feature=${feature}`);

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(expectedBenefit);
  });

  it('states the renewal price of the selected plan', async () => {
    await renderPaywall();

    await pressControl('radio', 'Monthly, $4.99 a month');

    expect(screen.getByText(/^Renews at \$4\.99 a month until you cancel/)).toBeOnTheScreen();
  });

  it.each([
    ['Terms', 'Paying and renewing'],
    ['Privacy', 'We collect nothing'],
  ])('opens %s while offline', async (linkName, expectedHeading) => {
    await renderPaywall('offline');

    await pressControl('link', linkName);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('offers no plans to a subscriber', async () => {
    await renderPaywall('premium');

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).not.toBeOnTheScreen();
  });
});

describe('plans', () => {
  it('shows a placeholder until a slow store answers', async () => {
    const services = await renderPaywall('slow');
    expect(screen.getByText('Loading plans…')).toBeOnTheScreen();

    await advanceTime(services, SLOW_RESPONSE_MS);

    expect(screen.getByRole('radio', { name: YEARLY_PLAN })).toBeChecked();
  });

  it('loads the plans when the connection returns', async () => {
    const { billing, networkMonitor } = await renderPaywall('offline');

    await runAction(() => {
      billing.setMode('loaded');
      networkMonitor.setConnected(true);
    });

    expect(screen.getByRole('radio', { name: YEARLY_PLAN })).toBeOnTheScreen();
  });

  it('disables Subscribe when the connection is lost', async () => {
    const { networkMonitor } = await renderPaywall();

    await runAction(() => networkMonitor.setConnected(false));

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  it.each([
    ['No plans are available right now', async () => []],
    ['Plans didn’t load', () => Promise.reject(new Error('Injected failure'))],
    ['Plans unavailable offline', () => Promise.reject(new AppError('Offline', 'Injected'))],
  ])('retries from "%s"', async (expectedTitle, getPlans) => {
    const services = await renderApp();
    const getPlansSpy = jest.spyOn(services.billing, 'getPlans').mockImplementation(getPlans);
    await openDeepLink('paywall');
    await advanceTime(services, 1_000);
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    getPlansSpy.mockRestore();

    await pressButton('Try again');

    expect(screen.getByRole('radio', { name: YEARLY_PLAN })).toBeOnTheScreen();
  });
});

describe('Subscribe', () => {
  it('buys the selected plan', async () => {
    const { billing } = await renderPaywall();
    jest.spyOn(billing, 'purchase');
    await pressControl('radio', 'Monthly, $4.99 a month');

    await pressButton('Subscribe');

    expect(billing.purchase).toHaveBeenCalledWith('monthly');
    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });

  it('ignores a second press during a purchase', async () => {
    const { billing } = await renderPaywall();
    await runAction(() => billing.setMode('slow'));
    jest.spyOn(billing, 'purchase');

    await pressButton('Subscribe');
    await pressButton('Subscribe');

    expect(billing.purchase).toHaveBeenCalledTimes(1);
  });

  it('completes a purchase after the Paywall is closed', async () => {
    const services = await renderPaywall();
    await runAction(() => services.billing.setMode('slow'));
    await pressButton('Subscribe');
    await pressButton('Close');
    expect(screen.getByText('20 of 20 left')).toBeOnTheScreen();

    await advanceTime(services, SLOW_RESPONSE_MS);

    expect(screen.queryByText('20 of 20 left')).not.toBeOnTheScreen();
  });

  it('grants a pending purchase when the store approves it', async () => {
    const { billing } = await renderPaywall('pending');
    await pressButton('Subscribe');
    expect(screen.getByText('Your purchase is pending')).toBeOnTheScreen();

    await runAction(() => billing.setMode('premium'));

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });

  it('allows a retry after a cancelled purchase', async () => {
    await renderPaywall('refused');

    await pressButton('Subscribe');

    expect(screen.getByText('Purchase canceled')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  it.each([
    ['PermissionDenied', /^Check that you’re signed in/],
    ['Unknown', /^There was a problem with/],
  ])('explains a failure with the code %s', async (errorCode, expectedMessage) => {
    const { billing } = await renderPaywall();
    jest.spyOn(billing, 'purchase').mockRejectedValue(new AppError(errorCode, 'Injected'));

    await pressButton('Subscribe');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('Restore', () => {
  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore');

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('does not trust an empty answer without a connection', async () => {
    const { networkMonitor } = await renderPaywall();
    await runAction(() => networkMonitor.setConnected(false));

    await pressButton('Restore');

    expect(screen.getByText('Check your connection, then try again.')).toBeOnTheScreen();
  });

  it('restores the subscription on a retry after a failure', async () => {
    const { billing } = await renderPaywall('offline');
    await pressButton('Restore');
    const entitlement = { premium: true, expiresAt: null, checkedAt: '2027-03-15T12:00:00.000Z' };
    jest.spyOn(billing, 'restore').mockResolvedValue(entitlement);

    await pressButton('Try again');

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
  });
});
