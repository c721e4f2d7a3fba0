import { screen } from '@testing-library/react-native';

import { DAILY_PROMPTS } from '@/content/daily-prompts';
import { findPrompt } from '@/content/find-prompt';
import { createProgramProgress } from '@test/helpers/records';
import { renderApp, restartApp } from '@test/helpers/render-app';
import { pressButton } from '@test/helpers/user-actions';

// 2027-03-16 is day 20,893 since the epoch, and 20,893 mod 365 is 88.
const NEXT_PROMPT = DAILY_PROMPTS[88];

function expectWidgetAndTodayToShow({ widgetStore }, expectedText) {
  expect(widgetStore.prompt).toBe(expectedText);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
}

describe('the widget shows the same prompt as Today', () => {
  it('when the app is opened on a new day', async () => {
    const services = await renderApp();

    services.clock.setTime('2027-03-16T08:00:00Z');
    await restartApp(services);

    expectWidgetAndTodayToShow(services, NEXT_PROMPT.text);
  });

  it('after "Another prompt"', async () => {
    const services = await renderApp();

    await pressButton('Another prompt');

    expectWidgetAndTodayToShow(services, NEXT_PROMPT.text);
  });

  it('on a new day during a program', async () => {
    const progress = createProgramProgress({ currentDay: 3, lastAnsweredOn: '2027-03-15' });
    const services = await renderApp({ billingMode: 'premium', programProgress: [progress] });

    services.clock.setTime('2027-03-16T08:00:00Z');
    await restartApp(services);

    expectWidgetAndTodayToShow(services, findPrompt('left-unsaid-3').text);
  });
});
