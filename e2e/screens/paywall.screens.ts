import { fillField, getControl, pressButton } from '../helpers/controls';
import { defineScreenState } from '../helpers/screen-state';

function waitForText(text) {
  return (page) => page.getByText(text).waitFor();
}

function pressAndWait(buttonName, expectedText) {
  return async (page) => {
    await pressButton(page, buttonName);
    await page.getByText(expectedText).waitFor();
  };
}

/** Cancels the timers of the `slow` billing mode, so that a later request stays pending. */
function suspendSlowResponses() {
  const { setTimeout } = window;
  window.setTimeout = (callback, delayMs, ...args) =>
    delayMs === 3_000 ? 0 : setTimeout(callback, delayMs, ...args);
}

function scrollToSubscription(page) {
  return getControl(page, 'button', 'Restore purchases').evaluate((element) =>
    element.scrollIntoView({ block: 'center' }),
  );
}

defineScreenState('paywall', '/paywall?seed=empty', waitForText('Yearly'));

defineScreenState('paywall-blocked-save', '/?seed=empty', async (page) => {
  await getControl(page, 'button', 'Write').waitFor();
  // The 20 generated entries span the 20 days before this one, all within March.
  await page.clock.setSystemTime('2027-03-28T12:00:00');
  await page.goto('/editor?seed=large&seedEntryCount=20');
  await fillField(page, 'Entry text', 'She kept every birthday card.');
  await pressButton(page, 'Save');
  await page.getByText('Yearly').waitFor();
});

defineScreenState('paywall-loading', '/?seed=empty&billing=slow', async (page) => {
  await page.evaluate(suspendSlowResponses);
  await pressButton(page, /20 of 20 left/);
  await page.getByText('Loading plans').waitFor();
});

defineScreenState(
  'paywall-offline',
  '/paywall?seed=empty&billing=offline&feature=history',
  waitForText('Plans unavailable offline'),
);

defineScreenState(
  'paywall-no-plans',
  '/paywall?seed=empty&billing=empty',
  waitForText('No plans are available'),
);

defineScreenState(
  'paywall-purchasing',
  '/paywall?seed=empty&billing=slow&feature=programs',
  async (page) => {
    await page.getByText('Yearly').waitFor();
    await page.evaluate(suspendSlowResponses);
    await pressButton(page, 'Subscribe');
  },
);

defineScreenState(
  'paywall-pending',
  '/paywall?seed=empty&billing=pending&feature=media',
  pressAndWait('Subscribe', 'Your purchase is pending'),
);

defineScreenState(
  'paywall-cancelled',
  '/paywall?seed=empty&billing=refused&feature=summary',
  pressAndWait('Subscribe', 'Purchase canceled'),
);

defineScreenState(
  'paywall-nothing-to-restore',
  '/paywall?seed=empty',
  pressAndWait('Restore', 'Nothing to restore'),
);

defineScreenState(
  'paywall-subscribed',
  '/paywall?seed=empty',
  pressAndWait('Subscribe', 'You have Premium'),
);

defineScreenState('terms', '/terms?seed=empty', waitForText('Using Rosemary'));

defineScreenState('privacy-policy', '/privacy?seed=empty', waitForText('We collect nothing'));

defineScreenState(
  'subscription-premium',
  '/settings?seed=empty&billing=premium',
  scrollToSubscription,
);

defineScreenState('subscription-lapsed', '/settings?seed=empty&billing=premium', async (page) => {
  await page.getByText('Paid until').waitFor();
  await page.goto('/settings?billing=lapsed');
  await scrollToSubscription(page);
});
